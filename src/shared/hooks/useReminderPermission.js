import { useQuery } from '@tanstack/react-query';
import { ports } from '../ports';

/** Read again on each return to the app, since the user may have changed it in the phone's settings. */
export function useReminderPermission() {
  const { data, refetch } = useQuery({
    queryKey: ['reminderPermission'],
    queryFn: () => ports.reminders.getPermission(),
  });
  return {
    isDenied: data === 'denied',
    ask: () => ports.reminders.requestPermission().finally(() => refetch()),
  };
}
