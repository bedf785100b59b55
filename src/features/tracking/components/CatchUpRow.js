import { useTranslation } from 'react-i18next';
import { LinkRow } from '@/shared/components';
import { openScreen } from '@/shared/navigation';
import { useMissedDays } from '../hooks/useMissedDays';

export function CatchUpRow() {
  const { t } = useTranslation();
  const count = useMissedDays().days.length;
  if (count === 0) return null;
  return (
    <LinkRow
      icon="calendar"
      label={t('tracking.catchUp.missed', { count })}
      title={t('tracking.catchUp.offer', { count })}
      onPress={() => openScreen('CatchUp')}
    />
  );
}
