import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Fragment } from 'react';
import {
  AppleSignUpScreen,
  DeleteAccountScreen,
  DeletingScreen,
  EditProfileScreen,
  EmailCodeScreen,
  FirstPullScreen,
  SignInScreen,
  UnreadableScreen,
  WelcomeScreen,
} from '@/features/account';
import { ArticleScreen } from '@/features/articles';
import { ConsentScreen } from '@/features/coach';
import { MatchPlanScreen } from '@/features/matches';
import { ProgrammeDayScreen, ProgrammeScreen } from '@/features/programme';
import { BreathingScreen, CrisisScreen, SosScreen } from '@/features/sos';
import { PaywallScreen } from '@/features/subscription';
import { AfterLapseScreen, CatchUpScreen, HistoryScreen } from '@/features/tracking';
import { WeekPlanScreen } from '@/features/weekPlan';
import { Deferred } from '@/shared/components';
import { navigationRef } from '@/shared/navigation';
import { usePreferences } from '@/shared/preferences';
import { tone } from '@/shared/theme';
import { useAccount, useProfile } from '@/storage';
import { Profile } from './composedScreens';
import { Tabs } from './Tabs';
import { WarmUp } from './WarmUp';
import { withPro } from './withPro';

const Stack = createNativeStackNavigator();
const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: tone.ground } };

function proScreen(getScreen, titleKey) {
  const Screen = withPro(getScreen, titleKey, { back: true });
  return () => Screen;
}

// Each screen sits behind a function, so that its code loads when it first opens.
const SCREENS_BY_STAGE = {
  starting: { Root: () => UnreadableScreen },
  unreadable: { Root: () => UnreadableScreen },
  deleting: { Root: () => DeletingScreen },
  signedOut: {
    Root: () => WelcomeScreen,
    SignIn: () => SignInScreen,
    EmailCode: () => EmailCodeScreen,
    AppleSignUp: () => AppleSignUpScreen,
  },
  signedIn: { Root: () => FirstPullScreen },
  tracking: {
    Root: () => Tabs,
    History: () => HistoryScreen,
    CatchUp: () => CatchUpScreen,
    AfterLapse: () => AfterLapseScreen,
    Article: () => ArticleScreen,
    Profile: () => Profile,
    EditProfile: () => EditProfileScreen,
    DeleteAccount: () => DeleteAccountScreen,
    Consent: () => ConsentScreen,
    Paywall: () => PaywallScreen,
    MatchPlan: proScreen(() => MatchPlanScreen, 'matches.plan.title'),
    Programme: proScreen(() => ProgrammeScreen, 'programme.title'),
    ProgrammeDay: proScreen(() => ProgrammeDayScreen, 'programme.title'),
    WeekPlan: proScreen(() => WeekPlanScreen, 'weekPlan.title'),
  },
};

// Root is in every stage too, so help that is open outlasts a change of stage and has a way back.
const HELP_SCREENS = { Sos: () => SosScreen, Breathing: () => BreathingScreen, Crisis: () => CrisisScreen };

// Dates and amounts are formatted outside React's sight, so a new language redraws each screen whole.
const InLanguage = ({ children }) => (
  <Fragment key={usePreferences(({ language }) => language)}>{children}</Fragment>
);
const inCurrentLanguage = ({ children }) => <InLanguage>{children}</InLanguage>;

export function RootStack() {
  const phase = useAccount((account) => account.phase);
  const stage = useProfile() ? 'tracking' : phase;
  return (
    <NavigationContainer ref={navigationRef} theme={THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={inCurrentLanguage}>
        {Object.entries({ ...SCREENS_BY_STAGE[stage], ...HELP_SCREENS }).map(([name, getComponent]) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
      {stage === 'tracking' && (
        <Deferred>
          <WarmUp />
        </Deferred>
      )}
    </NavigationContainer>
  );
}
