import { useTranslation } from 'react-i18next';
import { ChoiceGroup, showFailure } from '@/shared/components';
import { chooseLanguage } from '@/shared/preferences';

// Each in its own language, for whoever can't read the other.
const OPTIONS = [
  { value: 'fr', label: 'Français' },
  { value: 'en', label: 'English' },
];

export function LanguageChoice() {
  const { t, i18n } = useTranslation();
  return (
    <ChoiceGroup
      label={t('account.profile.language')}
      shape="wide"
      options={OPTIONS}
      value={i18n.language}
      onChange={(language) => chooseLanguage(language).catch(showFailure)}
    />
  );
}
