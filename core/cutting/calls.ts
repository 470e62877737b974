import { z } from 'zod';
import { returns, type CallTable } from '../callTable';
import { instant, LIMITS, note, optionalNote, quantity, queuedWork, recordId } from '../fields';
import type { JobStatus } from '../jobs/records';
import { SCRAP_REASONS } from './records';

export const cutLine = z.object({
  partId: recordId,
  doneQty: quantity,
  scrapQty: quantity,
  scrapReason: z.enum(SCRAP_REASONS).nullable().default(null),
  scrapNote: optionalNote,
});

export const cuttingCalls = {
  submitCutReport: {
    callers: ['operator'],
    input: queuedWork.extend({
      jobId: recordId,
      lines: z
        .array(cutLine)
        .max(LIMITS.partNosPerJob)
        .refine(
          lines => new Set(lines.map(line => line.partId)).size === lines.length,
          'A part is listed twice',
        ),
      /** Null means the machine that acknowledged the program. */
      machineId: recordId.nullable().default(null),
      startedAt: instant,
      endedAt: instant,
      remnantNote: optionalNote,
    }),
    result: returns<{ status: JobStatus }>(),
  },
  reverseCutReport: {
    callers: ['supervisor'],
    input: z.object({ reportId: recordId, reason: note.min(1) }),
    result: returns<void>(),
  },
  closeJob: {
    callers: ['supervisor'],
    input: z.object({
      jobId: recordId,
      reason: optionalNote,
      /** The machines of which the supervisor was told that they may hold the program. */
      confirmedMachineIds: z.array(recordId).max(200).default([]),
    }),
    result: returns<void>(),
  },
} satisfies CallTable;
