import { MD3DarkTheme, configureFonts } from 'react-native-paper';
import { tone, typeface } from './tokens';

export const paperTheme = {
  ...MD3DarkTheme,
  fonts: configureFonts({ config: { fontFamily: typeface } }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: tone.held,
    onPrimary: tone.ground,
    secondary: tone.info,
    error: tone.sos,
    background: tone.ground,
    surface: tone.card,
    surfaceVariant: tone.raised,
    onSurface: tone.text,
    onSurfaceVariant: tone.quiet,
    outline: tone.outline,
    outlineVariant: tone.border,
  },
};
