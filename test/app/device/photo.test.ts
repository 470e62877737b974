import { camera } from './native/camera';
import { disk } from './native/disk';
import { phone } from './native/modules';
import { writeFileSync } from 'node:fs';
import { fromByteArray } from 'base64-js';
import { takePhoto } from '@/device/phone/photo';
import { LIMITS } from '@core/fields';

function userShoots(bytes: Uint8Array) {
  const file = `${disk.root}/shot.jpg`;
  writeFileSync(file, bytes);
  const asset = { uri: `file://${file}`, base64: fromByteArray(bytes) };
  phone.launchCamera.mockReturnValue({ assets: [asset] });
}

beforeEach(() => {
  phone.launchCamera.mockReset();
});

test('a photo is asked for scaled down, and leaves no copy in the cache or gallery', async () => {
  const bytes = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0xff, 0xd9);
  userShoots(bytes);

  expect(await takePhoto()).toEqual({ outcome: 'taken', bytes });
  expect(camera.timesAsked).toBe(1);
  expect(phone.launchCamera).toHaveBeenCalledWith(
    expect.objectContaining({ maxWidth: 1600, maxHeight: 1600, saveToPhotos: false }),
  );
  expect(disk.everyFile()).toEqual([]);
});

test('with permission refused, the camera never opens', async () => {
  camera.userAllows = false;
  expect(await takePhoto()).toEqual({ outcome: 'denied' });
  expect(phone.launchCamera).not.toHaveBeenCalled();
});

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'camera_unavailable' }, 'absent'],
  [{ errorCode: 'others', errorMessage: 'No Activity found to handle Intent' }, 'absent'],
])('the answer %j means %s', async (answer, outcome) => {
  phone.launchCamera.mockReturnValue(answer);
  expect(await takePhoto()).toEqual({ outcome });
});

test('a photo that the server would refuse never reaches the queue', async () => {
  userShoots(new Uint8Array(LIMITS.photoBytes + 1));
  expect((await takePhoto()).outcome).toBe('absent');
});
