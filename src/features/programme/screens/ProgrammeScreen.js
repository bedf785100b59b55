import { useTranslation } from 'react-i18next';
import { AppText, Deferred, LinkRow, MeterBar, Page, Section } from '@/shared/components';
import { openScreen } from '@/shared/navigation';
import { joinFacts } from '@/shared/utils';
import { useProgramme } from '../hooks/useProgramme';

const DAYS_IN_VIEW = 7;
const LOOKS = {
  done: { icon: 'check', color: 'held' },
  open: { icon: 'route' },
  tomorrow: { icon: 'sunrise', color: 'quiet' },
  locked: { icon: 'lock', color: 'quiet' },
};

export function ProgrammeScreen() {
  const { t } = useTranslation();
  const days = useProgramme();
  const done = days.filter(({ state }) => state === 'done').length;
  const rows = days.map(({ day, title, state }) => (
    <LinkRow
      key={day}
      {...LOOKS[state]}
      label={joinFacts(t('programme.day', { day }), t(`programme.state.${state}`))}
      title={title}
      onPress={(state === 'done' || state === 'open') && (() => openScreen('ProgrammeDay', { day }))}
    />
  ));
  return (
    <Page back title={t('programme.title')}>
      <MeterBar parts={[{ share: done / days.length, color: 'held' }]} />
      <AppText look="note">{t('programme.progress', { count: done, total: days.length })}</AppText>
      {done > 0 && rows[done]}
      <Section title={t('programme.allDays')}>
        {rows.slice(0, DAYS_IN_VIEW)}
        <Deferred>{rows.slice(DAYS_IN_VIEW)}</Deferred>
      </Section>
    </Page>
  );
}
