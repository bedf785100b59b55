import { SecurityLevel, authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import { showFailure } from '@/shared/components';
import { i18n } from '@/shared/copy';

export const canLock = async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;

/** Only its owner can remove a phone's code, and doing so must not shut them out of the app. */
export async function proveOwner() {
  if (!(await canLock())) return true;
  const { success } = await authenticateAsync({ promptMessage: i18n.t('account.lock.unlock') });
  return success;
}

/** Returns the function that undoes it. Android hides its preview only by refusing all captures. */
export function hideFromAppSwitcher() {
  const isIos = Platform.OS === 'ios';
  (isIos ? enableAppSwitcherProtectionAsync(1) : preventScreenCaptureAsync()).catch(showFailure);
  return () => (isIos ? disableAppSwitcherProtectionAsync() : allowScreenCaptureAsync()).catch(showFailure);
}
