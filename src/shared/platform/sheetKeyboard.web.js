// BottomSheetTextInput throws on blur in a browser, which follows the keyboard by itself.
export { TextInput as BottomSheetTextInput } from 'react-native';

export function revealFocusedField() {}
