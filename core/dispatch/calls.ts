import type { CallTable } from '../callTable';

export const dispatchCalls = {} satisfies CallTable;
