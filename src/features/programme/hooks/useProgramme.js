import { useTranslation } from 'react-i18next';
import { nextProgrammeDay } from '#rules/programme.js';
import { useToday } from '@/shared/hooks';
import { useRecords } from '@/storage';
import en from '../content/en.json';
import fr from '../content/fr.json';

/** The thirty days, each with its `state`: `done`, `open`, `tomorrow` or `locked`. */
export function useProgramme() {
  const { i18n } = useTranslation();
  const next = nextProgrammeDay({ progress: useRecords('programmeProgress'), today: useToday() });

  function stateOf(day) {
    if (!next || day < next.day) return 'done';
    if (day > next.day) return 'locked';
    return next.isOpen ? 'open' : 'tomorrow';
  }
  return (i18n.language === 'fr' ? fr : en).map((lesson) => ({ ...lesson, state: stateOf(lesson.day) }));
}
