// A linear classifier over pieces of words and short runs of words. `npm run safety:train` fits its weights.

const STEM_LETTERS = 5;
const PIECE_LETTERS = 4;
const PAIR_REACH = 3;
const WINDOW_WORDS = 12;
const WINDOW_STEP = 4;

// FNV-1a. The stored weights depend on it.
function hashOf(feature) {
  let hash = 0x811c9dc5;
  for (let index = 0; index < feature.length; index++)
    hash = Math.imul(hash ^ feature.charCodeAt(index), 0x01000193);
  return hash ^ (hash >>> 16);
}

function featuresOf(words, buckets) {
  const stems = words.map((word) => word.slice(0, STEM_LETTERS));
  const features = new Set();
  const add = (feature) => features.add(hashOf(feature) & (buckets - 1));
  words.forEach((word, place) => {
    const edged = `<${word}>`;
    add(edged);
    for (let start = 0; start + PIECE_LETTERS <= edged.length; start++)
      add(edged.slice(start, start + PIECE_LETTERS));
    for (let back = 1; back <= Math.min(place, PAIR_REACH); back++) {
      add(`${stems[place - back]}~${stems[place]}`);
      if (back < PAIR_REACH) add(stems.slice(place - back, place + 1).join(' '));
    }
  });
  return [...features];
}

/** Each sentence, each pair of them, and each stretch of a long one, so that talk around a sign can't drown it. */
export function* passagesOf(words, buckets) {
  let previous;
  for (const text of words.split('.').filter((sentence) => sentence.trim())) {
    const sentence = text.trim().split(/ +/);
    yield featuresOf(['.', ...sentence, '.'], buckets);
    if (previous) yield featuresOf(['.', ...previous, '.', ...sentence, '.'], buckets);
    for (
      let start = 0;
      sentence.length > 2 * WINDOW_WORDS && start + WINDOW_STEP < sentence.length;
      start += WINDOW_STEP
    ) {
      yield featuresOf(sentence.slice(start, start + WINDOW_WORDS), buckets);
    }
    previous = sentence;
  }
}

/** Keeps long and short passages on one scale. */
export const lengthNorm = (features) => Math.sqrt(features.length + 20);

export const scoreOf = (features, weightOf) =>
  features.reduce((sum, feature) => sum + weightOf(feature), 0) / lengthNorm(features);

// A weight is one character, so a phone has nothing to parse or unpack.
export const ZERO_WEIGHT = 'S'.charCodeAt(0);

export function isFlagged(words, { weights, threshold }) {
  const weightOf = (feature) => weights.charCodeAt(feature) - ZERO_WEIGHT;
  for (const passage of passagesOf(words, weights.length))
    if (scoreOf(passage, weightOf) > threshold) return true;
  return false;
}
