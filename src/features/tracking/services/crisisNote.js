import { mentionsSelfHarm } from '#rules/safety/selfHarm.js';
import { openScreen } from '@/shared/navigation';
import { afterPaint } from '@/shared/utils';

/** A note can be saved before the pause at which its sheet checks it. */
export const openCrisisLinesFor = (note) =>
  afterPaint(() => note && mentionsSelfHarm(note) && openScreen('Crisis'));
