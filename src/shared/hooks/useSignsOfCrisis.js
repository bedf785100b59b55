import { useEffect, useState } from 'react';
import { mentionsSelfHarm } from '#rules/safety/selfHarm.js';

// "Je veux en finir" may be on its way to "avec les paris".
const PAUSE_MS = 1200;

/** Whether a text that is being typed speaks of self-harm, checked at each pause. */
export function useSignsOfCrisis(text) {
  const [isSeen, setSeen] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSeen(text !== '' && mentionsSelfHarm(text)), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return isSeen;
}
