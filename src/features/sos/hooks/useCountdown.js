import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState } from 'react';
import { hapticDone, keepTicking } from '@/shared/utils';

/** Counts down from the first render, against a deadline: timers pause in the background, the wait must not. */
export function useCountdown(seconds) {
  const [startedAt] = useState(Date.now);
  const [left, setLeft] = useState(seconds);
  const isOver = left === 0;
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  useEffect(() => {
    if (isOver) {
      hapticDone();
      return undefined;
    }
    return keepTicking(() => {
      const elapsedMs = Math.max(0, Date.now() - startedAt);
      setLeft(Math.max(0, seconds - Math.floor(elapsedMs / 1000)));
      return 1000 - (elapsedMs % 1000);
    });
  }, [seconds, startedAt, isOver]);

  return { startedAt, left, isOver, clock: `${Math.floor(left / 60)}:${String(left % 60).padStart(2, '0')}` };
}
