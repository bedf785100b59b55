import { dayStatus } from '#rules/dayStatus.js';
import { dayOf, dayOfUrge, shiftDay, weekStartOf } from '#rules/days.js';
import { closeSheet, offerUndo } from '@/shared/components';
import { i18n } from '@/shared/copy';
import { useClock } from '@/shared/hooks';
import { openScreen } from '@/shared/navigation';
import { afterPaint } from '@/shared/utils';
import { editsToClearDay, editsToClearUrge } from './agreement';

// Each export resolves with whether it saved: the user may back out of a question on the way.
// `thenOpen` opens a screen over the one that follows a lapse.

async function commit(session, { edit, furtherEdits, day, toast, thenOpen }) {
  if (!furtherEdits) return false;
  const today = dayOf(useClock.getState().now);
  const statusOfDay = () => {
    const dayLogs = session.entries('dayLog', weekStartOf(day), day).map(({ data }) => data);
    return dayStatus({ profile: session.records.read('profile', 'me'), dayLogs, day, today });
  };

  const before = statusOfDay();
  const undo = await session.save([edit, ...furtherEdits]);
  const became = statusOfDay() !== before && statusOfDay();

  closeSheet();
  offerUndo(i18n.t(`tracking.saved.${became === 'withinLimit' ? became : toast}`), undo);
  // Putting an old day right is not living a lapse.
  const isNewLapse = became === 'lapse' && day >= shiftDay(today, -1);
  afterPaint(() => {
    if (isNewLapse) openScreen('AfterLapse', { day });
    thenOpen?.();
  });
  return true;
}

export const saveDayLog = async (session, dayLog, thenOpen) =>
  commit(session, {
    edit: { kind: 'dayLog', data: dayLog },
    furtherEdits: dayLog.held ? await editsToClearDay(session, dayLog.date) : [],
    day: dayLog.date,
    toast: dayLog.held ? 'held' : 'day',
    thenOpen,
  });

export const deleteDayLog = async (session, day) =>
  commit(session, {
    edit: { kind: 'dayLog', id: day, data: null },
    furtherEdits: await editsToClearDay(session, day),
    day,
    toast: 'dayDeleted',
  });

/** A bet comes with its `dayLog`, and one save writes both. */
export const saveUrge = async (session, { id, urge, dayLog }, thenOpen) =>
  commit(session, {
    edit: { kind: 'urge', id, data: urge },
    furtherEdits: dayLog ? [{ kind: 'dayLog', data: dayLog }] : await editsToClearUrge(session, id),
    day: dayOfUrge(urge),
    toast: 'urge',
    thenOpen,
  });

export const deleteUrge = async (session, { id, day }) =>
  commit(session, {
    edit: { kind: 'urge', id, data: null },
    furtherEdits: await editsToClearUrge(session, id),
    day,
    toast: 'urgeDeleted',
  });

/** Blind, so that a lapse logged on another phone stands. */
export async function catchUpAsHeld(session, days, mood) {
  const edits = days.map((date) => ({ kind: 'dayLog', data: { date, held: true, mood } }));
  const undo = await session.save(edits, { blind: true });
  offerUndo(i18n.t('tracking.saved.caughtUp', { count: days.length }), undo);
  return true;
}
