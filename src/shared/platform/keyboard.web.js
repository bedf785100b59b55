// A browser keeps fields clear of the keyboard by itself, and BottomSheetTextInput throws there on blur.
export { Fragment as KeyboardProvider } from 'react';
export {
  ScrollView as KeyboardAwareScrollView,
  TextInput as BottomSheetTextInput,
  View as KeyboardAvoidingView,
  View as KeyboardStickyView,
} from 'react-native';

export function revealFocusedField() {}
