/**
 * What the entry file plugs into the app.
 *
 * Billing, or null where no store is plugged in:
 * - `getOffers()` resolves with `[{productId, period: 'month' | 'year', price, currency, trialDays}]`.
 * - `purchase(productId)` resolves with a receipt, or with null if the user cancels; it rejects on failure.
 * - `restore()` resolves with the receipt of the phone's store account, or null.
 * - `onStoreEvent(callback)` calls back with `{state, receipt}`, and returns a function that stops it.
 *
 * Reminders:
 * - `requestPermission()` and `getPermission()`, which never prompts, resolve with 'granted' or 'denied'.
 * - `schedule(id, date, text)` replaces any reminder of that id, and resolves with the id.
 * - `cancel(id)`; `listIds()` resolves with the ids still to come.
 */
export const ports = { billing: null, reminders: null };

export const plugPorts = (adapters) => Object.assign(ports, adapters);
