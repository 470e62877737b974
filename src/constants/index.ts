export { colors, partColor, tones, type Tone } from './colors';
export { radius, size, space } from './spacing';
export { MAX_FONT_SCALE, typography } from './typography';
