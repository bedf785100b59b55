export {
  AppleSignUpScreen as AppleSignUp,
  DeleteAccountScreen as DeleteAccount,
  DeletingScreen as Deleting,
  EditProfileScreen as EditProfile,
  EmailCodeScreen as EmailCode,
  FirstPullScreen as FirstPull,
  OpenElsewhereScreen as OpenElsewhere,
  SignInScreen as SignIn,
} from '@/features/account';
export { ArticleScreen as Article, ArticlesTab as Articles } from '@/features/articles';
export { ConsentScreen as Consent } from '@/features/coach';
export { ReportTab as Report } from '@/features/report';
export { BreathingScreen as Breathing } from '@/features/sos';
export { PaywallScreen as Paywall } from '@/features/subscription';
export {
  AfterLapseScreen as AfterLapse,
  CatchUpScreen as CatchUp,
  HistoryScreen as History,
} from '@/features/tracking';
export { Profile } from './Profile';
export { Coach, MatchPlan, Matches, Programme, ProgrammeDay, WeekPlan } from './proScreens';
export { SessionDuties } from './SessionDuties';
export { Sheets } from './Sheets';
export { WarmUp } from './WarmUp';
