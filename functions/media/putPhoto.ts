import { LIMITS } from '@core/fields';
import { Refusal } from '@core/refusal';
import type { Handler } from '../shared';
import { commit, putMedia, sha256, store, type Reader } from '../store';

const JPEG_OR_PNG = /^(ffd8ff|89504e47)/;

export const putPhoto: Handler<'putPhoto'> = async ({ inspectionId, base64 }, { caller }) => {
  const photo = Buffer.from(base64, 'base64');
  if (photo.length > LIMITS.photoBytes) {
    throw new Refusal('photoTooLarge', { megabytes: LIMITS.photoBytes / 2 ** 20 });
  }
  if (!JPEG_OR_PNG.test(photo.toString('hex', 0, 4))) throw new Refusal('notAPhoto');
  const photoKey = sha256(photo);

  async function checkInspection(from: Reader) {
    const inspection = await from.need('inspections', inspectionId);
    if (inspection.inspectorId !== caller.id) throw new Refusal('notAllowed');
    if (inspection.photoKey && inspection.photoKey !== photoKey) throw new Refusal('idReused');
  }

  // Checked before the bytes are stored, and again where no second photo can slip in between.
  await checkInspection(store);
  await putMedia(photo);
  await commit(async tx => {
    await checkInspection(tx);
    tx.update('inspections', inspectionId, { photoKey });
  });
  return { photoKey };
};
