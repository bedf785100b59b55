export { BreathingScreen } from './screens/BreathingScreen';
