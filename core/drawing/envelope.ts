import { gunzipSync, gzipSync } from 'fflate';

const VERSION = 1;
/** The version in one byte, then the body's checksum in four. */
const HEAD_BYTES = 5;
const MOST_BYTES = 64 * 1024 * 1024;

const viewOf = (bytes: Uint8Array) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

/** FNV-1a. fflate does not check gzip's own sum, and a flipped bit would draw a wrong part. */
function checksum(body: Uint8Array): number {
  let sum = 0x811c9dc5;
  for (let at = 0; at < body.length; at++) sum = Math.imul(sum ^ body[at], 0x01000193);
  return sum >>> 0;
}

export function seal(body: number[]): Uint8Array {
  const bytes = new Uint8Array(HEAD_BYTES + body.length);
  bytes[0] = VERSION;
  bytes.set(body, HEAD_BYTES);
  viewOf(bytes).setUint32(1, checksum(bytes.subarray(HEAD_BYTES)));
  // With no time in it, one drawing always gets one content key.
  return gzipSync(bytes, { mtime: 0 });
}

function unzip(sealed: Uint8Array): Uint8Array | null {
  try {
    // fflate allocates the size that the last four bytes claim.
    if (viewOf(sealed).getUint32(sealed.length - 4, true) > MOST_BYTES) return null;
    const bytes = gunzipSync(sealed);
    return viewOf(bytes).getUint32(1) === checksum(bytes.subarray(HEAD_BYTES)) ? bytes : null;
  } catch {
    return null;
  }
}

export function unseal(sealed: Uint8Array): Uint8Array {
  const bytes = unzip(sealed);
  if (!bytes) throw new Error('The drawing is damaged.');
  if (bytes[0] !== VERSION) {
    throw new Error(`The drawing is in format ${bytes[0]}, which needs a newer Torchside.`);
  }
  return bytes.subarray(HEAD_BYTES);
}
