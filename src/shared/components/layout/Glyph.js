import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { size as sizes, tone } from '../../theme';
import { GLYPHS } from './glyphs';

/** Always decoration: the text or label beside it carries the meaning. */
export const Glyph = memo(function Glyph({ name, color = 'text', size = sizes.icon }) {
  const Icon = GLYPHS[name]().default;
  return <Icon aria-hidden color={tone[color]} size={size} style={styles.glyph} />;
});

const styles = StyleSheet.create({ glyph: { position: 'relative', flexShrink: 0 } });
