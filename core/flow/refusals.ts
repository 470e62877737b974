export const flowRefusals = {} as const;
