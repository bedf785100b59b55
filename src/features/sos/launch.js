export { CrisisScreen } from './screens/CrisisScreen';
export { SosScreen } from './screens/SosScreen';
