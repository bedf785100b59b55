import { i18n } from '@/shared/copy';
import { joinFacts, showDuration, showMoney, showNumber, showPercent } from '@/shared/utils';

// A week's figures as `{label, value}`, worded once for the screen and the printed page.

const NO_FIGURE = '–';
const { t } = i18n;
const outOf = (figure, scale) => (figure === null ? NO_FIGURE : `${showNumber(figure)}\u00a0/\u00a0${scale}`);

export const headlineFigures = ({ days, countedDays, urges, cents }, currency) => [
  {
    label: t('report.daysHeld'),
    value: countedDays > 0 ? outOf(days.held, countedDays) : NO_FIGURE,
    color: 'held',
  },
  {
    label: t('report.resisted'),
    value: urges.resistedRate === null ? NO_FIGURE : showPercent(urges.resistedRate),
  },
  { label: t('terms.notWagered'), value: showMoney(cents, currency) },
];

export const detailFigures = ({ urges, averageMood, breathing, centsBet }, currency) => [
  { label: t('report.urgesLogged'), value: String(urges.count) },
  { label: t('report.intensity'), value: outOf(urges.averageIntensity, 10) },
  { label: t('report.mood'), value: outOf(averageMood, 5) },
  {
    label: t('terms.breathing'),
    value:
      breathing.count > 0
        ? joinFacts(t('report.times', { count: breathing.count }), showDuration(breathing.seconds))
        : NO_FIGURE,
  },
  ...(centsBet > 0 ? [{ label: t('report.amountBet'), value: showMoney(centsBet, currency) }] : []),
];

export const describeDays = ({ days }) =>
  joinFacts(
    ...['held', 'withinLimit', 'lapse', 'unlogged'].map(
      (status) => days[status] > 0 && t(`report.days.${status}`, { count: days[status] }),
    ),
  );

export function changeFigures({ held, urges, cents }, currency) {
  const signed = (change, show) =>
    change === 0 ? t('report.change.same') : `${change > 0 ? '+' : '−'}${show(Math.abs(change))}`;
  return [
    { label: t('report.daysHeld'), value: signed(held, String) },
    { label: t('report.urgesLogged'), value: signed(urges, String) },
    { label: t('terms.moneyNotWagered'), value: signed(cents, (amount) => showMoney(amount, currency)) },
  ];
}
