import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { askToConfirm, openSheet, showToast } from '@/shared/components';

export function useOfferToLogUrge(canLog) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  useEffect(() => {
    if (!canLog) return undefined;
    const offer = { title: t('sos.offer.title'), label: t('sos.offer.accept') };
    const logUrge = () => openSheet('Urge');
    return navigation.addListener('beforeRemove', async ({ data }) => {
      // On the way to the coach, a dialog would be in the way.
      if (data.action.type === 'NAVIGATE')
        showToast({ text: offer.title, action: { label: offer.label, onPress: logUrge } });
      else if (
        await askToConfirm({
          ...offer,
          kind: 'primary',
          text: t('sos.offer.text'),
          dismissLabel: t('common.notNow'),
        })
      )
        logUrge();
    });
  }, [canLog, navigation, t]);
}
