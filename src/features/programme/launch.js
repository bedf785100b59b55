export { ProgrammeRow } from './components/ProgrammeRow';
