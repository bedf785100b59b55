export { BottomSheetTextInput } from '@gorhom/bottom-sheet';
export {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
} from 'react-native-keyboard-controller';
