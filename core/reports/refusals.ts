export const reportRefusals = {} as const;
