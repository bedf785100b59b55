import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Card, FailureNotice, IconLine, Page, StatusView } from '@/shared/components';
import { followDeletion } from '@/storage';

const STEPS = ['chats', 'logs', 'plans', 'profile', 'login'];
const FOLLOW_MS = 2000;

export function DeletingScreen() {
  const { t } = useTranslation();
  const {
    data: job,
    error,
    refetch,
  } = useQuery({ queryKey: ['deletion'], queryFn: followDeletion, refetchInterval: FOLLOW_MS, gcTime: 0 });
  return (
    <Page small title={t('account.deletion.title')}>
      <StatusView
        icon={error && 'offline'}
        title={t('account.deletion.running')}
        text={t('account.deletion.resumes')}
      />
      <Card>
        {STEPS.map((step, index) => (
          <IconLine
            key={step}
            {...(index < job?.step ? { icon: 'check' } : { icon: 'timer', color: 'quiet' })}
          >
            {t(`account.deletion.steps.${step}`)}
          </IconLine>
        ))}
      </Card>
      <FailureNotice failure={error} onRetry={refetch} />
    </Page>
  );
}
