import { useTranslation } from 'react-i18next';
import { clockTimeOf } from '#rules/days.js';
import { AppText, ButtonRow, DAY_LOOKS, LinkRow, Section, openSheet } from '@/shared/components';
import { joinFacts, showDay, showDuration } from '@/shared/utils';
import { useEntries, useProfile, useRecord } from '@/storage';
import { useDayStatuses } from '../hooks/useDayStatuses';
import { describeDayLog } from '../utils/describeDayLog';

const momentOf = ({ data }) => data.at ?? data.startedAt;

function CheckInRow({ log }) {
  const { currency } = useProfile();
  const [dayStatus] = useDayStatuses(log.date);
  const { status, outcome, mood } = describeDayLog(log, dayStatus, currency);
  return (
    <LinkRow
      {...DAY_LOOKS[status]}
      label={mood}
      title={outcome}
      detail={log.note}
      onPress={() => openSheet('CheckIn', { day: log.date })}
    />
  );
}

function UrgeRow({ entry: { id, data }, day }) {
  const { t } = useTranslation();
  return (
    <LinkRow
      icon="urge"
      label={joinFacts(
        t('terms.urge'),
        clockTimeOf(data.at),
        t('terms.outOf', { count: data.intensity, total: 10 }),
      )}
      title={joinFacts(t(`terms.trigger.${data.trigger}`), t(`terms.outcome.${data.outcome}`))}
      detail={data.note}
      onPress={() => openSheet('DatedUrge', { id, day })}
    />
  );
}

function BreathingRow({ entry: { data } }) {
  const { t } = useTranslation();
  return (
    <LinkRow
      icon="wind"
      label={joinFacts(t('terms.breathing'), clockTimeOf(data.startedAt))}
      title={joinFacts(showDuration(data.seconds), !data.completed && t('tracking.history.stoppedEarly'))}
    />
  );
}

export function DayEntries({ day }) {
  const { t } = useTranslation();
  const { quitStart } = useProfile();
  const log = useRecord('dayLog', day);
  const moments = [...useEntries('urge', day, day), ...useEntries('breathingSession', day, day)];
  moments.sort((a, b) => Date.parse(momentOf(a)) - Date.parse(momentOf(b)));

  return (
    <Section title={showDay(day, 'long')}>
      {day < quitStart && <AppText look="note">{t('tracking.history.beforeStart')}</AppText>}
      {!log && moments.length === 0 && <AppText look="note">{t('tracking.history.empty')}</AppText>}
      {log && <CheckInRow log={log} />}
      {moments.map((entry) => {
        const Row = entry.kind === 'urge' ? UrgeRow : BreathingRow;
        return <Row key={entry.id} entry={entry} day={day} />;
      })}
      <ButtonRow
        buttons={[
          !log && { label: t('tracking.history.addCheckIn'), onPress: () => openSheet('CheckIn', { day }) },
          { label: t('tracking.history.addUrge'), onPress: () => openSheet('DatedUrge', { day }) },
        ]}
      />
    </Section>
  );
}
