import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardAwareScrollView } from '../../platform/keyboard';
import { arrange, size, space, tone } from '../../theme';
import { PageHeader } from './PageHeader';

// Room for the button that follows a field.
const ABOVE_KEYBOARD = { bottomOffset: size.button + space.xxl };
// In a browser, the arrow keys only scroll what has the focus.
const KEYBOARD_SCROLLABLE = Platform.select({ web: { tabIndex: 0 } });

/** A header over a scrolling column. With `form`, the focused field stays clear of the keyboard. */
export function Page({ form, onScroll, underHeader, children, ...header }) {
  const { bottom } = useSafeAreaInsets();
  const Scroller = form ? KeyboardAwareScrollView : ScrollView;
  return (
    <View style={styles.page}>
      <PageHeader {...header} />
      {underHeader}
      <Scroller
        {...KEYBOARD_SCROLLABLE}
        {...(form && ABOVE_KEYBOARD)}
        keyboardShouldPersistTaps="handled"
        onScroll={onScroll}
        scrollEventThrottle={16}
        contentContainerStyle={[styles.content, { paddingBottom: bottom + space.xl }]}
      >
        {children}
      </Scroller>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: tone.ground },
  content: { ...arrange.column, flexGrow: 1, gap: space.md },
});
