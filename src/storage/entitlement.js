import { createQueue } from './queue.js';

/** The server's word on Pro, kept on the device for offline use. */
export function createEntitlement({ values, request }) {
  const inTurn = createQueue();

  async function postReceipt(receipt) {
    const forget = () => values.get('receiptOwed') === receipt && values.set('receiptOwed', null);
    try {
      const entitlement = await request('POST', '/entitlement', { body: { receipt } });
      await forget();
      return entitlement;
    } catch (failure) {
      if (failure.status === 400) await forget();
      throw failure;
    }
  }

  const refresh = () =>
    inTurn(async () => {
      const receipt = values.get('receiptOwed');
      const entitlement = await (receipt ? postReceipt(receipt) : request('GET', '/entitlement'));
      await values.set('entitlement', entitlement);
      return entitlement;
    });

  return {
    query: { queryKey: ['entitlement'], queryFn: refresh },
    /** The receipt is kept until the server has seen it, so a purchase survives a lost connection. */
    async redeem(receipt) {
      await values.set('receiptOwed', receipt);
      return refresh();
    },
  };
}
