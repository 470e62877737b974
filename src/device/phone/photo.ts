import { unlink } from '@dr.pogodin/react-native-fs';
import { toByteArray } from 'base64-js';
import { launchCamera, type CameraOptions } from 'react-native-image-picker';
import { LIMITS } from '@core/fields';
import type { PhotoResult } from '../types';
import { mayUseCamera } from './cameraPermission';

/** Fine enough to show dross or a weld's pores, and small enough for poor Wi-Fi. */
const SCALED_JPEG: CameraOptions = {
  mediaType: 'photo',
  maxWidth: 1600,
  maxHeight: 1600,
  quality: 0.6,
  includeBase64: true,
  presentationStyle: 'fullScreen',
};

export async function takePhoto(): Promise<PhotoResult> {
  // The picker never asks: without permission it fails on Android, and shows black on iOS.
  if (!(await mayUseCamera())) return { outcome: 'denied' };

  const { didCancel, assets } = await launchCamera(SCALED_JPEG);
  if (didCancel) return { outcome: 'cancelled' };
  const { base64, uri } = assets?.[0] ?? {};
  if (!base64 || !uri) return { outcome: 'absent' };

  // The picker's copy is in the cache, which the system empties in time if this fails.
  await unlink(uri).catch(() => {});

  const bytes = toByteArray(base64);
  // Android hands back the original if it cannot scale it, and the server would refuse that.
  return bytes.length <= LIMITS.photoBytes ? { outcome: 'taken', bytes } : { outcome: 'absent' };
}
