export { ReportTab } from './screens/ReportTab';
