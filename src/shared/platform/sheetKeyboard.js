import { TextInput } from 'react-native';

export { BottomSheetTextInput } from '@gorhom/bottom-sheet';

const LABEL_HEIGHT = 32;

/** A sheet shrinks for the keyboard, but leaves the field where it was. */
export function revealFocusedField(scrollView, content) {
  TextInput.State.currentlyFocusedInput()?.measureLayout(content, (_x, y) =>
    scrollView.scrollTo({ y: y - LABEL_HEIGHT }),
  );
}
