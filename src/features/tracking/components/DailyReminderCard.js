import { useTranslation } from 'react-i18next';
import { Card, PickerField, RemindersDeniedNotice, SwitchRow, showFailure } from '@/shared/components';
import { useReminderPermission } from '@/shared/hooks';
import { useDeviceValue, useSession } from '@/storage';

const USUAL_TIME = '21:00';

export function DailyReminderCard() {
  const { t } = useTranslation();
  const { values } = useSession();
  const time = useDeviceValue('dailyReminderTime');
  const permission = useReminderPermission();
  const setTime = (next) => values.set('dailyReminderTime', next).catch(showFailure);
  const turn = (isOn) =>
    isOn ? permission.ask().then(() => setTime(USUAL_TIME), showFailure) : setTime(null);

  return (
    <Card>
      <SwitchRow
        label={t('tracking.reminder.title')}
        detail={t('tracking.reminder.detail')}
        isOn={Boolean(time)}
        onChange={turn}
      />
      {time && (
        <PickerField mode="time" label={t('tracking.reminder.time')} value={time} onChange={setTime} />
      )}
      {time && permission.isDenied && <RemindersDeniedNotice />}
    </Card>
  );
}
