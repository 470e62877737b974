export const cutting = {};
