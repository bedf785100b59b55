export {
  beginDeletion,
  followDeletion,
  restoreAccount,
  signIn,
  signInAgain,
  signOut,
  useAccount,
} from './account';
export {
  SessionContext,
  useAiConsent,
  useCoachStatus,
  useCountry,
  useDayLogs,
  useDeviceValue,
  useEntries,
  useHasProfile,
  useIsPro,
  useProfile,
  useRecord,
  useRecords,
  useSession,
} from './hooks';
export { keepReminders } from './reminderSchedule';
export { useAiDraft } from './useAiDraft';
export { useDraft } from './useDraft';
export { useHistory } from './useHistory';
export { useSyncStatus } from './useSyncStatus';
export { useSyncTriggers } from './useSyncTriggers';
