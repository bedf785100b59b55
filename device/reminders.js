import {
  AndroidImportance,
  SchedulableTriggerInputTypes,
  cancelScheduledNotificationAsync,
  getAllScheduledNotificationsAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL = 'reminders';

const toPermission = ({ granted }) => (granted ? 'granted' : 'denied');

// Without a handler, a reminder that falls while the app is open is dropped.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Reminders on the phone's own local notifications. */
export const deviceReminders = {
  getPermission: () => getPermissionsAsync().then(toPermission),

  async requestPermission() {
    // Android shows no prompt until a channel exists.
    if (Platform.OS === 'android')
      await setNotificationChannelAsync(CHANNEL, {
        name: 'Tiens Bon',
        importance: AndroidImportance.HIGH,
      });
    return toPermission(await requestPermissionsAsync());
  },

  schedule: (identifier, date, body) =>
    scheduleNotificationAsync({
      identifier,
      content: { body, sound: true },
      trigger: { type: SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL },
    }),

  cancel: (identifier) => cancelScheduledNotificationAsync(identifier),

  listIds: async () => (await getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
};
