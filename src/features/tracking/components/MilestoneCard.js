import { useTranslation } from 'react-i18next';
import { reachedMilestone } from '#rules/milestones.js';
import { AppText, ButtonRow, Card, showFailure } from '@/shared/components';
import { useRecord, useSession } from '@/storage';
import { useFigures } from '../hooks/useFigures';

export function MilestoneCard() {
  const { current, runStart } = useFigures();
  const { t } = useTranslation();
  const session = useSession();
  const marked = useRecord('milestone', runStart)?.days ?? 0;
  const days = reachedMilestone(current);
  if (days <= marked) return null;

  const mark = () => session.save([{ kind: 'milestone', data: { runStart, days } }]).catch(showFailure);
  return (
    <Card accent="held" label={t('tracking.milestone.title', { count: days })}>
      <AppText>{t([`tracking.milestone.${days}`, 'tracking.milestone.year'])}</AppText>
      <ButtonRow buttons={[{ label: t('tracking.milestone.seen'), onPress: mark }]} />
    </Card>
  );
}
