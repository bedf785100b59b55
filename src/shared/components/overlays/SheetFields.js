import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { createContext, memo, useContext, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomSheetTextInput, revealFocusedField } from '../../platform/sheetKeyboard';
import { arrange, space } from '../../theme';
import { InputContext } from '../controls/TextField';

const SHEET_INPUT = { Input: BottomSheetTextInput };

// The fields go round the scroll view, which would set its gestures up again at each keystroke.
const FieldsContext = createContext(null);
const Fields = () => useContext(FieldsContext);

const Scroller = memo(function Scroller() {
  const scrollView = useRef(null);
  const content = useRef(null);
  return (
    <BottomSheetScrollView
      ref={scrollView}
      onLayout={() => revealFocusedField(scrollView.current, content.current)}
      keyboardShouldPersistTaps="handled"
    >
      <View ref={content} collapsable={false} style={styles.content}>
        <InputContext value={SHEET_INPUT}>
          <Fields />
        </InputContext>
      </View>
    </BottomSheetScrollView>
  );
});

export const SheetFields = ({ children }) => (
  <FieldsContext value={children}>
    <Scroller />
  </FieldsContext>
);

const styles = StyleSheet.create({ content: { ...arrange.column, gap: space.md } });
