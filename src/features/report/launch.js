export { SundayReportRow } from './components/SundayReportRow';
