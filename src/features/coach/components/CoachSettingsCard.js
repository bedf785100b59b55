import { useTranslation } from 'react-i18next';
import { ButtonRow, Card, SwitchRow, showFailure, showToast } from '@/shared/components';
import { openScreen } from '@/shared/navigation';
import { useAiConsent, useCoachStatus, useDeviceValue, useSession } from '@/storage';
import { useEraseChat } from '../hooks/useEraseChat';

export function CoachSettingsCard() {
  const { t } = useTranslation();
  const { ai } = useSession();
  const hasConsent = useAiConsent();
  const isWithdrawalOwed = useDeviceValue('withdrawalOwed');
  // Learns of a choice made on another device.
  useCoachStatus();

  const withdraw = () =>
    ai.withdraw().then(() => showToast({ text: t('coach.sharing.withdrawn') }), showFailure);
  return (
    <Card>
      <SwitchRow
        label={t('coach.sharing.title')}
        detail={t(`coach.sharing.${hasConsent ? 'on' : isWithdrawalOwed ? 'owed' : 'off'}`)}
        isOn={hasConsent}
        onChange={(isOn) => (isOn ? openScreen('Consent') : withdraw())}
      />
      <ButtonRow buttons={[useEraseChat()]} />
    </Card>
  );
}
