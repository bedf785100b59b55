/** Reminders kept in memory. Set `permission` to 'denied' to play a user who refuses. */
export const localReminders = {
  permission: 'granted',
  scheduled: {},

  getPermission: async () => localReminders.permission,
  requestPermission: async () => localReminders.permission,
  listIds: async () => Object.keys(localReminders.scheduled),

  async schedule(id, date, text) {
    localReminders.scheduled[id] = { at: date.toISOString(), text };
    return id;
  },

  async cancel(id) {
    delete localReminders.scheduled[id];
  },
};
