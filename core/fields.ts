import { z } from 'zod';

export const LIMITS = {
  fileBytes: 20 * 1024 * 1024,
  photoBytes: 2 * 1024 * 1024,
  piecesPerJob: 5_000,
  partNosPerJob: 500,
  quantity: 1_000_000,
  noteLength: 500,
  callsPerMinute: 1_200,
  /** Of workshops, stations, active projects, and machines per workshop: phones read them whole. */
  directoryRecords: 500,
} as const;

/** Ids go into Firestore paths, so they hold no slash or dot. */
export const recordId = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

/** Made on the phone, so that a resend is known for what it is. */
export const clientId = z.uuid();

export const instant = z.number().int().min(0).max(Date.UTC(2200, 0));
export const quantity = z.number().int().min(0).max(LIMITS.quantity);
export const note = z.string().trim().max(LIMITS.noteLength);

/** A callable turns `undefined` into `null`, and an empty field means the same. */
export const optionalNote = note.nullish().transform(text => text || null);

/** What all work that can wait in a phone's queue carries. It is taken only on its author's token. */
export const queuedWork = z.object({ id: clientId, authorId: recordId });
