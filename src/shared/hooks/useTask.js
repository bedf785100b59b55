import { startTransition, useRef, useState } from 'react';
import { describeFailure } from '../copy';

/** Runs what a button starts, once at a time, and keeps its failure for the screen to show. */
export function useTask(task) {
  const [{ busy, failure }, setStatus] = useState({ busy: false, failure: null });
  // What the task itself changes is drawn first.
  const report = (status) => startTransition(() => setStatus(status));
  // A second tap can land before the button has redrawn as busy.
  const isRunning = useRef(false);

  async function run(...args) {
    if (isRunning.current) return;
    isRunning.current = true;
    report({ busy: true, failure: null });
    try {
      await task(...args);
      report({ busy: false, failure: null });
    } catch (thrown) {
      report({ busy: false, failure: thrown.code === 'cancelled' ? null : thrown });
    }
    isRunning.current = false;
  }

  return { run, busy, failure, error: failure && describeFailure(failure) };
}
