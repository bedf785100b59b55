export { WeekPlanRow } from './components/WeekPlanRow';
