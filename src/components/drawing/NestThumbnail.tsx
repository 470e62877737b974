import { toByteArray } from 'base64-js';
import ImageIcon from 'lucide-react-native/icons/image';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { decodeDrawing } from '@core/drawing/codec';
import type { Drawing } from '@core/drawing/types';
import type { NestingJob } from '@core/jobs/records';
import { colors, space } from '@/constants';
import { fitCamera, NO_INSETS, type Size } from './geometry/camera';
import { flipBox, lensOf } from './geometry/lens';
import { Canvas } from './layers/Canvas';
import { Plate } from './layers/Plate';
import { useSize } from './stage/useSize';

/** Narrower than this, full-weight lines would drown the parts. */
const SMALL = 200;

function decodeThumbnail(base64: string | null): Drawing | null {
  try {
    return base64 === null ? null : decodeDrawing(toByteArray(base64));
  } catch {
    // A later release's format must not take the list down. The job's own screen says what is wrong.
    return null;
  }
}

const Still = memo(({ drawing, size }: { drawing: Drawing; size: Size }) => {
  const small = size.width < SMALL;
  const frame = { ...size, ...NO_INSETS };
  const camera = fitCamera(flipBox(drawing.bounds, false), frame, small ? space.xs : space.sm);
  return (
    <Canvas size={size}>
      <Plate drawing={drawing} lens={lensOf(camera, size, false)} pen={small ? 0.6 : 1} />
    </Canvas>
  );
});

/** Fills its parent with a still picture of the job's nest. */
export function NestThumbnail({ job }: { job: Pick<NestingJob, 'thumbnail'> }) {
  const drawing = useMemo(() => decodeThumbnail(job.thumbnail), [job.thumbnail]);
  const [size, onLayout] = useSize();
  return (
    <View aria-hidden onLayout={onLayout} style={styles.thumbnail}>
      {!drawing && <ImageIcon size={28} color={colors.canvasLine} />}
      {drawing && size.width > 0 && <Still drawing={drawing} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.canvas,
    pointerEvents: 'none',
  },
});
