import type { flow as english } from '../en/flow';

export const flow: typeof english = {};

export const flowRefusals = {};
