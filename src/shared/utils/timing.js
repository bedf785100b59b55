import { AppState } from 'react-native';

export const afterPaint = (task) => requestAnimationFrame(() => setTimeout(task));

/**
 * Calls `tick` now, then after the ms that it returns, until the returned function is called.
 * Timers pause in the background, so it also ticks when the app comes back.
 */
export function keepTicking(tick) {
  let timer;
  function run() {
    clearTimeout(timer);
    timer = setTimeout(run, tick());
  }
  run();
  const foreground = AppState.addEventListener('change', run);
  return () => {
    clearTimeout(timer);
    foreground.remove();
  };
}
