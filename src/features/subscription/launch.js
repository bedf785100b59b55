export { TrialNotice } from './components/TrialNotice';
