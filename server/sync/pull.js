import { ApiError } from '../http/errors.js';
import { recordKey } from './changes.js';
import { writeCursor } from './cursor.js';
import { RECORDS_PER_PAGE } from './limits.js';
import { RECORD_TABLES } from './tables.js';

const contentOf = ([kind, { table, key, keyType, columns }]) => `
  WHEN '${kind}' THEN (
    SELECT to_json(fields) FROM (
      SELECT ${columns} FROM ${table} WHERE user_id = $1 ${key ? `AND ${key} = version.id::${keyType}` : ''}
    ) fields
  )`;
const RECORD = `version.kind, version.id, updated_at, revision,
  CASE version.kind ${Object.entries(RECORD_TABLES).map(contentOf).join('')} END AS content`;

// One statement, so the page and the cursor come from one snapshot.
const PULL = `
  SELECT sync_revision, sync_checkpoint,
    (SELECT coalesce(json_agg(page ORDER BY revision), '[]') FROM (
      SELECT ${RECORD} FROM record_versions version
      WHERE user_id = $1 AND revision > $2
      ORDER BY revision LIMIT ${RECORDS_PER_PAGE + 1}
    ) page) AS page,
    (SELECT coalesce(json_agg(copies), '[]') FROM (
      SELECT ${RECORD}
      FROM unnest($3::text[], $4::text[]) AS wanted (kind, id), LATERAL (
        -- The LIMIT keeps this a look-up by key, whatever the planner takes the account's size to be.
        SELECT * FROM record_versions WHERE (user_id, kind, id) = ($1, wanted.kind, wanted.id) LIMIT 1
      ) version
    ) copies) AS copies
  FROM users WHERE id = $1 AND NOT deleting`;

const toChange = ({ kind, id, updated_at: updatedAt, content }) =>
  content
    ? { kind, id, updatedAt, data: RECORD_TABLES[kind].toData(content) }
    : { kind, id, updatedAt, deleted: true };

/** The next page after a revision, and the server's copy of each `wanted` record that it has. */
export async function pullChanges(db, userId, afterRevision, wanted) {
  const { rows } = await db.query({
    name: 'pull',
    text: PULL,
    values: [userId, afterRevision, wanted.map(({ kind }) => kind), wanted.map(({ id }) => id)],
  });
  const [account] = rows;
  if (!account) throw new ApiError(401, 'account_deleted');

  const more = account.page.length > RECORDS_PER_PAGE;
  const page = account.page.slice(0, RECORDS_PER_PAGE);
  const records = new Map([...page, ...account.copies].map((record) => [recordKey(record), record]));
  return {
    cursor: writeCursor(more ? page.at(-1).revision : account.sync_revision, account.sync_checkpoint),
    changes: Array.from(records.values(), toChange),
    more,
  };
}
