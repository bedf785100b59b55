#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { listReportedReplies } from './coach/cliCommand.js';
import { openDatabase } from './db/database.js';
import { importFixtures } from './fixtures/importCommand.js';
import { runUntilSignalled } from './lifecycle.js';
import { createLog } from './log.js';
import { readSettings } from './settings.js';
import { startServer } from './start.js';

const WEB_ROOT = fileURLToPath(new URL('../dist/web', import.meta.url));

const USAGE = `Usage:
  tiensbon serve                                       run the API and the web app
  tiensbon import-fixtures FILE_OR_URL... --zone ZONE  load fixtures whose times are in ZONE, such as Europe/Paris
  tiensbon reports                                     list the coach replies that users reported

Settings come from the environment: see docs/server.md.`;

async function printFromDatabase(settings, describe) {
  const db = await openDatabase(settings, createLog('silent'));
  try {
    console.log(await describe(db));
  } finally {
    await db.close();
  }
}

const COMMANDS = {
  async serve(settings) {
    const missing = ['SMTP_URL', 'MAIL_FROM'].filter((name) => !settings[name]);
    if (missing.length > 0) throw new Error(`Set ${missing.join(' and ')}: sign-up codes are sent by mail.`);
    await runUntilSignalled(await startServer({ settings, webRoot: WEB_ROOT }));
  },
  'import-fixtures': (settings, { sources, zone }) =>
    printFromDatabase(settings, (db) => importFixtures({ db, sources, zone })),
  reports: (settings) => printFromDatabase(settings, listReportedReplies),
};

async function main() {
  const { values, positionals } = parseArgs({
    options: { zone: { type: 'string' }, help: { type: 'boolean', short: 'h' } },
    allowPositionals: true,
  });
  const [command, ...sources] = positionals;
  if (values.help) return console.log(USAGE);
  if (!Object.hasOwn(COMMANDS, command)) {
    throw new Error(`${command ? `Unknown command "${command}".` : 'Name a command.'}\n\n${USAGE}`);
  }
  await COMMANDS[command](readSettings(process.env), { sources, zone: values.zone });
}

await main().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
