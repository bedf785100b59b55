export { useMatchReminders } from './hooks/useMatchReminders';
export { MatchPlanScreen } from './screens/MatchPlanScreen';
export { MatchesTab } from './screens/MatchesTab';
