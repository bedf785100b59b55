import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { clockTimeOf } from '#rules/days.js';
import { TREND_WEEKS, weekChange, weekTrend } from '#rules/weekReport.js';
import { AppText, Deferred, Card } from '@/shared/components';
import { useNow } from '@/shared/hooks';
import { showDay } from '@/shared/utils';
import { useHistory } from '@/storage';
import { changeFigures } from '../utils/describeWeek';
import { CountChart } from './CountChart';
import { FactList } from './FactList';

const WEEKS_PER_TICK = 4;

function ChangeCard({ history, weekStart }) {
  const { t } = useTranslation();
  const change = weekChange(history, weekStart, clockTimeOf(useNow()));
  return (
    <Card title={t('report.change.title')}>
      {change && <FactList facts={changeFigures(change, history.profile.currency)} />}
      {change?.isUnderWay !== false && (
        <AppText look="caption">{t(change ? 'report.change.likeForLike' : 'report.change.none')}</AppText>
      )}
    </Card>
  );
}

function TrendCharts({ history, weekStart }) {
  const { t } = useTranslation();
  const weeks = useMemo(() => weekTrend(history, weekStart), [history, weekStart]);
  if (weeks.length < 2) return null;

  const names = weeks.map((week) => showDay(week.weekStart, 'short'));
  const chart = (title, countOf, look) => (
    <Card title={title} aside={t('report.trend.weeks', { weeks: weeks.length })}>
      <CountChart
        title={title}
        bars={weeks.map((week, index) => ({
          name: names[index],
          tick: index % WEEKS_PER_TICK === 1 ? names[index] : ' ',
          count: countOf(week),
        }))}
        {...look}
      />
    </Card>
  );
  return (
    <>
      {chart(t('report.trend.held'), ({ days }) => days.held, { color: 'held', max: 7 })}
      {chart(t('report.trend.urges'), ({ urges }) => urges.count, { color: 'info' })}
    </>
  );
}

export function TrendCards({ weekStart }) {
  const history = useHistory(weekStart, TREND_WEEKS);
  return (
    <Deferred>
      <ChangeCard history={history} weekStart={weekStart} />
      <TrendCharts history={history} weekStart={weekStart} />
    </Deferred>
  );
}
