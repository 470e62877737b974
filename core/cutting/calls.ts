import type { CallTable } from '../callTable';

export const cuttingCalls = {} satisfies CallTable;
