import { useTranslation } from 'react-i18next';
import { FailureNotice, StatusView } from '@/shared/components';

export function NoArticlesYet({ failure, retry }) {
  const { t } = useTranslation();
  if (!failure) return <StatusView title={t('common.loading')} />;
  return (
    <>
      <StatusView icon="book" title={t('articles.notYet')} text={t('articles.oneVisit')} />
      <FailureNotice failure={failure} onRetry={retry} />
    </>
  );
}
