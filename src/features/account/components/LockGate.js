import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View } from 'react-native';
import { ActionButton, Covered, HelpLines, Page, Spacer, answerQuestion } from '@/shared/components';
import { useAndroidBack } from '@/shared/hooks';
import { arrange } from '@/shared/theme';
import { useCountry } from '@/storage';
import { useAppLock } from '../hooks/useAppLock';
import { Brand } from './Brand';

function LockActions({ onUnlock }) {
  const { t } = useTranslation();
  const country = useCountry();
  // Folded, since their names would tell an onlooker what the app is for.
  const [showsHelp, setShowsHelp] = useState(false);
  return (
    <>
      <ActionButton icon="lock" label={t('account.lock.unlock')} onPress={onUnlock} />
      {showsHelp ? (
        <HelpLines country={country} />
      ) : (
        <ActionButton
          kind="outline"
          icon="phone"
          label={t('account.lock.help')}
          onPress={() => setShowsHelp(true)}
        />
      )}
    </>
  );
}

/** The app stays mounted under the cover, so a timer or a draft is still there afterwards. */
export function LockGate({ children }) {
  const { isCovered, isLocked, unlock } = useAppLock();
  useAndroidBack(isCovered, () => BackHandler.exitApp());

  // A dialog has a window of its own, which nothing can cover.
  useEffect(() => {
    if (isCovered) answerQuestion();
  }, [isCovered]);

  return (
    <>
      <Covered isCovered={isCovered}>{children}</Covered>
      {isCovered && (
        <View style={styles.cover}>
          <Page sos={false}>
            <Spacer />
            <Brand />
            <Spacer />
            {isLocked && <LockActions onUnlock={unlock} />}
          </Page>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ cover: arrange.cover });
