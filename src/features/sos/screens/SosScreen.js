import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  AppText,
  Card,
  CoachButton,
  Deferred,
  DeviceHelpLines,
  Disclaimer,
  HelpLines,
  Page,
  RoundButton,
} from '@/shared/components';
import { goBack, openScreen } from '@/shared/navigation';
import { useIsPro, useProfile } from '@/storage';
import { WaitTimer } from '../components/WaitTimer';
import { useOfferToLogUrge } from '../hooks/useOfferToLogUrge';

/** Needs no account, no network and no readable store. */
export function SosScreen() {
  const { t } = useTranslation();
  const profile = useProfile();
  const isPro = useIsPro();
  const [round, setRound] = useState(0);
  useOfferToLogUrge(Boolean(profile));
  const coach = profile && <CoachButton topic="urge" isPro={isPro} />;

  return (
    <Page
      small
      sos={false}
      title={t('sos.title')}
      actions={<RoundButton icon="close" label={t('common.close')} onPress={goBack} />}
    >
      <WaitTimer key={round} onAgain={() => setRound(round + 1)} />
      <Deferred>
        {profile?.reasons.length > 0 && (
          <Card label={t('terms.reasons')}>
            {profile.reasons.map((reason, index) => (
              <AppText key={index} look="strong">
                {reason}
              </AppText>
            ))}
          </Card>
        )}
        <ActionButton icon="wind" label={t('sos.breathe')} onPress={() => openScreen('Breathing')} />
        {isPro && coach}
        {profile ? <HelpLines country={profile.country} /> : <DeviceHelpLines />}
        {!isPro && coach}
        <Disclaimer />
      </Deferred>
    </Page>
  );
}
