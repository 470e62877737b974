import { fromByteArray, toByteArray } from 'base64-js';
import type { MediaKey } from '@core/media/calls';
import type { Api } from './client';

/** Long enough for the largest file on poor Wi-Fi. */
const TRANSFER_TIMEOUT_MS = 120_000;

/** The MediaStore that our own functions serve. */
export function createRemoteMediaStore(api: Api) {
  return {
    async get(key: MediaKey): Promise<Uint8Array> {
      const { base64 } = await api.call('getMedia', key, TRANSFER_TIMEOUT_MS);
      return toByteArray(base64);
    },
    async put(key: MediaKey, bytes: Uint8Array): Promise<void> {
      if (key.record !== 'inspections') throw new Error('A phone stores only inspection photos.');
      const photo = { inspectionId: key.id, authorId: key.authorId, base64: fromByteArray(bytes) };
      await api.call('putPhoto', photo, TRANSFER_TIMEOUT_MS);
    },
    /** It keeps no copy, and a device never deletes the shop's. */
    async evict(): Promise<void> {},
  };
}
