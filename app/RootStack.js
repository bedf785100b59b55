import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Fragment, useEffect } from 'react';
import { UnreadableScreen, WelcomeScreen } from '@/features/account/launch';
import { CrisisScreen, SosScreen } from '@/features/sos/launch';
import { forgetOpenedTab, navigationRef } from '@/shared/navigation';
import { usePreferences } from '@/shared/preferences';
import { tone } from '@/shared/theme';
import { useAccount, useHasProfile } from '@/storage';
import { LaterPart, laterScreen } from './LaterPart';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator();
const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: tone.ground } };

function later(name, header) {
  const Screen = laterScreen(name, header);
  return () => Screen;
}
const pushed = (...names) => Object.fromEntries(names.map((name) => [name, later(name, { back: true })]));

// Each screen sits behind a function, so that its code runs when it first opens.
const SCREENS_BY_STAGE = {
  starting: { Root: () => UnreadableScreen },
  unreadable: { Root: () => UnreadableScreen },
  openElsewhere: { Root: later('OpenElsewhere') },
  deleting: { Root: later('Deleting') },
  signedOut: { Root: () => WelcomeScreen, ...pushed('SignIn', 'EmailCode', 'AppleSignUp') },
  signedIn: { Root: later('FirstPull') },
  tracking: {
    Root: () => Tabs,
    ...pushed('History', 'CatchUp', 'AfterLapse', 'Article'),
    ...pushed('Profile', 'EditProfile', 'DeleteAccount', 'Consent', 'Paywall'),
    ...pushed('MatchPlan', 'Programme', 'ProgrammeDay', 'WeekPlan'),
  },
};

// Root is in every stage too, so help that is open outlasts a change of stage and has a way back.
const HELP_SCREENS = { Sos: () => SosScreen, Crisis: () => CrisisScreen, ...pushed('Breathing') };

// Dates and amounts are formatted outside React's sight, so a new language redraws each screen whole.
const InLanguage = ({ children }) => (
  <Fragment key={usePreferences(({ language }) => language)}>{children}</Fragment>
);
const inCurrentLanguage = ({ children }) => <InLanguage>{children}</InLanguage>;

export function RootStack() {
  const phase = useAccount((account) => account.phase);
  const stage = useHasProfile() ? 'tracking' : phase;

  useEffect(() => {
    if (stage !== 'tracking') forgetOpenedTab();
  }, [stage]);

  return (
    <NavigationContainer ref={navigationRef} theme={THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={inCurrentLanguage}>
        {Object.entries({ ...SCREENS_BY_STAGE[stage], ...HELP_SCREENS }).map(([name, getComponent]) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
      {stage === 'tracking' && <LaterPart name="WarmUp" />}
    </NavigationContainer>
  );
}
