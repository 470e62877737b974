import { createHash } from 'node:crypto';

/** SHA-256 in hex, which is what a job's `programKey` is. */
export const hashOf = (content: Uint8Array | string) =>
  createHash('sha256').update(content).digest('hex');
