import { createStore } from 'zustand/vanilla';
import { dayOf } from '#rules/days.js';
import { createQueue } from './queue.js';
import { decodeAll } from './userDisk.js';

const chunkNameOf = ({ at }) => `chat/${dayOf(at)}`;
// Times are UTC texts of one length. A reply can share its question's.
const comesFirst = (a, b) => (a.at === b.at ? a.role === 'user' : a.at < b.at);
const inOrder = (messages) => messages.sort((a, b) => (comesFirst(a, b) ? -1 : 1));

/** The coach chat on this device, one chunk a day, read on first use. */
export function createChatLog({ disk, values, request }) {
  const state = createStore(() => ({ messages: null }));
  const inTurn = createQueue();
  let erasures = 0;

  const withMessages = (task) =>
    inTurn(async () => {
      if (!state.getState().messages) {
        const chunks = await decodeAll(
          disk,
          await disk.list('chat'),
          (text) => [...JSON.parse(text)],
          () => values.set('chatPulledUntil', null),
        );
        state.setState({ messages: inOrder(chunks.flat()) });
      }
      return task(state.getState().messages);
    });

  // The screen gets a reply even if the disk is full: the server has it too.
  async function keep(messages, changed) {
    if (changed.length === 0) return;
    state.setState({ messages });
    const chunks = new Map(changed.map((message) => [chunkNameOf(message), []]));
    for (const message of messages) chunks.get(chunkNameOf(message))?.push(message);
    await disk.write([...chunks].map(([name, chunk]) => [name, JSON.stringify(chunk)]));
  }

  const add = (incoming) =>
    withMessages((messages) => {
      const known = new Set(messages.map(({ id }) => id));
      const added = incoming.filter(({ id }) => !known.has(id));
      return keep(inOrder([...messages, ...added]), added);
    });

  return {
    state,
    add,
    load: () => withMessages((messages) => messages),

    annotate: (id, notes) =>
      withMessages((messages) => {
        const next = messages.map((message) => (message.id === id ? { ...message, ...notes } : message));
        return keep(
          next,
          next.filter((message) => message.id === id),
        );
      }),

    /** Only ever adds: after a withdrawal, the device holds the one copy. */
    async pull() {
      const erasuresAtStart = erasures;
      let page;
      do {
        page = await request('GET', '/coach/messages', { params: { after: values.get('chatPulledUntil') } });
        if (page.messages.length === 0 || erasures !== erasuresAtStart) return;
        await add(page.messages);
        await values.set('chatPulledUntil', page.messages.at(-1).at);
      } while (page.more);
    },

    erase() {
      erasures += 1;
      return withMessages(async (messages) => {
        await values.set('chatErasureOwed', true);
        if (messages.length > 0) await disk.remove([...new Set(messages.map(chunkNameOf))]);
        state.setState({ messages: [] });
        await values.set('chatOnlyHere', false);
        await values.set('crisisSeenAt', null);
      });
    },
  };
}
