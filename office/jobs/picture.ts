import { imageSize } from 'image-size';
import type { JobPlan } from '@core/jobs/records';
import { InputError } from '../csv';

const FORMATS = [
  { type: 'png', starts: '89504e47', ends: '49454e44' },
  { type: 'jpeg', starts: 'ffd8ff', ends: 'ffd9' },
] as const;
/** From this EXIF orientation on, a photo is shown turned by a quarter. */
const FIRST_SIDEWAYS = 5;

/** Null for a file that is neither PNG nor JPEG. */
export function readPicture(bytes: Uint8Array): JobPlan['picture'] {
  const file = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  const format = FORMATS.find(({ starts }) => file.toString('hex', 0, 4).startsWith(starts));
  if (!format) return null;
  try {
    const { width, height, orientation = 1 } = imageSize(file);
    if (!width || !height || !file.includes(format.ends, 0, 'hex')) throw new Error('Cut short.');
    const size =
      orientation < FIRST_SIDEWAYS ? { width, height } : { width: height, height: width };
    return { type: format.type, ...size };
  } catch (cause) {
    throw new InputError('The picture is damaged or cut short.', { cause });
  }
}
