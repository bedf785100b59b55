import dayjs from 'dayjs';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { daysToRemind } from '#rules/checkIn.js';
import { showFailure } from '@/shared/components';
import { useReminderPermission, useToday } from '@/shared/hooks';
import { keepReminders, useDeviceValue, useRecord } from '@/storage';

export function useDailyReminder() {
  const { t } = useTranslation();
  const time = useDeviceValue('dailyReminderTime');
  const today = useToday();
  const isTodayLogged = Boolean(useRecord('dayLog', today));
  const { isDenied } = useReminderPermission();

  useEffect(() => {
    const days = time && !isDenied ? daysToRemind({ today, isTodayLogged }) : [];
    const reminders = days.map((day) => ({
      key: day,
      date: dayjs(`${day}T${time}`).toDate(),
      body: t('tracking.reminder.body'),
    }));
    keepReminders('daily', reminders).catch(showFailure);
  }, [time, today, isTodayLogged, isDenied, t]);
}
