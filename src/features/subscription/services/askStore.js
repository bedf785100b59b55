import { Failure } from '@/shared/api';
import { ports } from '@/shared/ports';

/** Calls Billing, and turns whatever its adapter throws into a failure that a screen can name. */
export async function askStore(call, code = 'store_unavailable') {
  if (!ports.billing) throw new Failure('store_unavailable');
  return call(ports.billing).catch((cause) => {
    throw new Failure(code, { cause });
  });
}
