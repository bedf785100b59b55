import { Activity } from 'react';
import { useHasElapsed } from '../../hooks';

/** Code is slowest on its first run, so what the next tap may need is drawn once, unseen and with no effects. */
export function Rehearsal({ children }) {
  const [hasStarted, hasEnded] = [useHasElapsed(100), useHasElapsed(1500)];
  return hasStarted && !hasEnded && <Activity mode="hidden">{children}</Activity>;
}
