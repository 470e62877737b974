import { firestore } from './admin';
import { sha256 } from './ids';

/** Functions have no lasting disk, and a Firestore document holds at most 1 MiB. */
const CHUNK_BYTES = 900_000;

const manifest = (key: string) => firestore().collection('media').doc(key);
const chunks = (key: string) => manifest(key).collection('chunks');

/** Stores bytes under their SHA-256, which it returns. The manifest comes last, and marks them whole. */
export async function putMedia(bytes: Uint8Array): Promise<string> {
  const key = sha256(bytes);
  if ((await manifest(key).get()).exists) return key;

  const count = Math.ceil(bytes.length / CHUNK_BYTES);
  await Promise.all(
    Array.from({ length: count }, (_, index) =>
      chunks(key)
        .doc(String(index).padStart(3, '0'))
        .set({
          bytes: Buffer.from(bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES)),
        }),
    ),
  );
  await manifest(key).set({ size: bytes.length, chunks: count });
  return key;
}

/** Returns null when the stored chunks are missing or do not hash to `key`. */
export async function readMedia(key: string): Promise<Buffer | null> {
  const { docs } = await chunks(key).get();
  const bytes = Buffer.concat(docs.map(chunk => chunk.get('bytes') as Buffer));
  return sha256(bytes) === key ? bytes : null;
}
