export const reportRefusals = {
  rangeBackwards: 'The last day is before the first.',
  rangeTooLong: 'A report covers at most {{years}} years. Choose a shorter range.',
} as const;
