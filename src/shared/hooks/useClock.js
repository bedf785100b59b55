import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { AppState, Platform } from 'react-native';
import { create } from 'zustand';
import { dayOf, localMoment } from '#rules/days.js';

const MINUTE_MS = 60_000;

/** The one source of "now", a local moment that moves each minute. */
export const useClock = create(() => ({ now: localMoment(Date.now()) }));

export const useNow = () => useClock(({ now }) => now);
export const useToday = () => useClock(({ now }) => dayOf(now));

export function startClock() {
  const zoneAtLaunch = getCalendars()[0].timeZone;
  let timer;
  function tick() {
    // Hermes keeps the zone that it started in, so after a journey only a restart gives the right day.
    if (Platform.OS !== 'web' && getCalendars()[0].timeZone !== zoneAtLaunch) reloadAppAsync();
    clearTimeout(timer);
    useClock.setState({ now: localMoment(Date.now()) });
    timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
  }
  tick();
  // Timers pause in the background.
  const foreground = AppState.addEventListener('change', tick);
  return () => {
    clearTimeout(timer);
    foreground.remove();
  };
}
