export { WeekPlanRow } from './components/WeekPlanRow';
export { WeekPlanScreen } from './screens/WeekPlanScreen';
