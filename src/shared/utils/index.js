export { readAmountField } from './amountInput';
export {
  CURRENCY_REGIONS,
  amountToText,
  capitalise,
  currencySign,
  joinFacts,
  showDay,
  showDuration,
  showGoal,
  showMoney,
  showNumber,
  showPercent,
  showTakeaway,
  showWeek,
  showWeekday,
  weekdayInitial,
} from './format';
export { hapticDone, hapticTap } from './haptics';
export { dial, openLegalPage, openLink, openStoreSubscriptions } from './openLink';
export { textError } from './textInput';
export { afterPaint, keepTicking } from './timing';
