import { useTranslation } from 'react-i18next';
import { daysForBet } from '#rules/checkIn.js';
import { clockTimeOf, dayOf, dayOfUrge, isSmallHours, localMoment } from '#rules/days.js';
import { LIMITS } from '#rules/vocabulary.js';
import { useValidation } from '@/shared/hooks';
import { textError } from '@/shared/utils';
import { useDraft, useProfile, useRecord } from '@/storage';
import { useDayFields } from './useDayFields';

const USUAL_TIME = '20:00';

/** An edited urge keeps its day and the UTC offset that it was made in. */
function retime(urge, time) {
  const on = (day) => `${day}T${time}${urge.at.slice(16)}`;
  return isSmallHours(on(dayOf(urge.at))) ? on(dayOf(urge.at)) : on(dayOfUrge(urge));
}

function momentOf({ saved, day, time, openedAt }) {
  if (saved) return retime(saved, time ?? clockTimeOf(saved.at));
  if (!day || (!time && day === dayOf(openedAt))) return openedAt;
  return localMoment(`${day}T${time ?? USUAL_TIME}`);
}

/** An urge being edited (`id`), added to a chosen `day`, or happening now (neither). */
export function useUrgeForm({ id, day, openedAt }) {
  const { t } = useTranslation();
  const { quitStart } = useProfile();
  const saved = useRecord('urge', id);
  const [edits, edit, discard] = useDraft(`urge/${id ?? day ?? 'now'}`);

  const { intensity, trigger, outcome, note = '' } = { ...saved, ...edits };
  const at = momentOf({ saved, day, time: edits.time, openedAt });
  const isBet = outcome === 'bet';
  const isDaySettled = saved?.outcome === 'bet' || Boolean(saved?.lastNight);
  const dayFields = useDayFields({
    edits,
    edit,
    days: isDaySettled ? [dayOfUrge(saved)] : daysForBet({ quitStart, moment: at }),
  });

  const { errors, validate } = useValidation(() => {
    const { dayLog, amountError } = isBet ? dayFields.read(false) : {};
    const lastNight = (isBet || isDaySettled) && dayFields.day.value !== dayOf(at);
    return {
      value: { urge: { at, intensity, trigger, outcome, note, lastNight }, dayLog },
      errors: {
        time: edits.time && Date.parse(at) > Date.now() && t('tracking.urge.future'),
        intensity: !intensity && t('tracking.urge.needsIntensity'),
        trigger: !trigger && t('tracking.urge.needsTrigger'),
        outcome: !outcome && t('tracking.urge.needsOutcome'),
        amount: amountError,
        note: textError(note, LIMITS.note),
      },
    };
  });

  return { values: { at, intensity, trigger, outcome, note }, dayFields, errors, edit, discard, validate };
}
