import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks';
import { BottomSheetTextInput, revealFocusedField } from '../../platform/keyboard';
import { arrange, space } from '../../theme';
import { RoundButton } from '../controls/RoundButton';
import { InputContext } from '../controls/TextField';
import { AppText } from '../layout/AppText';
import { closeSheet } from './sheets';

const SHEET_INPUT = { Input: BottomSheetTextInput };

/** What every sheet has: a title, a way out, fields that scroll, and a `footer` that stays in reach. */
export function SheetFrame({ label, title, footer, children }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const scrollView = useRef(null);
  const fields = useRef(null);
  useAnnouncement(title);
  return (
    <View role="dialog" aria-label={title} style={styles.frame} onAccessibilityEscape={closeSheet}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText look="label">{label}</AppText>
          <AppText role="heading" look="heading">
            {title}
          </AppText>
        </View>
        <RoundButton icon="close" label={t('common.close')} onPress={closeSheet} />
      </View>
      <BottomSheetScrollView
        ref={scrollView}
        onLayout={() => revealFocusedField(scrollView.current, fields.current)}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={fields} collapsable={false} style={styles.fields}>
          <InputContext value={SHEET_INPUT}>{children}</InputContext>
        </View>
      </BottomSheetScrollView>
      <View style={[styles.footer, { paddingBottom: bottom + space.lg }]}>{footer}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  header: { ...arrange.column, ...arrange.row, paddingBottom: space.md },
  titles: { flex: 1 },
  fields: { ...arrange.column, gap: space.md },
  footer: { ...arrange.column, gap: space.sm, paddingTop: space.sm },
});
