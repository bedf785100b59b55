import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { server } from '../api';
import { showToast } from '../components/overlays/toasts';
import { i18n } from '../copy';

// Never gated on canOpenURL, which is false for tel: on Android 11 and later.
export const openLink = (url) => openURL(url).catch(() => showToast({ text: i18n.t('errors.link') }));

export const dial = (number) =>
  openURL(`tel:${number.replace(/\D/g, '')}`).catch(() =>
    showToast({ text: i18n.t('help.dialYourself', { number }) }),
  );

export const openLegalPage = (page) => openLink(`${server.baseURL}/legal/${page}?lang=${i18n.language}`);

export const openStoreSubscriptions = () =>
  openLink(
    Platform.select({
      ios: 'https://apps.apple.com/account/subscriptions',
      default: 'https://play.google.com/store/account/subscriptions',
    }),
  );
