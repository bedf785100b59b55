import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Deferred, FigureRow, Page } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { DayEntries } from '../components/DayEntries';
import { MonthCalendar } from '../components/MonthCalendar';
import { useFigures } from '../hooks/useFigures';

export function HistoryScreen() {
  const { t } = useTranslation();
  const [day, setDay] = useState(useToday());
  const { current, best, confirmed } = useFigures();
  return (
    <Page back title={t('tracking.history.title')}>
      <FigureRow
        figures={[
          { value: current, label: t('tracking.figures.current'), color: 'held' },
          { value: best, label: t('tracking.figures.best') },
          { value: confirmed, label: t('tracking.figures.confirmed') },
        ]}
      />
      <MonthCalendar selected={day} onSelect={setDay} />
      <Deferred>
        <DayEntries day={day} />
      </Deferred>
    </Page>
  );
}
