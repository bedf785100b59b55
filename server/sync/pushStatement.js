import { RECORDS_PER_ACCOUNT, SYNC_WINDOW_SECONDS, SYNCS_PER_WINDOW } from './limits.js';
import { RECORD_TABLES } from './tables.js';

function writeOf(kind) {
  const { table, key, keyType, columns } = RECORD_TABLES[kind];
  const keys = key ? [key] : [];
  const values = columns.filter((column) => column !== key);
  return `
    write_${table} AS (
      INSERT INTO ${table} (user_id, ${[...keys, ...values]})
      SELECT taken.user_id, ${key ? `taken.id::${keyType},` : ''} ${values.map((column) => `fields.${column}`)}
      FROM taken, jsonb_populate_record(NULL::${table}, taken.content) fields
      WHERE taken.kind = '${kind}' AND taken.content IS NOT NULL
      ON CONFLICT (${['user_id', ...keys]})
      DO UPDATE SET ${values.map((column) => `${column} = excluded.${column}`)}
    )`;
}

// The CASE keeps another kind's id from ever being cast to this key's type.
function erasureOf(kind) {
  const { table, key, keyType } = RECORD_TABLES[kind];
  return `
    erase_${table} AS (
      DELETE FROM ${table} stored USING taken
      WHERE taken.kind = '${kind}' AND taken.content IS NULL AND stored.user_id = taken.user_id
        ${key ? `AND stored.${key} = CASE taken.kind WHEN '${kind}' THEN taken.id::${keyType} END` : ''}
    )`;
}

// One statement, so one round trip and one commit. Its first part finds the session, takes the user's
// row lock, counts the call and reserves a revision for each change. All else waits for that part,
// so an account's revisions become visible in order.
const statementFor = (tableChanges) => `
  WITH account AS (
    UPDATE users SET
      sync_revision = sync_revision + jsonb_array_length($2),
      sync_checkpoint = CASE WHEN $2 = '[]' THEN sync_checkpoint ELSE gen_random_uuid() END,
      sync_calls = CASE WHEN sync_window_ends_at > now() THEN sync_calls + 1 ELSE 1 END,
      sync_window_ends_at = CASE WHEN sync_window_ends_at > now() THEN sync_window_ends_at
        ELSE now() + interval '${SYNC_WINDOW_SECONDS} seconds' END
    FROM sessions
    WHERE token_hash = $1 AND users.id = sessions.user_id AND NOT deleting
      AND (sync_calls < ${SYNCS_PER_WINDOW} OR sync_window_ends_at <= now())
    RETURNING user_id, sync_revision - jsonb_array_length($2) AS revision_before, sync_checkpoint,
      used_on < current_date AS first_use_today,
      -- An account has no more records than revisions, so few are ever counted.
      sync_revision > ${RECORDS_PER_ACCOUNT}
        AND (SELECT count(*) FROM record_versions WHERE user_id = users.id) >= ${RECORDS_PER_ACCOUNT} AS is_full
  ),
  checkpointed AS (
    INSERT INTO sync_checkpoints (user_id, id) SELECT user_id, sync_checkpoint FROM account WHERE $2 <> '[]'
  ),
  newer AS (
    INSERT INTO record_versions AS stored (user_id, kind, id, updated_at, updated_ms, revision)
    SELECT user_id, kind, id, stamp, ms, revision_before + place + 1
    FROM account, jsonb_to_recordset($2) AS sent (place integer, kind text, id text, stamp text, ms bigint)
    WHERE NOT is_full OR (
      SELECT true FROM record_versions known
      WHERE (known.user_id, known.kind, known.id) = (account.user_id, sent.kind, sent.id)
    )
    ON CONFLICT (user_id, kind, id) DO UPDATE
    SET updated_at = excluded.updated_at, updated_ms = excluded.updated_ms, revision = excluded.revision
    WHERE excluded.updated_ms > stored.updated_ms
    RETURNING kind, id, revision
  ),
  taken AS (
    SELECT *, $2 -> place -> 'content' AS content
    FROM (SELECT user_id, kind, id, (revision - revision_before - 1)::integer AS place FROM account, newer) placed
  ),
  ${tableChanges}
  SELECT user_id, revision_before, sync_checkpoint, first_use_today,
    (SELECT json_agg(place) FROM taken) AS taken,
    $3::uuid IS NULL OR EXISTS (
      SELECT FROM sync_checkpoints WHERE user_id = (SELECT user_id FROM account) AND id = $3
    ) AS knows_cursor
  FROM account`;

const KINDS = Object.keys(RECORD_TABLES);
const prepared = (name, tableChanges) => ({ name: `push-${name}`, text: statementFor(tableChanges) });
const FOR_EDITS_OF = new Map(KINDS.map((kind) => [kind, prepared(kind, [writeOf(kind)])]));
const FOR_ANYTHING = prepared('anything', [...KINDS.map(writeOf), ...KINDS.map(erasureOf)]);

/**
 * The statement that takes a token's hash, the changes as JSON and the cursor's checkpoint.
 * PostgreSQL opens every table that a statement names, so edits of a single kind get a shorter one.
 */
export function pushStatement(changes) {
  const kind = changes[0]?.kind ?? KINDS[0];
  return changes.every((change) => change.data && change.kind === kind)
    ? FOR_EDITS_OF.get(kind)
    : FOR_ANYTHING;
}
