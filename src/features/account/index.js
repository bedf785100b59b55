export { AppleSignUpScreen } from './screens/AppleSignUpScreen';
export { DeleteAccountScreen } from './screens/DeleteAccountScreen';
export { DeletingScreen } from './screens/DeletingScreen';
export { EditProfileScreen } from './screens/EditProfileScreen';
export { EmailCodeScreen } from './screens/EmailCodeScreen';
export { FirstPullScreen } from './screens/FirstPullScreen';
export { ProfileScreen } from './screens/ProfileScreen';
export { SignInScreen } from './screens/SignInScreen';
