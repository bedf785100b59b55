import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useSession } from '@/storage';

/** The chat, oldest first, or null until it is read. What was said on another device joins it. */
export function useMessages() {
  const { chat } = useSession();
  useQuery({
    queryKey: ['chat'],
    queryFn: () =>
      chat
        .load()
        .then(chat.pull)
        .then(() => null),
  });
  return useStore(chat.state, ({ messages }) => messages);
}
