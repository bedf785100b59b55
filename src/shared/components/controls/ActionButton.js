import { StyleSheet, View } from 'react-native';
import { arrange, corner, size, space, tone } from '../../theme';
import { Spinner } from '../feedback/Spinner';
import { AppText } from '../layout/AppText';
import { Glyph } from '../layout/Glyph';
import { Touch } from './Touch';

const INKS = { primary: 'ground', urgent: 'ground', outline: 'text', destructive: 'sos', link: 'info' };

export function ActionButton({ label, kind = 'primary', icon, compact, busy, style, ...props }) {
  const ink = INKS[kind];
  const isSmall = compact || kind === 'link';
  return (
    <Touch aria-busy={busy} style={[styles.button, styles[kind], isSmall && styles.small, style]} {...props}>
      {busy ? <Spinner size={size.icon} color={tone[ink]} /> : icon && <Glyph name={icon} color={ink} />}
      <AppText look={isSmall ? 'choice' : 'button'} color={ink} centred style={styles.label}>
        {label}
      </AppText>
    </Touch>
  );
}

/** Compact buttons side by side, or stacked where they don't fit. Falsy items are skipped. */
export function ButtonRow({ buttons }) {
  return (
    <View style={styles.row}>
      {buttons.filter(Boolean).map((button) => (
        <ActionButton key={button.label} compact kind="outline" style={styles.inRow} {...button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    ...arrange.row,
    justifyContent: 'center',
    minHeight: size.button,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: corner.control + 2,
  },
  small: { minHeight: size.target, paddingHorizontal: space.md, borderRadius: corner.control },
  primary: { backgroundColor: tone.held },
  urgent: { backgroundColor: tone.sos },
  outline: { borderWidth: 1, borderColor: tone.edge },
  destructive: { borderWidth: 1, borderColor: tone.edge },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  inRow: { flexGrow: 1, minWidth: '36%', maxWidth: '100%' },
});
