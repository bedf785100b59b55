import { Platform } from 'react-native';
import { corner, size, space, tone, typeface } from './tokens';

const face = (fontSize, lineHeight, fontWeight, extras) => ({
  fontFamily: typeface,
  color: tone.text,
  fontSize,
  lineHeight,
  fontWeight,
  ...extras,
});
const tabular = { fontVariant: ['tabular-nums'] };

export const typeScale = {
  display: face(48, 54, '800', { ...tabular, letterSpacing: -1 }),
  title: face(34, 40, '800', { letterSpacing: -0.8 }),
  headline: face(28, 34, '800', { letterSpacing: -0.5 }),
  heading: face(22, 28, '700', { letterSpacing: -0.3 }),
  amount: face(26, 32, '700', { ...tabular, letterSpacing: -0.5 }),
  figure: face(20, 26, '700', { ...tabular, letterSpacing: -0.3 }),
  button: face(17, 22, '700'),
  reading: face(17, 28, '400'),
  body: face(16, 23, '400'),
  strong: face(16, 22, '600'),
  choice: face(15, 20, '600'),
  small: face(14, 20, '400'),
  note: face(14, 20, '400', { color: tone.quiet }),
  caption: face(13, 18, '400', { color: tone.quiet }),
  label: face(11, 16, '700', { color: tone.quiet, letterSpacing: 1, textTransform: 'uppercase' }),
};

export const panel = {
  card: { backgroundColor: tone.card, borderColor: tone.border, borderWidth: 1, borderRadius: corner.card },
  inset: { backgroundColor: tone.raised, borderRadius: corner.control },
  field: {
    ...typeScale.body,
    minHeight: size.control + space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: tone.raised,
    borderColor: tone.border,
    borderWidth: 1,
    borderRadius: corner.control,
  },
};

export const arrange = {
  // A phone's multiline field grows with its text unasked.
  growing: Platform.select({ web: { fieldSizing: 'content' } }),
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  centred: { alignItems: 'center', justifyContent: 'center' },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center', paddingHorizontal: space.lg },
  cover: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
};
