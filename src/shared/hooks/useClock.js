import { AppState } from 'react-native';
import { create } from 'zustand';
import { dayOf, localMoment } from '#rules/days.js';

const MINUTE_MS = 60_000;

/** The one source of "now", a local moment that moves each minute. */
export const useClock = create(() => ({ now: localMoment(Date.now()) }));

export const useNow = () => useClock(({ now }) => now);
export const useToday = () => useClock(({ now }) => dayOf(now));

export function startClock() {
  let timer;
  function tick() {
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
