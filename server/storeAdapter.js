import { pathToFileURL } from 'node:url';

/** The Store that STORE_ADAPTER names: the module's default export, or else its named ones. */
export async function importStoreAdapter(file) {
  if (!file) return undefined;
  const adapter = await import(pathToFileURL(file)).catch((cause) => {
    throw new Error(`STORE_ADAPTER: ${cause.message}`, { cause });
  });
  return adapter.default ?? adapter;
}
