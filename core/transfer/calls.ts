import { z } from 'zod';
import { returns, type CallTable } from '../callTable';
import { instant, optionalNote, queuedWork, recordId } from '../fields';
import { LONGEST_GRADE } from './grade';
import { mark } from './marks';
import { WARNING_KINDS, type DataTransfer } from './records';
import { thickness } from './thickness';

const labelClaims = z.object({
  grade: z.string().min(1).max(LONGEST_GRADE).nullable(),
  thickness: thickness.nullable(),
});

export const transferCalls = {
  confirmDataTransfer: {
    // A supervisor only corrects.
    callers: ['operator', 'supervisor'],
    input: queuedWork.extend({
      jobId: recordId,
      plateId: mark,
      heatNo: mark,
      actualThickness: thickness,
      confirmedAt: instant,
      /** The id of the entry that this one corrects. */
      supersedes: recordId.nullable().default(null),
      reason: optionalNote,
      label: labelClaims.nullable().default(null),
      /** The warnings that the author saw, and used the plate all the same. */
      accepted: z.array(z.enum(WARNING_KINDS)).max(WARNING_KINDS.length).default([]),
    }),
    result: returns<DataTransfer>(),
  },
} satisfies CallTable;
