import { memo, useMemo, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { colors } from '@/constants';
import type { Camera, Size } from '../geometry/camera';
import { lensOf, type Lens } from '../geometry/lens';

export type Paint = (lens: Lens) => ReactNode;

interface Props extends Size {
  camera: Camera;
  turned: boolean;
  paint: Paint;
}

/** Lays what was drawn for one camera at its place on the moving stage. */
export const placeOnStage = ({ x, y, mmPerPoint }: Camera) =>
  [{ translateX: x }, { translateY: y }, { scale: mmPerPoint }] as const;

/**
 * The drawing as one camera sees it. Its transform is committed with its content, and the stage's
 * own depends on neither, so a redraw cannot flicker.
 */
export const Sheet = memo(({ camera, width, height, turned, paint }: Props) => {
  const lens = useMemo(
    () => lensOf(camera, { width, height }, turned),
    [camera, width, height, turned],
  );
  const transform = placeOnStage(camera);
  return <View style={[styles.sheet, { width, height, transform }]}>{paint(lens)}</View>;
});

const styles = StyleSheet.create({
  sheet: {
    position: 'absolute',
    overflow: 'hidden',
    backgroundColor: colors.canvas,
    // A browser then moves the sheet as a bitmap, as phones do, and does not paint it each frame.
    ...Platform.select({ web: { willChange: 'transform' } }),
  },
});
