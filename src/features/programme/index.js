export { ProgrammeDayScreen } from './screens/ProgrammeDayScreen';
export { ProgrammeScreen } from './screens/ProgrammeScreen';
