import { randomUUID } from 'node:crypto';
import { sha256 } from '../../server/hash.js';
import { oneOfEachKind, syncingDevice } from './changes.js';

/** An account with a row in every table that can hold one. */
export async function createFullAccount(server) {
  const user = await server.signUp();
  const { request, email, userId } = user;
  await syncingDevice(request)(oneOfEachKind());
  const purchase = await request('POST', `/dev/store/accounts/${randomUUID()}`, { event: 'purchase' });
  const { receipt } = purchase.body;
  await request('POST', '/entitlement', { receipt });
  const { consentVersion } = (await request('GET', '/coach/status')).body;
  await request('PUT', '/consent', { aiConsent: true, consentVersion });
  await request('POST', '/coach/messages', { topic: 'urge', text: 'Grosse envie ce soir.' });
  await request('POST', '/auth/code', { email });
  await server.db.query("INSERT INTO apple_identities VALUES (gen_random_uuid(), $1, 'sealed')", [userId]);
  return { ...user, receipt, consentVersion };
}

/** The tables, taken from the catalogue, in which any column names the user, in clear or hashed. */
export async function tablesNaming(db, { userId, email }) {
  const traces = [userId, email, sha256(userId), sha256(email)].map((trace) => `%${trace}%`);
  const { rows: tables } = await db.query(
    `SELECT format('%I.%I', schemaname, tablename)::regclass::text AS name FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`,
  );
  const naming = [];
  for (const { name } of tables) {
    const { rowCount } = await db.query(`SELECT FROM ${name} entry WHERE entry::text LIKE ANY ($1)`, [
      traces,
    ]);
    if (rowCount > 0) naming.push(name);
  }
  return naming.sort();
}
