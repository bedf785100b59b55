import { useTranslation } from 'react-i18next';
import { Page } from '@/shared/components';
import { goBack } from '@/shared/navigation';
import { ConsentForm } from '../components/ConsentForm';

export function ConsentScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Page back title={t('coach.consent.page')}>
      <ConsentForm onAccept={() => navigation.isFocused() && goBack()} onDecline={goBack} />
    </Page>
  );
}
