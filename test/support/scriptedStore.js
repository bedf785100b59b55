/** What each receipt is answered with. A test fills it; STORE_ADAPTER loads this file. */
export const answers = new Map();

export const verify = async (receipt) => (answers.has(receipt) ? answers.get(receipt)() : null);
