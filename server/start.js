import { createRequireSession } from './accounts/sessions.js';
import { createApp } from './app.js';
import { loadArticles } from './articles/library.js';
import { openDatabase } from './db/database.js';
import { startHousekeeping } from './housekeeping.js';
import { listen } from './http/listen.js';
import { createLimit } from './http/rateLimit.js';
import { createLog } from './log.js';
import { createMailer } from './mailer.js';
import { importStoreAdapter } from './storeAdapter.js';

/** Opens everything that the routes need, and listens. */
export async function startServer({
  settings,
  log = createLog(settings.LOG_LEVEL),
  now = () => new Date(),
  openStore = () => importStoreAdapter(settings.STORE_ADAPTER),
  ...appOptions
}) {
  const db = await openDatabase(settings, log);
  const limit = createLimit(db);
  try {
    const services = {
      db,
      settings,
      log,
      now,
      mailer: createMailer(settings),
      store: await openStore(db),
      articles: await loadArticles(),
      requireSession: createRequireSession(db, limit),
      limit,
    };
    const { url, drain } = await listen(createApp(services, appOptions), settings);
    const stopHousekeeping = startHousekeeping(services);

    const stop = async () => {
      await Promise.all([drain(), stopHousekeeping()]);
      await db.close();
    };
    return { url, services, stop };
  } catch (error) {
    await db.close();
    throw error;
  }
}
