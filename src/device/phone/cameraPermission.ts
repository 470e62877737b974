import { VisionCamera } from 'react-native-vision-camera';

/** Asks the user if need be. After a lasting refusal the system answers no without a dialog. */
export async function mayUseCamera(): Promise<boolean> {
  if (VisionCamera.cameraPermissionStatus === 'authorized') return true;
  return VisionCamera.requestCameraPermission();
}
