import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { LockGate } from '@/features/account';
import { startClock } from '@/shared/hooks';
import { KeyboardProvider } from '@/shared/platform/keyboard';
import { paperTheme, tone } from '@/shared/theme';
import { SessionContext, useAccount } from '@/storage';
import { ErrorBoundary } from './ErrorBoundary';
import { Overlays } from './Overlays';
import { RootStack } from './RootStack';
import { SessionDuties } from './SessionDuties';

// A store that never answers must not keep SOS behind the splash screen.
const LONGEST_SPLASH_MS = 3000;

const signedOutQueries = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', retry: false } },
});

function CurrentAccount() {
  const { phase, session } = useAccount();
  const [hasWaitedEnough, setWaitedEnough] = useState(false);
  const isShown = phase !== 'starting' || hasWaitedEnough;

  useEffect(() => {
    if (isShown) {
      hideSplash();
      return undefined;
    }
    const timer = setTimeout(() => setWaitedEnough(true), LONGEST_SPLASH_MS);
    return () => clearTimeout(timer);
  }, [isShown]);

  if (!isShown) return null;
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session?.queryClient ?? signedOutQueries}>
        {session && <SessionDuties />}
        <LockGate>
          <Overlays>
            <RootStack />
          </Overlays>
        </LockGate>
      </QueryClientProvider>
    </SessionContext>
  );
}

export function App() {
  useEffect(() => startClock(), []);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} style={styles.app}>
      <StatusBar style="light" />
      <ThemeProvider theme={paperTheme}>
        <ErrorBoundary>
          <KeyboardProvider>
            <CurrentAccount />
          </KeyboardProvider>
        </ErrorBoundary>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ app: { backgroundColor: tone.ground } });
