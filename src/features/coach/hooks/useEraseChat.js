import { useTranslation } from 'react-i18next';
import { askToConfirm, showFailure, showToast } from '@/shared/components';
import { useSession } from '@/storage';

export function useEraseChat() {
  const { t } = useTranslation();
  const { chat, sync } = useSession();

  async function erase() {
    if (
      !(await askToConfirm({
        title: t('coach.erase.title'),
        text: t('coach.erase.text'),
        label: t('coach.erase.confirm'),
      }))
    )
      return;
    await chat.erase();
    sync.run();
    showToast({ text: t('coach.erase.done') });
  }

  return { icon: 'trash', label: t('coach.erase.action'), onPress: () => erase().catch(showFailure) };
}
