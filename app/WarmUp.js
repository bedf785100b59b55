import { Activity, useEffect } from 'react';
import { RECORD_SCHEMAS } from '#rules/records.js';
import { SosScreen } from '@/features/sos';
import { useHasElapsed } from '@/shared/hooks';

/** Code is slowest on its first run, so what a bad moment needs runs once, unseen, just after launch. */
export function WarmUp() {
  const [hasStarted, hasEnded] = [useHasElapsed(100), useHasElapsed(1500)];

  useEffect(() => {
    if (hasStarted) RECORD_SCHEMAS.urge.safeParse({ at: '', intensity: 0, trigger: '' });
  }, [hasStarted]);

  return (
    hasStarted &&
    !hasEnded && (
      <Activity mode="hidden">
        <SosScreen />
      </Activity>
    )
  );
}
