import { mentionsSelfHarm } from '#rules/safety/selfHarm.js';
import { openScreen } from '@/shared/navigation';

/** A note can be saved before the pause at which its sheet checks it. */
export function openCrisisLinesFor(note) {
  if (note && mentionsSelfHarm(note)) openScreen('Crisis');
}
