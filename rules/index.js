export { parseAmount } from './amounts.js';
export { centsNotWagered } from './money.js';
export { givesBettingAdvice } from './safety/bettingAdvice.js';
export { mentionsSelfHarm } from './safety/selfHarm.js';
export { daysHeld } from './streak.js';
