import { startDevServer } from '../../dev/server.js';
import { createLog } from '../../server/log.js';
import { createRequest, signUpAt } from './client.js';
import { createTestDatabase } from './database.js';

/** The whole server in this process, with the stand-ins and a database of its own. */
export async function startTestServer({ settings, now, webRoot } = {}) {
  const database = await createTestDatabase();
  const logs = [];
  const server = await startDevServer({
    variables: { PORT: 0, ...database.settings, ...settings },
    log: createLog('debug', { write: (line) => logs.push(line) }),
    print: () => {},
    now,
    webRoot,
  }).catch(async (error) => {
    await database.drop();
    throw error;
  });

  return {
    ...server,
    logs,
    request: createRequest(server.url),
    signUp: (email) => signUpAt(server, email),
    async stop() {
      await server.stop();
      await database.drop();
    },
  };
}
