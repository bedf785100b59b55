import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { ActionButton, AppText, Card, IconLine, Notice, Page, Spacer } from '@/shared/components';
import { openScreen } from '@/shared/navigation';
import { useAccount } from '@/storage';
import { AppleSignInButton } from '../components/AppleSignInButton';
import { Brand } from '../components/Brand';

export function WelcomeScreen() {
  const { t } = useTranslation();
  const reason = useAccount((account) => account.reason);
  return (
    <Page>
      {reason && <Notice text={t(`account.welcome.${reason}`)} />}
      <Spacer />
      <Brand />
      <AppText look="reading" color="quiet" centred>
        {t('account.welcome.tagline')}
      </AppText>
      <Spacer />
      <Card>
        <IconLine icon="check">{t('account.welcome.track')}</IconLine>
        <IconLine icon="sos">{t('account.welcome.help')}</IconLine>
        <IconLine icon="lock">{t('account.welcome.private')}</IconLine>
      </Card>
      <ActionButton
        label={t('account.signUp.title')}
        onPress={() => openScreen('EmailCode', { purpose: 'signUp' })}
      />
      {Platform.OS === 'ios' && <AppleSignInButton />}
      <ActionButton kind="outline" label={t('account.signIn.action')} onPress={() => openScreen('SignIn')} />
    </Page>
  );
}
