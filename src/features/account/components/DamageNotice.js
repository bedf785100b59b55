import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/shared/components';
import { useSession } from '@/storage';

export function DamageNotice() {
  const { t } = useTranslation();
  const [isShown, setShown] = useState(useSession().records.wasDamaged);
  if (!isShown) return null;
  return (
    <Notice
      icon="alert"
      color="lapse"
      text={t('account.sync.damaged')}
      actions={[{ label: t('common.close'), onPress: () => setShown(false) }]}
    />
  );
}
