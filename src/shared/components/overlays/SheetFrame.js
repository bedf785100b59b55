import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';
import { useAnnouncement } from '../../hooks';
import { arrange, space } from '../../theme';
import { RoundButton } from '../controls/RoundButton';
import { SaveButtons } from '../controls/SaveButtons';
import { AppText } from '../layout/AppText';
import { SheetFields } from './SheetFields';
import { closeSheet, useSheet } from './sheets';

const isSheetOpen = () => useSheet.getState().isOpen;

/** What every sheet has: a title, a way out, fields that scroll, then a `notice` and buttons that stay in reach. */
export function SheetFrame(props) {
  // A save changes what the form shows, but the sheet should slide away as the user left it.
  const [propsAtSave, setPropsAtSave] = useState(null);
  const { label, title, notice, errors, onSave, onDelete, children } = propsAtSave ?? props;
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  useAnnouncement(title);

  async function submit(action) {
    if (!isSheetOpen()) return;
    setPropsAtSave(props);
    await action().finally(() => isSheetOpen() && setPropsAtSave(null));
  }
  const save = useLatestCallback(() => submit(onSave));
  const remove = useLatestCallback(() => submit(onDelete));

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
      <SheetFields>{children}</SheetFields>
      <View style={[styles.footer, { paddingBottom: bottom + space.lg }]}>
        {notice}
        <SaveButtons errors={errors} onSave={save} onDelete={onDelete && remove} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  header: { ...arrange.column, ...arrange.row, paddingBottom: space.md },
  titles: { flex: 1 },
  footer: { ...arrange.column, gap: space.sm, paddingTop: space.sm },
});
