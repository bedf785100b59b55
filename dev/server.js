import { fileURLToPath } from 'node:url';
import { runUntilSignalled } from '../server/lifecycle.js';
import { readSettings } from '../server/settings.js';
import { startServer } from '../server/start.js';
import { startAiProvider } from './aiProvider.js';
import { mailboxRoutes, startMailbox } from './mailbox.js';
import { seedSampleData } from './sampleData.js';
import { createLocalStore, devStoreRoutes } from './store.js';

/** The real server, with a stand-in for each outside service that `variables` does not name. */
export async function startDevServer({
  variables = process.env,
  seed,
  print = console.log,
  ...options
} = {}) {
  const onMail = ({ to, subject, text }) => print(`\nMail to ${to}: ${subject}\n${text}`);
  const mailbox = variables.SMTP_URL ? undefined : await startMailbox({ onMail });
  const ai = variables.AI_URL ? undefined : await startAiProvider();
  const hasLocalStore = !variables.STORE_ADAPTER;
  let server;

  async function stop() {
    await server?.stop();
    await Promise.all([mailbox?.close(), ai?.close()]);
  }

  try {
    server = await startServer({
      ...options,
      settings: readSettings({
        ...variables,
        DATA_DIR: variables.DATA_DIR || '.data/dev',
        MAIL_FROM: variables.MAIL_FROM || 'Tiens Bon <bonjour@tiensbon.example>',
        ...(mailbox && { SMTP_URL: mailbox.url }),
        ...(ai && { AI_URL: ai.url, AI_MODEL: 'stand-in', AI_PROVIDER_NAME: 'Stand-in' }),
      }),
      openStore: hasLocalStore ? createLocalStore : undefined,
      moreRoutes: [hasLocalStore && devStoreRoutes, mailbox && (() => mailboxRoutes(mailbox))].filter(
        Boolean,
      ),
    });
    const { url, services } = server;
    const logins = seed ? await seedSampleData({ url, db: services.db, mailbox }) : [];
    return { url, services, db: services.db, mailbox, ai, logins, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}

if (process.argv[1] === fileURLToPath(import.meta.url)) await runUntilSignalled(await startDevServer());
