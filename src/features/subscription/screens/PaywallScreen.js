import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '@/shared/navigation';
import { useIsPro } from '@/storage';
import { Paywall } from '../components/Paywall';

export function PaywallScreen() {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isPro && isFocused) goBack();
  }, [isPro, isFocused]);
  return <Paywall back title={t('subscription.title')} />;
}
