export const dispatchRefusals = {} as const;
