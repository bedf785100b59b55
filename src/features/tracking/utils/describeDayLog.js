import { toCents } from '#rules/money.js';
import { i18n } from '@/shared/copy';
import { joinFacts, showMoney } from '@/shared/utils';

/** A check-in in words. One from before the start date still says what it was. */
export function describeDayLog({ held, amountBet, mood }, dayStatus, currency) {
  const status = dayStatus === 'withinLimit' ? dayStatus : held ? 'held' : 'lapse';
  return {
    status,
    outcome: joinFacts(
      i18n.t(`tracking.logged.${status}`),
      !held && amountBet !== null && showMoney(toCents(amountBet), currency),
    ),
    mood: i18n.t('tracking.moodWas', { mood: i18n.t(`terms.mood.${mood}`).toLowerCase() }),
  };
}
