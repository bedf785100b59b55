import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState, Keyboard } from 'react-native';
import { showFailure } from '@/shared/components';
import { useDeviceValue, useSession } from '@/storage';
import { hideFromAppSwitcher, proveOwner } from '../services/deviceLock';

/** Locked at launch and after each stay in the background; covered also while the app is not in front. */
export function useAppLock() {
  const session = useSession();
  const isOn = useDeviceValue('lock') === true;
  const [isInFront, setInFront] = useState(true);
  // Every session starts locked, and one with no lock is opened at once: turning the lock on must not lock.
  const [openSession, setOpenSession] = useState(null);
  if (!isOn && openSession !== session) setOpenSession(session);
  const isLocked = isOn && openSession !== session;
  const isAsking = useRef(false);
  const hasAsked = useRef(false);

  async function unlock() {
    if (isAsking.current) return;
    isAsking.current = hasAsked.current = true;
    if (await proveOwner().catch(showFailure)) setOpenSession(session);
    isAsking.current = false;
  }

  useEffect(() => {
    if (!isOn) return undefined;
    const reveal = hideFromAppSwitcher();
    const changes = AppState.addEventListener('change', (appState) => {
      setInFront(appState === 'active');
      // Android's own code screen sends the app to the background too.
      if (appState !== 'background' || isAsking.current) return;
      Keyboard.dismiss();
      hasAsked.current = false;
      setOpenSession(null);
    });
    return () => {
      changes.remove();
      reveal();
    };
  }, [isOn]);

  // Once a return: asking again after a refusal would keep the help lines out of reach.
  const askOnce = useEffectEvent(() => hasAsked.current || unlock());
  useEffect(() => {
    if (isLocked && isInFront) askOnce();
  }, [isLocked, isInFront]);

  return { isCovered: isLocked || (isOn && !isInFront), isLocked, unlock };
}
