export { CoachSettingsCard } from './components/CoachSettingsCard';
export { CoachTab } from './screens/CoachTab';
export { ConsentScreen } from './screens/ConsentScreen';
