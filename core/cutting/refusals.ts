export const cuttingRefusals = {} as const;
