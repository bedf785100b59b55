export { WeekPlanScreen } from './screens/WeekPlanScreen';
