export const BREATHING_MINUTES = [1, 3, 5];
export const BREATH_SECONDS = { inhale: 4, hold: 4, exhale: 6 };

const CYCLE = Object.entries(BREATH_SECONDS).flatMap(([phase, seconds]) =>
  Array.from({ length: seconds }, (_, elapsed) => ({ phase, secondsLeft: seconds - elapsed })),
);

/** `{phase, secondsLeft}` after a whole number of seconds. */
export const breathAt = (elapsedSeconds) => CYCLE[elapsedSeconds % CYCLE.length];
