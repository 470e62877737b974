import type { CallTable } from '../callTable';

export const transferCalls = {} satisfies CallTable;
