import seedrandom from 'seedrandom';
import { lengthNorm, scoreOf } from '#rules/safety/classifier.js';

const EPOCHS = 30;
const MARGIN = 4;
const KEPT_FEATURES = 0.5;

export const scoresOf = ({ passages }, weights) =>
  passages.map((passage) => scoreOf(passage, (feature) => weights[feature]));

/** A feature learns faster the more it leans to one class, and not at all if it was seen only once. */
function learningRates(examples, buckets) {
  const counts = { 1: new Float32Array(buckets), [-1]: new Float32Array(buckets) };
  for (const { sign, passages } of examples)
    for (const feature of new Set(passages.flat())) counts[sign][feature] += 1;
  return counts[1].map((flagged, feature) => {
    const passed = counts[-1][feature];
    return flagged + passed < 2 ? 0 : 0.2 + Math.abs(Math.log((flagged + 0.5) / (passed + 0.5)));
  });
}

/**
 * Logistic regression by AdaGrad. A text is as suspect as its worst passage, so each step trains on that one,
 * with half its features hidden so that no verdict hangs on one word.
 */
export function fitWeights(examples, buckets) {
  const random = seedrandom.alea('safety');
  const weights = new Float32Array(buckets);
  const squaredSteps = new Float32Array(buckets).fill(0.01);
  const rates = learningRates(examples, buckets);
  const steps = EPOCHS * examples.length;
  let bias = 0;

  for (let step = 0; step < steps; step++) {
    const example = examples[Math.floor(random() * examples.length)];
    const scores = scoresOf(example, weights);
    const passage = example.passages[scores.indexOf(Math.max(...scores))];
    const kept = passage.filter(() => random() < KEPT_FEATURES);
    const norm = lengthNorm(passage) * KEPT_FEATURES;
    const score = bias + kept.reduce((sum, feature) => sum + weights[feature], 0) / norm;
    const error = ((1 - step / steps) * example.sign) / (1 + Math.exp(example.sign * score - MARGIN));
    bias += error / 50;
    for (const feature of kept) {
      squaredSteps[feature] += (error / norm) ** 2;
      weights[feature] += (rates[feature] * error) / norm / Math.sqrt(squaredSteps[feature]);
    }
  }
  // With the bias, models that saw different sentences score on one scale.
  return { weights, bias };
}
