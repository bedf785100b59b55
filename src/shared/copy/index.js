// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import dayjs from 'dayjs';
import 'dayjs/locale/fr';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { usePreferences } from '../preferences';
import { en } from './en';
import { fr } from './fr';

export const i18n = createInstance();

export function startTranslations() {
  const { language } = usePreferences.getState();
  dayjs.locale(language);
  i18n.use(initReactI18next).init({
    lng: language,
    fallbackLng: 'fr',
    resources: { fr: { translation: fr }, en: { translation: en } },
    // React escapes text itself.
    interpolation: { escapeValue: false },
  });
  usePreferences.subscribe((preferences) => {
    if (preferences.language === i18n.language) return;
    dayjs.locale(preferences.language);
    i18n.changeLanguage(preferences.language);
  });
}

export const describeFailure = (failure) => i18n.t([`errors.${failure.code}`, 'errors.unknown']);
