import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { showToast } from '../overlays/toasts';
import { Notice } from './Notice';

export function RemindersDeniedNotice() {
  const { t } = useTranslation();
  const onPress = () => openSettings().catch(() => showToast({ text: t('errors.settings') }));
  return (
    <Notice
      icon="bell"
      color="lapse"
      text={t('common.remindersDenied')}
      actions={[{ label: t('common.openSettings'), onPress }]}
    />
  );
}
