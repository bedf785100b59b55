import { useTranslation } from 'react-i18next';
import { openScreen, openTab } from '../../navigation';
import { joinFacts } from '../../utils';
import { ActionButton } from '../controls/ActionButton';

/** A free user is told that it is Pro, and can come straight back from the paywall. */
export function CoachButton({ topic, isPro }) {
  const { t } = useTranslation();
  return (
    <ActionButton
      kind="outline"
      icon="coach"
      label={joinFacts(t('help.talkToCoach'), !isPro && t('terms.pro'))}
      onPress={() => (isPro ? openTab('Coach', { topic }) : openScreen('Paywall'))}
    />
  );
}
