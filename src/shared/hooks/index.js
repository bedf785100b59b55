export { useAnnouncement } from './useAnnouncement';
export { startClock, useClock, useNow, useToday } from './useClock';
export { useTask } from './useTask';
export { hasErrors, useValidation } from './useValidation';
export { useReminderPermission } from './useReminderPermission';
export { useSignsOfCrisis } from './useSignsOfCrisis';
