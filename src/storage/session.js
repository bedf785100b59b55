import { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import { createHttpClient } from '../shared/api/httpClient.js';
import { createAiAccess } from './aiAccess.js';
import { createChatLog } from './chatLog.js';
import { openDeviceValues } from './deviceValues.js';
import { createEntitlement } from './entitlement.js';
import { withOwedRequests } from './owedRequests.js';
import { entriesOf } from './records/queries.js';
import { openRecordStore } from './records/recordStore.js';
import { createSyncLoop } from './syncLoop.js';
import { openUserDisk } from './userDisk.js';

// The screen shows a save before the network gets any work.
const SYNC_DELAY_MS = 250;

// A query fails at once when offline, so that its screen can say so, and runs again on reconnection.
const QUERY_DEFAULTS = { networkMode: 'always', retry: false, refetchOnReconnect: true };

/**
 * All that belongs to one signed-in user, under one token. Closing it drops its late answers with it,
 * so nothing can cross into the next account.
 */
export async function openSession({ login, storage, server, now = Date.now, newId, onUnauthorized }) {
  const disk = await openUserDisk(storage, login.userId);
  const [records, values] = await Promise.all([
    openRecordStore({ disk, now, newId }),
    openDeviceValues(disk),
  ]);
  const http = createHttpClient({ ...server, token: login.token, onUnauthorized });
  const request = withOwedRequests(http.request, values);
  const queryClient = new QueryClient({ defaultOptions: { queries: QUERY_DEFAULTS } });
  const sync = createSyncLoop(() => records.exchange((body) => request('POST', '/sync', { body })));
  const chat = createChatLog({ disk, values, request });

  const thenSync = (result) => {
    setTimeout(sync.run, SYNC_DELAY_MS);
    return result;
  };

  return {
    login,
    records,
    values,
    request,
    queryClient,
    sync,
    chat,
    ai: createAiAccess({ values, request, queryClient, sync, chat }),
    entitlement: createEntitlement({ values, request }),
    drafts: createStore(() => ({})),

    /** `{id, data}` for each record of a kind, or for those of a span of days. */
    entries: (kind, from, to) => entriesOf(kind, records.state.getState().chunks[kind], from, to),

    /** Writes on the device, then syncs. Resolves with the undo. */
    async save(edits, options) {
      const undo = await records.write(edits, options).then(thenSync);
      return () => undo().then(thenSync);
    },

    async close() {
      sync.stop();
      http.close();
      queryClient.clear();
      await disk.close();
    },
  };
}
