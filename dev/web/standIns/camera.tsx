import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CodeCameraProps, PhotoResult } from '@/device/types';
import { useSwitches } from './switches';

/** Holds a label in front of the stand-in camera. */
export const showLabel = (text: string) =>
  dispatchEvent(new CustomEvent('label', { detail: text }));

export function CodeCamera({ active, lamp, onCode, onProblem }: CodeCameraProps) {
  const camera = useSwitches(switches => switches.camera);
  const report = useEffectEvent(onProblem);
  const read = useEffectEvent((event: Event) => active && onCode((event as CustomEvent).detail));

  useEffect(() => {
    if (camera !== 'working') return report(camera);
    const onLabel = (event: Event) => read(event);
    addEventListener('label', onLabel);
    return () => removeEventListener('label', onLabel);
  }, [camera]);

  return <View testID="camera" style={[styles.picture, lamp && styles.lit]} />;
}

/** Paints a cut edge with its drag lines. */
export async function takePhoto(): Promise<PhotoResult> {
  const { camera } = useSwitches.getState();
  if (camera !== 'working') return { outcome: camera };

  const canvas = new OffscreenCanvas(800, 600);
  const pen = canvas.getContext('2d')!;
  pen.fillStyle = '#2B2E33';
  pen.fillRect(0, 0, 800, 600);
  for (let x = 0; x < 800; x += 8) {
    pen.fillStyle = `hsl(215, 8%, ${48 + Math.random() * 14}%)`;
    pen.fillRect(x, 200, 8, 200 + Math.random() * 18);
  }
  const photo = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.7 });
  return { outcome: 'taken', bytes: new Uint8Array(await photo.arrayBuffer()) };
}

const styles = StyleSheet.create({
  picture: { ...StyleSheet.absoluteFill, backgroundColor: '#33373D' },
  lit: { backgroundColor: '#5A6068' },
});
