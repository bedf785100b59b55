import { useEffect, useState } from 'react';

/** False at first, and true once `ms` have passed since the first render. */
export function useHasElapsed(ms) {
  const [hasElapsed, setElapsed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setElapsed(true), ms);
    return () => clearTimeout(timer);
  }, [ms]);
  return hasElapsed;
}
