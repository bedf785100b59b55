import { useTranslation } from 'react-i18next';
import { clockTimeOf, localMoment } from '#rules/days.js';
import { LinkRow } from '@/shared/components';
import { joinFacts } from '@/shared/utils';

export function FixtureRow({ fixture, ...row }) {
  const { t } = useTranslation();
  const { competition, home, away, kickoff, kickoffConfirmed, status, homeScore, awayScore } = fixture;
  const hasScore = homeScore !== null && awayScore !== null;
  const time = kickoffConfirmed
    ? clockTimeOf(localMoment(kickoff))
    : status === 'scheduled' && t('matches.unconfirmed');
  return (
    <LinkRow
      label={joinFacts(time, competition, status !== 'scheduled' && t(`matches.status.${status}`))}
      title={`${home} ${hasScore ? `${homeScore}\u00a0–\u00a0${awayScore}` : '–'} ${away}`}
      {...row}
    />
  );
}
