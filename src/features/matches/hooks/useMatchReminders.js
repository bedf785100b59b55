import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { clockTimeOf, localMoment } from '#rules/days.js';
import { matchReminder } from '#rules/matchReminder.js';
import { showFailure } from '@/shared/components';
import { useReminderPermission } from '@/shared/hooks';
import { keepReminders, useRecords } from '@/storage';
import { findFixture, useFixtures } from './useFixtures';

// iOS keeps 64 reminders, and the daily one takes 21.
const MOST_REMINDERS = 40;

/** Reminders are derived from plans and fixtures, so they follow a moved kickoff and go with either. */
export function useMatchReminders() {
  const { t } = useTranslation();
  const plans = useRecords('matchPlan');
  const { calendar } = useFixtures({ enabled: plans.length > 0 });
  const { isDenied } = useReminderPermission();

  useEffect(() => {
    const reminders = (isDenied ? [] : plans).flatMap(({ fixtureId, remindMinutesBefore }) => {
      const fixture = findFixture(calendar, fixtureId);
      const at = fixture && matchReminder({ fixture, remindMinutesBefore, now: Date.now() }).at;
      if (!at) return [];
      return {
        key: fixtureId,
        date: new Date(at),
        body: t('matches.reminder.body', { time: clockTimeOf(localMoment(fixture.kickoff)) }),
      };
    });
    keepReminders('match', reminders.sort((a, b) => a.date - b.date).slice(0, MOST_REMINDERS)).catch(
      showFailure,
    );
  }, [plans, calendar, isDenied, t]);
}
