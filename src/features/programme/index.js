export { ProgrammeRow } from './components/ProgrammeRow';
export { ProgrammeDayScreen } from './screens/ProgrammeDayScreen';
export { ProgrammeScreen } from './screens/ProgrammeScreen';
