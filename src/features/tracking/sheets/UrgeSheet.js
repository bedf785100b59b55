import { useTranslation } from 'react-i18next';
import { clockTimeOf, dayOf } from '#rules/days.js';
import { OUTCOMES, TRIGGERS } from '#rules/vocabulary.js';
import { ChoiceGroup, PickerField } from '@/shared/components';
import { SheetFrame } from '@/shared/components/overlays/SheetFrame';
import { joinFacts, showDay } from '@/shared/utils';
import { useSession } from '@/storage';
import { BetFields } from '../components/BetFields';
import { MoodChoice } from '../components/MoodChoice';
import { NoteCrisisLine, NoteField } from '../components/NoteField';
import { useUrgeForm } from '../hooks/useUrgeForm';
import { openCrisisLinesFor } from '../services/crisisNote';
import { deleteUrge, saveUrge } from '../services/entries';

const INTENSITIES = Array.from({ length: 10 }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

export function UrgeSheet({ openedAt, id, day }) {
  const { t } = useTranslation();
  const session = useSession();
  const { values, dayFields, errors, edit, discard, validate } = useUrgeForm({ id, day, openedAt });

  async function save() {
    const records = validate();
    const answerNote = () => openCrisisLinesFor(values.note);
    if (records && (await saveUrge(session, { id, ...records }, answerNote))) discard();
  }
  const remove = async () => (await deleteUrge(session, { id, day })) && discard();

  const choice = (name) => ({
    label: t(`tracking.urge.${name}`),
    value: values[name],
    error: errors[name],
    onChange: (value) => edit({ [name]: value }),
  });
  const optionsOf = (name, all) => all.map((value) => ({ value, label: t(`terms.${name}.${value}`) }));

  return (
    <SheetFrame
      label={joinFacts(
        day ? showDay(dayOf(values.at), 'long') : t('tracking.urge.now'),
        clockTimeOf(values.at),
      )}
      title={t(id ? 'tracking.urge.edit' : 'tracking.urge.log')}
      notice={<NoteCrisisLine note={values.note} />}
      errors={errors}
      onSave={save}
      onDelete={id && remove}
    >
      {day && <PickerField {...choice('time')} mode="time" value={clockTimeOf(values.at)} />}
      <ChoiceGroup {...choice('intensity')} shape="fives" options={INTENSITIES} />
      <ChoiceGroup {...choice('trigger')} options={optionsOf('trigger', TRIGGERS)} />
      <ChoiceGroup {...choice('outcome')} shape="wide" options={optionsOf('outcome', OUTCOMES)} />
      {values.outcome === 'bet' && (
        <>
          <BetFields fields={dayFields} error={errors.amount} />
          <MoodChoice {...dayFields.mood} />
        </>
      )}
      <NoteField value={values.note} error={errors.note} onChangeText={(note) => edit({ note })} />
    </SheetFrame>
  );
}
