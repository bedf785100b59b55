export { useAndroidBack } from './useAndroidBack';
export { useAnnouncement } from './useAnnouncement';
export { startClock, useClock, useNow, useToday } from './useClock';
export { useHasElapsed } from './useHasElapsed';
export { useReminderPermission } from './useReminderPermission';
export { useTask } from './useTask';
export { hasErrors, useValidation } from './useValidation';
