import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { arrange, space } from '../../theme';
import { AppText } from '../layout/AppText';
import { Glyph } from '../layout/Glyph';

export function AiLabel() {
  const { t } = useTranslation();
  return (
    <View style={styles.label}>
      <Glyph name="ai" color="quiet" size={14} />
      <AppText look="caption" style={styles.text}>
        {t('common.aiLabel')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { ...arrange.row, gap: space.xs + 2 },
  text: { flexShrink: 1 },
});
