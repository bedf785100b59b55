import { useTranslation } from 'react-i18next';
import { isUnreachable } from '../../api/failure';
import { describeFailure } from '../../copy';
import { useAnnouncement } from '../../hooks';
import { Notice } from './Notice';

export function FailureNotice({ failure, onRetry }) {
  const { t } = useTranslation();
  const text = failure && describeFailure(failure);
  useAnnouncement(text);
  if (!failure) return null;
  // The same request would only be refused again.
  const isRefusal = failure.status >= 400 && failure.status < 500 && failure.code !== 'rate_limited';
  const canRetry = onRetry && !isRefusal;
  return (
    <Notice
      icon={isUnreachable(failure) ? 'offline' : 'alert'}
      color="lapse"
      text={text}
      actions={canRetry && [{ label: t('common.retry'), onPress: onRetry }]}
    />
  );
}
