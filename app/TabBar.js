import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText, Glyph, Touch } from '@/shared/components';
import { arrange, size, space, tone } from '@/shared/theme';

// VoiceOver has no trait for a tab.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
const ICONS = { Home: 'home', Coach: 'coach', Matches: 'calendar', Report: 'chart', Articles: 'book' };

const Tab = memo(function Tab({ route: { name, params }, isSelected, navigation }) {
  const { t } = useTranslation();
  return (
    <Touch
      role={TAB_ROLE}
      aria-selected={isSelected}
      style={styles.tab}
      onPress={() => navigation.navigate(name, params)}
    >
      <Glyph name={ICONS[name]} color={isSelected ? 'held' : 'quiet'} size={22} />
      <AppText
        look="label"
        color={isSelected ? 'text' : 'quiet'}
        maxFontSizeMultiplier={1}
        style={styles.label}
      >
        {t(`terms.tabs.${name}`)}
      </AppText>
    </Touch>
  );
});

export const TabBar = ({ state, navigation, insets }) => (
  <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
    {state.routes.map((route, index) => (
      <Tab key={route.name} route={route} isSelected={index === state.index} navigation={navigation} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    backgroundColor: tone.card,
    borderTopWidth: 1,
    borderColor: tone.border,
  },
  tab: { ...arrange.centred, flex: 1, maxWidth: size.column / 5, height: size.tabBar, gap: space.xs },
  label: { fontSize: 10, letterSpacing: 0.6 },
});
