import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { daysForBet } from '#rules/checkIn.js';
import { LIMITS } from '#rules/vocabulary.js';
import { ChoiceGroup } from '@/shared/components';
import { SheetFrame } from '@/shared/components/overlays/SheetFrame';
import { useValidation } from '@/shared/hooks';
import { showDay, textError } from '@/shared/utils';
import { useDraft, useProfile, useRecord, useSession } from '@/storage';
import { BetFields } from '../components/BetFields';
import { MoodChoice } from '../components/MoodChoice';
import { NoteCrisisLine, NoteField } from '../components/NoteField';
import { useDayFields } from '../hooks/useDayFields';
import { openCrisisLinesFor } from '../services/crisisNote';
import { deleteDayLog, saveDayLog } from '../services/entries';

/** `didBet` opens on a bet; `isNow` says that the user did not pick `day`, so a night-time bet may ask for it. */
export function CheckInSheet({ openedAt, day, didBet, isNow }) {
  const { t } = useTranslation();
  const session = useSession();
  const { quitStart } = useProfile();
  const betDays = isNow ? daysForBet({ quitStart, moment: openedAt }) : [day];
  const [edits, edit, discard] = useDraft(`checkIn/${day}`);
  const [chosenHeld, setHeld] = useState(null);
  const openedLog = useRecord('dayLog', day);
  const held = chosenHeld ?? (!didBet && openedLog?.held !== false);
  const fields = useDayFields({ days: held ? [day] : betDays, edits, edit });
  const note = fields.note.value;

  const { errors, validate } = useValidation(() => {
    const { dayLog, amountError } = fields.read(held);
    return { value: dayLog, errors: { amount: amountError, note: textError(note, LIMITS.note) } };
  });

  async function save() {
    const dayLog = validate();
    if (dayLog && (await saveDayLog(session, dayLog, () => openCrisisLinesFor(note)))) discard();
  }
  const remove = async () => (await deleteDayLog(session, fields.day.value)) && discard();

  return (
    <SheetFrame
      label={showDay(fields.day.value, 'long')}
      title={t('tracking.checkIn.title')}
      notice={<NoteCrisisLine note={note} />}
      errors={errors}
      onSave={save}
      onDelete={fields.log && remove}
    >
      <ChoiceGroup
        label={t('tracking.checkIn.question')}
        shape="wide"
        options={[
          { value: true, label: t('tracking.checkIn.held') },
          { value: false, label: t('terms.outcome.bet') },
        ]}
        value={held}
        onChange={setHeld}
      />
      {!held && <BetFields fields={fields} error={errors.amount} />}
      <MoodChoice {...fields.mood} hint={t(`terms.mood.${fields.mood.value}`)} />
      <NoteField {...fields.note} error={errors.note} />
    </SheetFrame>
  );
}
