import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  AppText,
  ButtonRow,
  Card,
  Deferred,
  Page,
  Section,
  StatusView,
  openSheet,
  showFailure,
} from '@/shared/components';
import { goBack } from '@/shared/navigation';
import { showDay } from '@/shared/utils';
import { useSession } from '@/storage';
import { HeldWithMood } from '../components/HeldWithMood';
import { useMissedDays } from '../hooks/useMissedDays';
import { catchUpAsHeld, saveDayLog } from '../services/entries';

const SHOWN_AT_ONCE = 7;

export function CatchUpScreen() {
  const { t } = useTranslation();
  const session = useSession();
  const { days, holdable } = useMissedDays();

  function skip() {
    session.values.set('catchUpSkippedUntil', days.at(-1)).catch(showFailure);
    goBack();
  }
  const hold = (date, mood) =>
    holdable.includes(date)
      ? catchUpAsHeld(session, [date], mood)
      : saveDayLog(session, { date, held: true, mood });

  if (days.length === 0) {
    return (
      <Page back title={t('tracking.catchUp.title')}>
        <StatusView icon="check" title={t('tracking.catchUp.done')} />
        <ActionButton label={t('common.backHome')} onPress={goBack} />
      </Page>
    );
  }
  return (
    <Page back title={t('tracking.catchUp.title')}>
      <AppText color="quiet">{t('tracking.catchUp.intro')}</AppText>
      {holdable.length > 1 && (
        <Card
          accent="held"
          label={t('tracking.catchUp.all')}
          aside={`${showDay(holdable[0], 'short')} – ${showDay(holdable.at(-1), 'short')}`}
        >
          <HeldWithMood
            prompt={t('tracking.catchUp.allPrompt', { days: holdable.length })}
            onMood={(mood) => catchUpAsHeld(session, holdable, mood)}
          />
        </Card>
      )}
      <Deferred>
        <Section title={t('tracking.catchUp.oneByOne')}>
          {days
            .slice(-SHOWN_AT_ONCE)
            .reverse()
            .map((day) => (
              <Card key={day} label={showDay(day, 'long')}>
                <HeldWithMood prompt={t('tracking.catchUp.dayPrompt')} onMood={(mood) => hold(day, mood)} />
                <ButtonRow
                  buttons={[
                    {
                      label: t('terms.outcome.bet'),
                      onPress: () => openSheet('CheckIn', { day, didBet: true }),
                    },
                  ]}
                />
              </Card>
            ))}
        </Section>
        <ActionButton kind="link" label={t('tracking.catchUp.skip')} onPress={skip} />
      </Deferred>
    </Page>
  );
}
