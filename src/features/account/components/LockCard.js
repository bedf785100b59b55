import { useTranslation } from 'react-i18next';
import { Failure } from '@/shared/api';
import { Card, ErrorText, SwitchRow } from '@/shared/components';
import { useTask } from '@/shared/hooks';
import { useDeviceValue, useSession } from '@/storage';
import { canLock, proveOwner } from '../services/deviceLock';

export function LockCard() {
  const { t } = useTranslation();
  const { values } = useSession();
  const turn = useTask(async (isOn) => {
    if (isOn && !(await canLock())) throw new Failure('lock_unavailable');
    if (await proveOwner()) await values.set('lock', isOn);
  });
  return (
    <Card>
      <SwitchRow
        label={t('account.lock.title')}
        detail={t('account.lock.detail')}
        isOn={useDeviceValue('lock') === true}
        onChange={turn.run}
      />
      <ErrorText text={turn.error} />
    </Card>
  );
}
