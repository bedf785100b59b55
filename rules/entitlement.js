/** How long Pro outlasts `expiresAt` while the store or the server can't be asked. */
export const UNCONFIRMED_PRO_MS = 72 * 3_600_000;

export const hasPro = (entitlement, now) =>
  Boolean(entitlement?.pro) && now < Date.parse(entitlement.expiresAt) + UNCONFIRMED_PRO_MS;
