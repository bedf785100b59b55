export { paperTheme } from './paperTheme';
export { arrange, panel, typeScale } from './presets';
export { TIGHT_TEXT_SCALE, corner, size, space, tone, typeface } from './tokens';
