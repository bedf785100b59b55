import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { useReminderPermission } from '../../hooks';
import { showToast } from '../overlays/toasts';
import { Notice } from './Notice';

export function RemindersDeniedNotice() {
  const { t } = useTranslation();
  const { ask } = useReminderPermission();
  // iOS has no setting to open until the app has asked once.
  const onPress = () =>
    ask()
      .then((permission) => permission === 'denied' && openSettings())
      .catch(() => showToast({ text: t('errors.settings') }));
  return (
    <Notice
      icon="bell"
      color="lapse"
      text={t('common.remindersDenied')}
      actions={[{ label: t('common.openSettings'), onPress }]}
    />
  );
}
