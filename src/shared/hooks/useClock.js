import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { dayOf, localMoment } from '#rules/days.js';
import { keepTicking } from '../utils/timing';

const MINUTE_MS = 60_000;

/** The one source of "now", a local moment that moves each minute. */
export const useClock = create(() => ({ now: localMoment(Date.now()) }));

export const useNow = () => useClock(({ now }) => now);
export const useToday = () => useClock(({ now }) => dayOf(now));

// Hermes keeps the zone that it started in, so after a journey only a restart gives the right day.
const zoneOfPhone = () => Platform.OS !== 'web' && getCalendars()[0].timeZone;

export function startClock() {
  const zoneAtLaunch = zoneOfPhone();
  return keepTicking(() => {
    if (zoneOfPhone() !== zoneAtLaunch) reloadAppAsync();
    useClock.setState({ now: localMoment(Date.now()) });
    return MINUTE_MS - (Date.now() % MINUTE_MS);
  });
}
