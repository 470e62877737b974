import { z } from 'zod';
import { returns, type CallTable } from '../callTable';
import { LIMITS, recordId } from '../fields';

const heldBy = <Record extends string, Field extends string>(record: Record, fields: Field[]) =>
  z.object({ record: z.literal(record), id: recordId, field: z.literal(fields) });

/** Media is asked for by the record and field that hold its key, and follows that record's rules. */
const mediaPlace = z.discriminatedUnion('record', [
  heldBy('nestingJobs', ['drawingKey', 'programKey']),
  heldBy('parts', ['drawingKey']),
  heldBy('inspections', ['photoKey']),
]);

export type MediaPlace = z.infer<typeof mediaPlace>;

export type MediaKey = MediaPlace & {
  /** The field's value: the content's hash, by which a device caches it. The server makes it. */
  content?: string;
  /** For a queued upload: the server defers it while the token is another user's. */
  authorId?: string;
};

export const mediaCalls = {
  getMedia: {
    callers: ['everyone', 'gateway'],
    input: mediaPlace,
    result: returns<{ base64: string }>(),
  },
  putPhoto: {
    callers: ['inspector'],
    input: z.object({
      inspectionId: recordId,
      authorId: recordId.nullish(),
      base64: z.string().max(2 * LIMITS.photoBytes),
    }),
    result: returns<{ photoKey: string }>(),
  },
} satisfies CallTable;
