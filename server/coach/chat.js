import { randomUUID } from 'node:crypto';
import { releaseHeldUnits } from './quota.js';

const EXCHANGES_PER_PAGE = 250;
const REMEMBERED_EXCHANGES = 8;
const REMEMBERED_MS = 7 * 86_400_000;

const COLUMNS = `message_id AS "messageId", topic, message, sent_at AS "sentAt",
  reply_id AS "replyId", reply, replied_at AS "repliedAt", crisis, proposal`;

export async function findExchange(client, userId, messageId) {
  const { rows } = await client.query(
    `SELECT ${COLUMNS} FROM coach_exchanges WHERE user_id = $1 AND message_id = $2`,
    [userId, messageId],
  );
  return rows[0];
}

/** The exchanges that the model may be reminded of, oldest first. */
export async function recentExchanges(client, userId, now) {
  const { rows } = await client.query(
    `SELECT ${COLUMNS} FROM coach_exchanges WHERE user_id = $1 AND replied_at > $2
     ORDER BY replied_at DESC LIMIT $3`,
    [userId, new Date(now - REMEMBERED_MS), REMEMBERED_EXCHANGES],
  );
  return rows.reverse();
}

/** Call it under the user's lock: times then rise in commit order, so paging by time misses nothing. */
export async function saveExchange(client, userId, exchange) {
  const { messageId, topic, message, reply, crisis, proposal, model } = exchange;
  const latest = await client.query('SELECT max(replied_at) AS at FROM coach_exchanges WHERE user_id = $1', [
    userId,
  ]);
  const sentAt = Math.max(exchange.sentAt, Number(latest.rows[0].at) + 1);
  const repliedAt = Math.max(exchange.repliedAt, sentAt + 1);
  const { rows } = await client.query(
    `INSERT INTO coach_exchanges
       (user_id, message_id, topic, message, sent_at, reply_id, reply, replied_at, crisis, proposal, model)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11) RETURNING ${COLUMNS}`,
    [
      userId,
      messageId,
      topic,
      message,
      new Date(sentAt),
      randomUUID(),
      reply,
      new Date(repliedAt),
      crisis,
      proposal,
      model,
    ],
  );
  return rows[0];
}

const asMessages = ({ messageId, message, sentAt, replyId, reply, repliedAt, topic, crisis, proposal }) => [
  { id: messageId, role: 'user', text: message, at: sentAt, topic, crisis, proposal: null },
  { id: replyId, role: 'assistant', text: reply, at: repliedAt, topic, crisis, proposal },
];

export async function readChatPage(client, userId, after) {
  const { rows } = await client.query(
    `SELECT ${COLUMNS} FROM coach_exchanges WHERE user_id = $1 AND replied_at > $2
     ORDER BY replied_at LIMIT $3`,
    [userId, after, EXCHANGES_PER_PAGE + 1],
  );
  const messages = rows.slice(0, EXCHANGES_PER_PAGE).flatMap(asMessages);
  return { messages: messages.filter(({ at }) => at > after), more: rows.length > EXCHANGES_PER_PAGE };
}

/** False if this user has no such reply. */
export async function markReported(client, userId, replyId, now) {
  const { rowCount } = await client.query(
    'UPDATE coach_exchanges SET reported_at = coalesce(reported_at, $3) WHERE user_id = $1 AND reply_id = $2',
    [userId, replyId, new Date(now)],
  );
  return rowCount > 0;
}

/** Deletes every message and reply, reported ones included, and drops any under way. */
export async function eraseChat(client, userId) {
  await releaseHeldUnits(client, userId);
  await client.query('DELETE FROM coach_exchanges WHERE user_id = $1', [userId]);
  // Spent units still count, but forget their message: an erased id, sent again, is a new message.
  await client.query(
    'UPDATE coach_units SET message_id = gen_random_uuid() WHERE user_id = $1 AND lapses_at IS NULL',
    [userId],
  );
}
