import { useTranslation } from 'react-i18next';
import { LIMITS } from '#rules/vocabulary.js';
import { CrisisLines, TextField } from '@/shared/components';
import { useSignsOfCrisis } from '@/shared/hooks';
import { useCountry } from '@/storage';

/** Crisis lines show as the note is written, since it may never be saved. */
export function NoteField({ value, error, edit }) {
  const { t } = useTranslation();
  const country = useCountry();
  const showsCrisis = useSignsOfCrisis(value);
  return (
    <>
      <TextField
        multiline
        label={t('tracking.note')}
        placeholder={t('tracking.notePlaceholder')}
        max={LIMITS.note}
        value={value}
        error={error}
        onChangeText={(note) => edit({ note })}
      />
      {showsCrisis && <CrisisLines country={country} />}
    </>
  );
}
