import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/shared/components';
import { useTask } from '@/shared/hooks';
import { useSession } from '@/storage';
import { leaveAccount } from '../services/leaveAccount';

export function SignOutButton(props) {
  const { t } = useTranslation();
  const session = useSession();
  const leave = useTask(() => leaveAccount(session));
  return <ActionButton label={t('account.leave.action')} busy={leave.busy} onPress={leave.run} {...props} />;
}
