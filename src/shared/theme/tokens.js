import { Platform } from 'react-native';

export const tone = {
  ground: '#0A0E14',
  card: '#141A23',
  raised: '#1C2430',
  border: '#2A3442',
  edge: '#3D4A5C',
  outline: '#6B7889',
  text: '#F2F5F8',
  quiet: '#A9B4C2',
  held: '#5EDCC3',
  heldWash: '#1D3639',
  info: '#8AB8FF',
  infoWash: '#3A4F70',
  lapse: '#F2C078',
  lapseWash: '#37342F',
  sos: '#FF8A7A',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const corner = { small: 8, control: 14, card: 20, sheet: 28, round: 999 };
export const size = { target: 44, control: 48, button: 56, icon: 20, tabBar: 60, column: 560 };

/** Titles, and text in a fixed shape, grow less than body text so that they stay whole. */
export const TIGHT_TEXT_SCALE = 1.3;

export const typeface = Platform.select({
  ios: 'System',
  android: 'sans-serif',
  default: '-apple-system, Inter, system-ui, sans-serif',
});
