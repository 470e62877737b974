export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, edge: 16 } as const;

export const radius = { tag: 6, control: 10, card: 12, sheet: 24, round: 999 } as const;

export const size = {
  /** The least that a gloved thumb can hit. */
  touch: 48,
  control: 54,
  icon: 22,
  /** On a tablet, content stays a column that the eye can follow. */
  column: 720,
} as const;
