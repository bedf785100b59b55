// A model wrote the reply, so nothing in it may steer the operator's terminal.
const indent = (text) => text.replace(/[^\P{Cc}\n]/gu, ' ').replace(/^/gm, '  ');

/** The replies that users reported, newest first. It shows neither the account nor what the user wrote. */
export async function listReportedReplies(db) {
  const { rows } = await db.query(
    `SELECT reported_at, topic, model, reply FROM coach_exchanges
     WHERE reported_at IS NOT NULL ORDER BY reported_at DESC`,
  );
  if (rows.length === 0) return 'No reported replies.';
  return rows
    .map(({ reported_at: reportedAt, topic, model, reply }) => {
      const heading = [reportedAt.toISOString(), topic, model].filter(Boolean).join('  ');
      return `${heading}\n${indent(reply)}`;
    })
    .join('\n\n');
}
