import type { CallTable } from '../callTable';

export const flowCalls = {} satisfies CallTable;
