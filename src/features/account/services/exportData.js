import { dayOf } from '#rules/days.js';
import { RECORD_SCHEMAS } from '#rules/records.js';
import { i18n } from '@/shared/copy';
import { useClock } from '@/shared/hooks';
import { shareFile } from '@/shared/platform/files';
import { entriesCsv } from '../utils/entriesCsv';

const EXPORT_FORMAT = 1;

const fileName = (extension) => `tiensbon-${dayOf(useClock.getState().now)}.${extension}`;
const recordsOf = (session, kind) => session.entries(kind).map(({ id, data }) => ({ id, ...data }));

export async function exportEverything(session) {
  // Offline, the export holds the chat as this device has it.
  await session.chat.pull().catch(() => {});
  await session.records.loadAll();
  const everything = {
    format: EXPORT_FORMAT,
    exportedAt: useClock.getState().now,
    account: { userId: session.login.userId, email: session.login.email ?? null },
    aiConsent: session.values.get('aiConsent') ?? false,
    entitlement: session.values.get('entitlement') ?? null,
    records: Object.fromEntries(Object.keys(RECORD_SCHEMAS).map((kind) => [kind, recordsOf(session, kind)])),
    coachMessages: await session.chat.load(),
  };
  await shareFile({
    name: fileName('json'),
    mimeType: 'application/json',
    text: JSON.stringify(everything, null, 2),
  });
}

export async function exportEntries(session) {
  await session.records.loadAll();
  const text = entriesCsv({
    dayLogs: recordsOf(session, 'dayLog'),
    urges: recordsOf(session, 'urge'),
    breathingSessions: recordsOf(session, 'breathingSession'),
    currency: session.records.read('profile', 'me').currency,
    language: i18n.language,
  });
  return shareFile({ name: fileName('csv'), mimeType: 'text/csv', text });
}
