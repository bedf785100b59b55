export { DamageNotice } from './components/DamageNotice';
export { LockGate } from './components/LockGate';
export { UnreadableScreen } from './screens/UnreadableScreen';
export { WelcomeScreen } from './screens/WelcomeScreen';
