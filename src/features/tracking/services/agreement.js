import { dayOfUrge } from '#rules/days.js';
import { askToConfirm, askUser } from '@/shared/components';
import { i18n } from '@/shared/copy';

// A bet shows in both its urge and its day. Each function here asks before an edit would set the two
// at odds, and resolves with the further edits that keep them in step, or with null if the user backs out.

const betUrgesOf = (session, day) =>
  session.entries('urge', day, day).filter(({ data }) => data.outcome === 'bet');

export async function editsToClearDay(session, day) {
  const urges = betUrgesOf(session, day);
  if (urges.length === 0) return [];
  const isConfirmed = await askToConfirm({
    title: i18n.t('tracking.conflict.urgeTitle'),
    text: i18n.t('tracking.conflict.urgeText', { count: urges.length }),
    label: i18n.t('tracking.conflict.noBet'),
    kind: 'primary',
  });
  return isConfirmed
    ? urges.map(({ id, data }) => ({ kind: 'urge', id, data: { ...data, outcome: 'resisted' } }))
    : null;
}

export async function editsToClearUrge(session, id) {
  const urge = session.records.read('urge', id);
  if (urge?.outcome !== 'bet') return [];
  const log = session.records.read('dayLog', dayOfUrge(urge));
  if (log?.held !== false || betUrgesOf(session, log.date).length > 1) return [];
  const held = { kind: 'dayLog', data: { ...log, held: true, amountBet: null } };
  const edits = await askUser({
    title: i18n.t('tracking.conflict.dayTitle'),
    text: i18n.t('tracking.conflict.dayText'),
    choices: [
      { label: i18n.t('tracking.conflict.noBet'), kind: 'outline', value: [held] },
      { label: i18n.t('tracking.conflict.keepBet'), kind: 'outline', value: [] },
    ],
  });
  return edits ?? null;
}
