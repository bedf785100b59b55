const deny = async () => 'denied';

/** A closed browser tab can remind nobody. With permission always denied, nothing is ever scheduled. */
export const deviceReminders = { getPermission: deny, requestPermission: deny, listIds: async () => [] };
