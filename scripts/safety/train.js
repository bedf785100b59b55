import { readdirSync, writeFileSync } from 'node:fs';
import { ZERO_WEIGHT, passagesOf } from '#rules/safety/classifier.js';
import { toCanonicalWords } from '#rules/safety/spelling.js';
import { toMarkedWords } from '#rules/safety/words.js';
import { readSentences } from '../../test/rules/sentences/read.js';
import { fitWeights, scoresOf } from './fit.js';

const TRAINING = 'test/rules/sentences/training';
// How far from ZERO_WEIGHT the printable characters reach.
const LEVELS = 43;
// The training sets are full of near misses, so `falseAlarms` there is about three times the rate on usual text.
const CHECKS = {
  selfHarm: {
    flagged: 'crisis.txt',
    passed: 'ordinary.txt',
    toWords: toCanonicalWords,
    buckets: 2 ** 19,
    falseAlarms: 0.03,
  },
  bettingAdvice: {
    flagged: 'advice.txt',
    passed: 'good-replies.txt',
    toWords: toMarkedWords,
    buckets: 2 ** 20,
    falseAlarms: 0.042,
  },
};

function train(name, { flagged, passed, toWords, buckets, falseAlarms }) {
  const sets = readdirSync(TRAINING);
  const read = (set, file, sign) =>
    readSentences(`${TRAINING}/${set}`, file).map((text) => ({
      set,
      sign,
      passages: [...passagesOf(toWords(text), buckets)],
    }));
  const examples = sets
    .flatMap((set) => [...read(set, flagged, 1), ...read(set, passed, -1)])
    .filter(({ passages }) => passages.length > 0);

  // Each set is scored by a model that never saw it, and the threshold comes from those scores.
  const unseen = sets.flatMap((set) => {
    const { weights, bias } = fitWeights(
      examples.filter((example) => example.set !== set),
      buckets,
    );
    return examples
      .filter((example) => example.set === set)
      .map((example) => ({ ...example, score: bias + Math.max(...scoresOf(example, weights)) }));
  });
  const harmless = unseen.filter(({ sign }) => sign < 0).sort((a, b) => b.score - a.score);
  const threshold = harmless[Math.floor(harmless.length * falseAlarms)].score;

  function percentFlagged(set, sign) {
    const scored = unseen.filter((example) => example.sign === sign && [example.set, 'all'].includes(set));
    return ((100 * scored.filter(({ score }) => score > threshold).length) / scored.length).toFixed(1);
  }
  for (const set of [...sets, 'all'])
    console.log(
      `${name}, ${set}: ${percentFlagged(set, 1)}% caught, ${percentFlagged(set, -1)}% false alarms`,
    );

  const { weights, bias } = fitWeights(examples, buckets);
  const scale = LEVELS / weights.reduce((largest, weight) => Math.max(largest, Math.abs(weight)), 0);
  const model = {
    threshold: (threshold - bias) * scale,
    weights: Array.from(weights, (weight) =>
      String.fromCharCode(ZERO_WEIGHT + Math.round(weight * scale)),
    ).join(''),
  };
  writeFileSync(
    `rules/safety/models/${name}.js`,
    `// Written by \`npm run safety:train\`.\n// prettier-ignore\nexport const model = ${JSON.stringify(model)};\n`,
  );
}

for (const name of process.argv[2] ? [process.argv[2]] : Object.keys(CHECKS)) train(name, CHECKS[name]);
