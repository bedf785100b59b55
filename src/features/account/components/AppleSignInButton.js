import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import { StyleSheet } from 'react-native';
import { FailureNotice } from '@/shared/components';
import { useTask } from '@/shared/hooks';
import { openScreen } from '@/shared/navigation';
import { corner, size } from '@/shared/theme';
import { askApple, signInWithApple } from '../services/appleSignIn';
import { lacksAgreement } from './AgreementBoxes';

async function continueWithApple() {
  const credential = await askApple();
  await signInWithApple(credential).catch((failure) => {
    if (!lacksAgreement(failure)) throw failure;
    openScreen('AppleSignUp', { credential });
  });
}

export function AppleSignInButton() {
  const task = useTask(continueWithApple);
  return (
    <>
      <AppleAuthenticationButton
        buttonType={AppleAuthenticationButtonType.CONTINUE}
        buttonStyle={AppleAuthenticationButtonStyle.WHITE}
        cornerRadius={corner.control}
        style={styles.button}
        onPress={task.run}
      />
      <FailureNotice failure={task.failure} />
    </>
  );
}

const styles = StyleSheet.create({ button: { height: size.button } });
