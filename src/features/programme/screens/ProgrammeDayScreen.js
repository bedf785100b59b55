import { useTranslation } from 'react-i18next';
import { AppText, Card, IconLine, Page, SaveButtons, offerUndo } from '@/shared/components';
import { useClock } from '@/shared/hooks';
import { goBack } from '@/shared/navigation';
import { useSession } from '@/storage';
import { useProgramme } from '../hooks/useProgramme';

export function ProgrammeDayScreen({ route }) {
  const { t } = useTranslation();
  const session = useSession();
  const days = useProgramme();
  const { day, title, body, exercise, state } = days[route.params.day - 1];

  async function markDone() {
    const undo = await session.save([
      { kind: 'programmeProgress', data: { day, completedAt: useClock.getState().now } },
    ]);
    offerUndo(t(day < days.length ? 'programme.seeYouTomorrow' : 'programme.finished'), undo);
    goBack();
  }

  return (
    <Page back title={t('programme.day', { day })}>
      <AppText role="heading" aria-level={2} look="headline">
        {title}
      </AppText>
      {body.split('\n\n').map((paragraph) => (
        <AppText key={paragraph} look="reading">
          {paragraph}
        </AppText>
      ))}
      <Card accent="held" label={t('programme.exercise')}>
        <AppText look="reading">{exercise}</AppText>
      </Card>
      {state === 'open' && <SaveButtons label={t('programme.markDone')} onSave={markDone} />}
      {state === 'done' && <IconLine icon="check">{t('programme.state.done')}</IconLine>}
    </Page>
  );
}
