import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BREATHING_MINUTES } from '#rules/breathing.js';
import {
  ActionButton,
  AppText,
  ChoiceGroup,
  Glyph,
  Page,
  Spacer,
  StatusView,
  showFailure,
} from '@/shared/components';
import { goBack } from '@/shared/navigation';
import { useSession } from '@/storage';
import { BreathingCircle } from '../components/BreathingCircle';
import { BreathingExercise } from '../components/BreathingExercise';

// Less than this is a slip of the thumb, not a session.
const SHORTEST_SECONDS = 10;

export function BreathingScreen({ route }) {
  const { t } = useTranslation();
  const session = useSession();
  const [minutes, setMinutes] = useState(route.params?.minutes ?? BREATHING_MINUTES[0]);
  const [stage, setStage] = useState(route.params?.minutes ? 'breathing' : 'choosing');
  const [isRecorded, setRecorded] = useState(false);

  function record(data) {
    setRecorded(false);
    if (data.seconds < SHORTEST_SECONDS) return;
    session?.save([{ kind: 'breathingSession', data }]).then(() => setRecorded(true), showFailure);
  }

  return (
    <Page back sos={false} title={t('sos.breathe')}>
      {stage === 'choosing' && (
        <>
          <Spacer />
          <BreathingCircle phase="exhale">
            <Glyph name="wind" color="held" size={44} />
          </BreathingCircle>
          <AppText color="quiet" centred>
            {t('sos.breathing.intro')}
          </AppText>
          <Spacer />
          <ChoiceGroup
            label={t('sos.breathing.duration')}
            shape="wide"
            options={BREATHING_MINUTES.map((value) => ({
              value,
              label: t('terms.minutesShort', { minutes: value }),
            }))}
            value={minutes}
            onChange={setMinutes}
          />
          <ActionButton label={t('common.start')} onPress={() => setStage('breathing')} />
        </>
      )}
      {stage === 'breathing' && (
        <BreathingExercise
          seconds={minutes * 60}
          onComplete={() => setStage('done')}
          onStop={() => setStage('choosing')}
          onEnd={record}
        />
      )}
      {stage === 'done' && (
        <>
          <Spacer />
          <StatusView
            icon="check"
            title={t('sos.breathing.done')}
            text={isRecorded && t('sos.breathing.recorded')}
          />
          <Spacer />
          <ActionButton label={t('common.finish')} onPress={goBack} />
          <ActionButton
            kind="outline"
            label={t('sos.breathing.again')}
            onPress={() => setStage('choosing')}
          />
        </>
      )}
    </Page>
  );
}
