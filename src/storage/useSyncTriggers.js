import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Syncs, and refreshes what the server owns, at launch, in the foreground again, and on reconnection. */
export function useSyncTriggers(session) {
  useEffect(() => {
    session.sync.run();
    const subscriptions = [
      AppState.addEventListener('change', (appState) => {
        focusManager.setFocused(appState === 'active');
        if (appState === 'active') session.sync.run();
      }),
      addNetworkStateListener(({ isConnected }) => {
        onlineManager.setOnline(Boolean(isConnected));
        if (isConnected) session.sync.run();
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [session]);
}
