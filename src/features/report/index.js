export { SundayReportRow } from './components/SundayReportRow';
export { ReportTab } from './screens/ReportTab';
