import { useEffect, useEffectEvent, useState } from 'react';
import { getDefaultCameraDevice, type CameraDevice } from 'react-native-vision-camera';
import type { CameraProblem, CodeCameraProps } from '../types';
import { mayUseCamera } from './cameraPermission';
import { Viewfinder } from './Viewfinder';

export function CodeCamera(props: CodeCameraProps) {
  const [camera, setCamera] = useState<CameraDevice>();
  const reportProblem = useEffectEvent(props.onProblem);

  useEffect(() => {
    let showing = true;
    void openBackCamera().then(found => {
      if (!showing) return;
      if (typeof found === 'string') reportProblem(found);
      else setCamera(found);
    });
    return () => {
      showing = false;
    };
  }, []);

  return camera ? <Viewfinder camera={camera} {...props} /> : null;
}

/** The library's `useCameraDevice` cannot tell a missing camera from one that is still loading. */
async function openBackCamera(): Promise<CameraDevice | CameraProblem> {
  try {
    const camera = await getDefaultCameraDevice('back');
    if (!camera) return 'absent';
    return (await mayUseCamera()) ? camera : 'denied';
  } catch {
    return 'absent';
  }
}
