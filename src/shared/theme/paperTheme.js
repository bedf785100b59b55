import { DefaultTheme, configureFonts } from 'react-native-paper';
import { tone, typeface } from './tokens';

// Not from MD3DarkTheme: importing that one brings all of Paper into the bundle.
export const paperTheme = {
  ...DefaultTheme,
  dark: true,
  fonts: configureFonts({ config: { fontFamily: typeface } }),
  colors: {
    ...DefaultTheme.colors,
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
