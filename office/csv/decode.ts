import { isUtf8 } from 'node:buffer';
import chardet from 'chardet';
import iconv from 'iconv-lite';

/** The two bytes of a common Chinese character, not inside a Latin word as `öß` is in `Größe`. */
const CHINESE = /(?<![a-z])[\xb0-\xf7][\xa1-\xfe](?![a-z])/i;

// chardet is sure of UTF-16, but takes a short file with a few Chinese or French names for Czech.
function encodingOf(file: Buffer) {
  if (file.includes(0))
    return chardet.detect(file.subarray(0, 1024))?.match(/^UTF-.*/)?.[0] ?? 'utf8';
  if (isUtf8(file)) return 'utf8';
  return CHINESE.test(file.toString('latin1')) ? 'gb18030' : 'windows-1252';
}

export function decodeText(bytes: Uint8Array): string {
  const file = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  return iconv.decode(file, encodingOf(file));
}
