import { z } from 'zod';
import { returns, type CallTable } from '../callTable';
import { clientId, instant, LIMITS, optionalNote, quantity, queuedWork, recordId } from '../fields';
import type { TransferSlip } from './records';

const partLines = <Line extends { partId: string }>(line: z.ZodType<Line, Line>) =>
  z
    .array(line)
    .min(1)
    .max(LIMITS.partNosPerJob)
    .refine(
      lines => new Set(lines.map(({ partId }) => partId)).size === lines.length,
      'a part is listed twice',
    );

const stepWork = queuedWork.extend({ partId: recordId, step: z.string().min(1).max(100) });

const inspection = stepWork.extend({
  passQty: quantity,
  reworkQty: quantity,
  scrapQty: quantity,
  /** Needed only when there is scrap and the part is at several stations. */
  scrapStationId: recordId.nullable().default(null),
  note: optionalNote,
  inspectedAt: instant,
});

const receipt = z.object({
  id: clientId,
  slipId: recordId,
  /** Accepting none of any line rejects the slip. */
  lines: partLines(z.object({ partId: recordId, acceptedQty: quantity })),
  rejectReason: optionalNote,
});

export type Receipt = Pick<z.output<typeof receipt>, 'lines' | 'rejectReason'>;
export type Findings = Omit<
  z.input<typeof inspection>,
  'id' | 'authorId' | 'partId' | 'inspectedAt'
>;

const slipOutcome = returns<Pick<TransferSlip, 'id' | 'slipNo' | 'status'>>();

export const flowCalls = {
  /** The client id becomes the slip's. */
  issueParts: {
    callers: ['operator', 'receiver'],
    input: z.object({
      id: clientId,
      fromStationId: recordId,
      toStationId: recordId,
      lines: partLines(z.object({ partId: recordId, qty: quantity.min(1) })),
    }),
    result: slipOutcome,
  },
  receiveParts: { callers: ['receiver'], input: receipt, result: slipOutcome },
  withdrawSlip: {
    callers: ['operator', 'receiver'],
    input: z.object({ id: clientId, slipId: recordId }),
    result: slipOutcome,
  },
  submitProcessReport: {
    callers: ['receiver'],
    input: stepWork.extend({ qty: quantity.min(1), reportedAt: instant }),
    result: returns<{ id: string }>(),
  },
  submitInspection: {
    callers: ['inspector'],
    input: inspection,
    result: returns<{ id: string }>(),
  },
} satisfies CallTable;
