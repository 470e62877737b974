import { randomBytes, randomUUID } from 'node:crypto';
import { createRemoteMediaStore } from '@api/mediaStore';
import { LIMITS } from '@core/fields';
import { actAs } from '@dev/actAs';
import { putAll } from '@functions/store';
import { firestore } from '@functions/store/admin';
import { aJob, aShop, refusal } from '../../support/shop';

const JPEG_SIGNATURE = Buffer.from('ffd8ffe0', 'hex');

const openMediaStore = user => createRemoteMediaStore(actAs(user));
const buildJpeg = (byteCount = 100) => Buffer.concat([JPEG_SIGNATURE, randomBytes(byteCount)]);
const getProgramKey = job => ({ record: 'nestingJobs', id: job.id, field: 'programKey' });

let shop;
let otherShop;

beforeAll(async () => {
  shop = await aShop();
  otherShop = await aShop();
});

describe('programs', () => {
  test('a file of several chunks is returned byte for byte', async () => {
    const { job, program } = await aJob(shop, { program: randomBytes(2_000_000) });
    const bytes = await openMediaStore(shop.users.gateway).get(getProgramKey(job));
    expect(program.equals(bytes)).toBe(true);
  });

  test.each(['operator', 'gateway'])("another workshop's %s is refused", async role => {
    const { job } = await aJob(shop);
    const download = openMediaStore(otherShop.users[role]).get(getProgramKey(job));
    await expect(download).rejects.toMatchObject(refusal('notAllowed'));
  });

  test('a gateway cannot read a drawing', async () => {
    const { job } = await aJob(shop);
    const drawingKey = { ...getProgramKey(job), field: 'drawingKey' };
    const download = openMediaStore(shop.users.gateway).get(drawingKey);
    await expect(download).rejects.toMatchObject(refusal('notAllowed'));
  });

  test('a corrupted chunk is never served', async () => {
    const { job } = await aJob(shop);
    const chunk = firestore().doc(`media/${job.programKey}/chunks/000`);
    await chunk.set({ bytes: Buffer.from('G0 X0') });
    const download = openMediaStore(shop.users.gateway).get(getProgramKey(job));
    await expect(download).rejects.toMatchObject(refusal('notFound'));
  });
});

describe('photos', () => {
  let photoKey;
  let mediaStore;

  beforeEach(async () => {
    const { inspector } = shop.users;
    photoKey = { record: 'inspections', id: randomUUID(), field: 'photoKey' };
    mediaStore = openMediaStore(inspector);
    await putAll('inspections', [{ id: photoKey.id, inspectorId: inspector.id, photoKey: null }]);
  });

  test("a colleague can read an inspector's photo", async () => {
    const photo = buildJpeg();
    await mediaStore.put(photoKey, photo);
    expect(photo.equals(await openMediaStore(shop.users.receiver).get(photoKey))).toBe(true);
  });

  test('uploading the same photo again succeeds', async () => {
    const photo = buildJpeg();
    await mediaStore.put(photoKey, photo);
    await expect(mediaStore.put(photoKey, photo)).resolves.toBeUndefined();
  });

  test('a stored photo cannot be replaced', async () => {
    await mediaStore.put(photoKey, buildJpeg());
    await expect(mediaStore.put(photoKey, buildJpeg())).rejects.toMatchObject(refusal('idReused'));
  });

  test("an inspector cannot attach a photo to another's inspection", async () => {
    const upload = openMediaStore(otherShop.users.inspector).put(photoKey, buildJpeg());
    await expect(upload).rejects.toMatchObject(refusal('notAllowed'));
  });

  test("a queued photo sent with another user's token is deferred, not refused", async () => {
    const queuedKey = { ...photoKey, authorId: shop.users.inspector.id };
    const upload = openMediaStore(shop.users.operator).put(queuedKey, buildJpeg());
    await expect(upload).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test('a file that is not an image is refused', async () => {
    const upload = mediaStore.put(photoKey, Buffer.from('plain text'));
    await expect(upload).rejects.toMatchObject(refusal('notAPhoto'));
  });

  test('a photo over LIMITS.photoBytes is refused', async () => {
    const upload = mediaStore.put(photoKey, buildJpeg(LIMITS.photoBytes));
    await expect(upload).rejects.toMatchObject(refusal('photoTooLarge'));
  });
});
