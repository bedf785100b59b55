import { ImpactFeedbackStyle, NotificationFeedbackType, impactAsync, notificationAsync } from 'expo-haptics';

// A phone without a vibration motor rejects, and nothing depends on it.
const ignore = () => {};

export const hapticTap = () => impactAsync(ImpactFeedbackStyle.Light).catch(ignore);
export const hapticDone = () => notificationAsync(NotificationFeedbackType.Success).catch(ignore);
