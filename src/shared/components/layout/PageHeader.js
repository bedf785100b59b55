import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack, openScreen } from '../../navigation';
import { TIGHT_TEXT_SCALE, arrange, corner, size, space, tone } from '../../theme';
import { RoundButton } from '../controls/RoundButton';
import { Touch } from '../controls/Touch';
import { AppText } from './AppText';

/** `back` is true, or a function that replaces going back. SOS is on every page unless `sos` is false. */
export function PageHeader({ title, back, small = Boolean(back), sos = true, actions }) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top + space.lg }]}>
      {back && <RoundButton icon="back" label={t('common.back')} onPress={back === true ? goBack : back} />}
      <View style={styles.title}>
        {title && (
          <AppText role="heading" look={small ? 'heading' : 'title'} maxFontSizeMultiplier={1.1}>
            {title}
          </AppText>
        )}
      </View>
      {actions}
      {sos && (
        <Touch style={styles.sos} onPress={() => openScreen('Sos')}>
          <AppText look="button" color="ground" maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
            {t('common.sos')}
          </AppText>
        </Touch>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { ...arrange.column, ...arrange.row, gap: space.md, paddingBottom: space.md },
  title: { flex: 1, minHeight: size.target, justifyContent: 'center' },
  sos: {
    ...arrange.centred,
    minHeight: size.target,
    paddingHorizontal: space.lg,
    borderRadius: corner.round,
    backgroundColor: tone.sos,
  },
});
