import { useTranslation } from 'react-i18next';
import { weekdayOf } from '#rules/days.js';
import { LinkRow } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { openTab } from '@/shared/navigation';

const SUNDAY = 6;

export function SundayReportRow() {
  const { t } = useTranslation();
  if (weekdayOf(useToday()) !== SUNDAY) return null;
  return (
    <LinkRow
      icon="chart"
      label={t('report.sunday.label')}
      title={t('report.sunday.title')}
      onPress={() => openTab('Report', { weeksBack: 0 })}
    />
  );
}
