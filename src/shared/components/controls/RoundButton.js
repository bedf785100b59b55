import { StyleSheet } from 'react-native';
import { arrange, corner, size, tone } from '../../theme';
import { Glyph } from '../layout/Glyph';
import { Touch } from './Touch';

const INKS = { raised: 'text', primary: 'ground', bare: 'quiet' };

export function RoundButton({ icon, label, kind = 'raised', ...props }) {
  return (
    <Touch aria-label={label} style={[styles.button, styles[kind]]} {...props}>
      <Glyph name={icon} color={INKS[kind]} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: { ...arrange.centred, width: size.target, height: size.target, borderRadius: corner.round },
  raised: { backgroundColor: tone.raised },
  primary: { backgroundColor: tone.held },
});
