import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { listedCountry } from '#rules/helpLines.js';
import { LANGUAGES } from '#rules/vocabulary.js';

const LANGUAGE_KEY = 'device/language';

const locales = getLocales();

/** What holds on this device with or without an account. */
export const usePreferences = create(() => ({
  language: locales.find(({ languageCode }) => LANGUAGES.includes(languageCode))?.languageCode ?? 'fr',
  country: listedCountry(locales[0].regionCode),
}));

/** A store that can't be read leaves the device's language: SOS must still open. */
export async function loadPreferences() {
  const language = await AsyncStorage.getItem(LANGUAGE_KEY).catch(() => null);
  if (LANGUAGES.includes(language)) usePreferences.setState({ language });
}

export function chooseLanguage(language) {
  usePreferences.setState({ language });
  return AsyncStorage.setItem(LANGUAGE_KEY, language);
}

export const chooseCountry = (country) => usePreferences.setState({ country });
