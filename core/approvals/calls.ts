import type { CallTable } from '../callTable';

export const approvalCalls = {} satisfies CallTable;
