import { z } from 'zod';
import { returns, type CallTable } from '../callTable';
import { clientId, LIMITS, optionalNote, recordId } from '../fields';
import { REQUEST_TYPES } from './records';

export const REQUEST_LIMITS = { lines: 20, itemLength: 120 };

export const requestLine = z.object({
  item: z.string().trim().min(1).max(REQUEST_LIMITS.itemLength),
  qty: z.number().positive().max(LIMITS.quantity),
});

export const approvalCalls = {
  /** Only supervisors can read users, so this gives everyone else their names alone. */
  listApprovers: {
    callers: ['everyone'],
    input: z.object({}),
    result: returns<{ id: string; name: string }[]>(),
  },
  submitRequest: {
    callers: ['everyone'],
    input: z.object({
      id: clientId,
      type: z.enum(REQUEST_TYPES),
      approverId: recordId,
      lines: z.array(requestLine).min(1).max(REQUEST_LIMITS.lines),
      note: optionalNote,
    }),
    result: returns<{ docNo: string }>(),
  },
  decideApproval: {
    callers: ['supervisor'],
    input: z.object({
      docId: recordId,
      decision: z.enum(['approved', 'rejected']),
      comment: optionalNote,
    }),
    result: returns<void>(),
  },
} satisfies CallTable;
