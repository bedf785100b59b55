import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Glyph, ProgressRing } from '@/shared/components';
import { space } from '@/shared/theme';

export function Brand() {
  const { t } = useTranslation();
  return (
    <View style={styles.brand}>
      <ProgressRing progress={0.85} size={104} color="held">
        <Glyph name="urge" size={44} />
      </ProgressRing>
      <AppText role="heading" look="title">
        {t('common.appName')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ brand: { alignItems: 'center', gap: space.lg } });
