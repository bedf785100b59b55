import { useTranslation } from 'react-i18next';
import { LIMITS } from '#rules/vocabulary.js';
import { HelpLines, TextField } from '@/shared/components';
import { useSignsOfCrisis } from '@/shared/hooks/useSignsOfCrisis';
import { useCountry } from '@/storage';

export function NoteField(props) {
  const { t } = useTranslation();
  return (
    <TextField
      multiline
      label={t('tracking.note')}
      placeholder={t('tracking.notePlaceholder')}
      max={LIMITS.note}
      {...props}
    />
  );
}

/** For the sheet's footer: the crisis line shows as the note is written, since it may never be saved. */
export function NoteCrisisLine({ note }) {
  const country = useCountry();
  return useSignsOfCrisis(note) && <HelpLines country={country} kinds={['crisis']} />;
}
