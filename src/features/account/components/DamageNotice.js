import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Notice } from '@/shared/components';
import { useSession } from '@/storage';

export function DamageNotice() {
  const { t } = useTranslation();
  const [isShown, setShown] = useState(true);
  const wasDamaged = useStore(useSession().records.state, (state) => state.wasDamaged);
  if (!wasDamaged || !isShown) return null;
  return (
    <Notice
      icon="alert"
      color="lapse"
      text={t('account.sync.damaged')}
      actions={[{ label: t('common.close'), onPress: () => setShown(false) }]}
    />
  );
}
