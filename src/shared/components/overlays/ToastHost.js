import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks';
import { KeyboardStickyView } from '../../platform/keyboard';
import { arrange, panel, size, space, tone } from '../../theme';
import { ActionButton } from '../controls/ActionButton';
import { Touch } from '../controls/Touch';
import { AppText } from '../layout/AppText';
import { hideToast, useToast } from './toasts';

const SHOWN_MS = 7000;

export function ToastHost() {
  const { t } = useTranslation();
  const { toast, lift } = useToast();
  const { bottom } = useSafeAreaInsets();
  useAnnouncement(toast?.text);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(hideToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;

  function act() {
    hideToast();
    toast.action.onPress();
  }

  return (
    <KeyboardStickyView style={[styles.anchor, { bottom: bottom + size.tabBar + space.sm + lift }]}>
      <View role="status" style={styles.toast}>
        <Touch accessibilityHint={t('common.dismiss')} style={styles.text} onPress={hideToast}>
          <AppText look="choice">{toast.text}</AppText>
        </Touch>
        {toast.action && <ActionButton kind="link" label={toast.action.label} onPress={act} />}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  anchor: { ...arrange.column, position: 'absolute', pointerEvents: 'box-none' },
  toast: {
    ...panel.inset,
    ...arrange.row,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderWidth: 1,
    borderColor: tone.outline,
  },
  text: { flex: 1, paddingVertical: space.lg },
});
