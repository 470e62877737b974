import type { CallTable } from '../callTable';

export const reportCalls = {} satisfies CallTable;
