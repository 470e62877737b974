import { z } from 'zod';

/** firestore.rules holds the same pattern, since the phone writes a contact directly. */
export const contactFields = z.object({
  phone: z
    .string()
    .normalize('NFKC')
    .trim()
    .regex(/^[0-9+() -]{0,30}$/),
  visibleTo: z.enum(['supervisors', 'colleagues']),
});
