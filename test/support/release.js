import { startMailbox } from '../../dev/mailbox.js';
import { cleanupOf } from './cleanup.js';
import { signUpAt } from './client.js';
import { createTestDatabase } from './database.js';
import { spawnServer } from './process.js';

/** A database and a mailbox on which a test can `start()` the release server, again and again. */
export async function prepareRelease(t, createDatabase = createTestDatabase) {
  const defer = cleanupOf(t);
  const mailbox = await startMailbox();
  defer(mailbox.close);
  const database = await createDatabase();
  defer(database.drop);
  const settings = { ...database.settings, SMTP_URL: mailbox.url, MAIL_FROM: 'test@example.org' };

  async function start(moreSettings) {
    const server = await spawnServer({ ...settings, ...moreSettings });
    defer(server.stop);
    return { ...server, signUp: () => signUpAt({ url: server.url, mailbox }) };
  }
  return { settings, databaseSettings: database.settings, start, defer };
}
