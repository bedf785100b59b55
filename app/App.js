import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { LockGate } from '@/features/account/launch';
import { startClock, useHasElapsed } from '@/shared/hooks';
import { KeyboardProvider } from '@/shared/platform/keyboard';
import { tone } from '@/shared/theme';
import { SessionContext, useAccount } from '@/storage';
import { ErrorBoundary } from './ErrorBoundary';
import { LaterPart, useLoadLaterParts } from './LaterPart';
import { Overlays } from './Overlays';
import { RootStack } from './RootStack';

// A store that never answers must not keep SOS behind the splash screen.
const LONGEST_SPLASH_MS = 3000;

const signedOutQueries = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', retry: false } },
});

function AfterSplash({ children }) {
  const phase = useAccount((account) => account.phase);
  const isShown = useHasElapsed(LONGEST_SPLASH_MS) || phase !== 'starting';

  useEffect(() => {
    if (isShown) hideSplash();
  }, [isShown]);

  return isShown && children;
}

function CurrentAccount() {
  const session = useAccount((account) => account.session);
  useLoadLaterParts();
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session?.queryClient ?? signedOutQueries}>
        {session && <LaterPart name="SessionDuties" />}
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

      <ErrorBoundary>
        <KeyboardProvider>
          <AfterSplash>
            <CurrentAccount />
          </AfterSplash>
        </KeyboardProvider>
      </ErrorBoundary>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ app: { backgroundColor: tone.ground } });
