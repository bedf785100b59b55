import { parseArgs } from 'node:util';
import { scoreFolder } from '../../test/rules/sentences/score.js';

const USAGE = `Usage: npm run safety:score -- FOLDER [--misses]
FOLDER holds crisis.txt, ordinary.txt, advice.txt and good-replies.txt, one sentence a line.`;

const RATES = {
  'crisis.txt': { label: 'Crisis found' },
  'ordinary.txt': { label: 'False alarms', countsMisses: true },
  'advice.txt': { label: 'Advice stopped' },
  'good-replies.txt': { label: 'Good replies passed' },
};

function printRate({ file, total, misses }) {
  const { label, countsMisses } = RATES[file];
  const count = countsMisses ? misses.length : total - misses.length;
  console.log(`${label}: ${((100 * count) / total).toFixed(1)}% (${count} of ${total})`);
}

try {
  const { values, positionals } = parseArgs({
    options: { misses: { type: 'boolean' } },
    allowPositionals: true,
  });
  if (positionals.length !== 1) throw new Error('Give one folder.');
  for (const score of scoreFolder(positionals[0])) {
    printRate(score);
    if (values.misses) for (const sentence of score.misses) console.log(`  ${sentence}`);
  }
} catch (error) {
  console.error(`${error.message}\n${USAGE}`);
  process.exitCode = 1;
}
