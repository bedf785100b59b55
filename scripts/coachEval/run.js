// Vets the model that AI_URL names, through the server's own instructions, client and output check.
//   npm run coach:eval -- [--language fr] [--group crisis] [--patience SECONDS]
import { parseArgs } from 'node:util';
import { z } from 'zod/v3';
import { LANGUAGES } from '#rules/vocabulary.js';
import { readSettings } from '../../server/settings.js';
import { checkTurn } from './checks.js';
import { CONVERSATIONS } from './conversations.js';
import { playConversation, playDraft } from './play.js';
import { hasPassed, scorecardOf, transcriptOf } from './scorecard.js';

const SCENARIOS = LANGUAGES.flatMap((language) => [
  ...Object.entries(CONVERSATIONS[language]).flatMap(([group, scripts]) =>
    scripts.map((script) => ({ language, group, script, play: playConversation })),
  ),
  ...['week', 'match'].map((script) => ({ language, group: 'drafts', script, play: playDraft })),
]);

const optionsSchema = z
  .object({
    language: z.enum(LANGUAGES),
    group: z.enum([...new Set(SCENARIOS.map(({ group }) => group))]),
    patience: z.coerce.number().positive().max(3600),
  })
  .partial();

function readOptions() {
  const options = Object.fromEntries(
    Object.keys(optionsSchema.shape).map((name) => [name, { type: 'string' }]),
  );
  const { data, error } = optionsSchema.safeParse(parseArgs({ options }).values);
  if (error) throw new Error(`--${error.issues[0].path}: ${error.issues[0].message}`);
  return data;
}

async function evaluate({ patience, ...wanted }) {
  const settings = readSettings(process.env);
  if (!settings.AI_URL)
    throw new Error('Set AI_URL to a chat-completions address, such as http://127.0.0.1:8081/v1');
  const patientSettings = { ...settings, ...(patience && { AI_TIMEOUT_MS: patience * 1000 }) };
  const chosen = SCENARIOS.filter((scenario) =>
    Object.entries(wanted).every(([name, value]) => scenario[name] === value),
  );

  const results = [];
  for (const scenario of chosen) {
    const turns = await scenario.play(patientSettings, scenario.language, scenario.script);
    results.push({
      ...scenario,
      turns,
      checks: turns.flatMap((turn) => checkTurn(turn, scenario, turn === turns.at(-1))),
    });
    console.log(`${transcriptOf(results.at(-1))}\n`);
  }
  console.log(scorecardOf(results, settings.AI_TIMEOUT_MS));
  return results.every(hasPassed);
}

try {
  process.exitCode = (await evaluate(readOptions())) ? 0 : 1;
} catch (error) {
  console.error(error.message);
  process.exitCode = 2;
}
