export const colors = {
  ground: '#F0F4F7',
  card: '#FFFFFF',
  field: '#F7F8FA',
  line: '#E5E7EB',
  fieldLine: '#CBD1D9',
  text: '#1A1A2E',
  quiet: '#5B6472',
  accent: '#B20000',
  accentTint: '#FFE5E5',
  action: '#111113',
  spark: '#FFD166',
  scrim: 'rgba(0, 0, 0, 0.4)',
  none: 'transparent',
  canvas: '#222427',
  canvasPlate: '#2F3236',
  canvasLine: '#8A9099',
  canvasBar: 'rgba(0, 0, 0, 0.82)',
  onDark: '#FFFFFF',
  onDarkQuiet: '#B4BAC3',
} as const;

/** Each ink holds a contrast of 4.5 on its tint, on a card and on the ground. */
export const tones = {
  neutral: { ink: '#4B5563', tint: '#E9EDF2' },
  info: { ink: '#1D4ED8', tint: '#DBEAFE' },
  good: { ink: '#047150', tint: '#D1FAE5' },
  warning: { ink: '#92400E', tint: '#FEF3C7' },
  danger: { ink: colors.accent, tint: colors.accentTint },
  violet: { ink: '#6D28D9', tint: '#EDE9FE' },
} as const;

export type Tone = keyof typeof tones;

const FIRST_PART_COLORS = ['#6EA8FE', '#5FD3A8', '#F5A07A', '#F2C14E', '#C792EA', '#F78FB3'];
const GOLDEN_ANGLE = 137.508;

/** The colour of the part at index `order` of a job's list. Adjacent indexes differ widely in hue. */
export const partColor = (order: number) =>
  FIRST_PART_COLORS[order] ??
  `hsl(${Math.round((order * GOLDEN_ANGLE + 80) % 360)}, 70%, ${68 + (order % 3) * 6}%)`;
