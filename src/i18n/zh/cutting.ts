import type { cutting as english } from '../en/cutting';

export const cutting: typeof english = {};

export const cuttingRefusals = {};
