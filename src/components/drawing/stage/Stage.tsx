import { useDeferredValue, useMemo, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Box } from '@core/drawing/types';
import { colors, space } from '@/constants';
import { createRange, type Frame } from '../geometry/camera';
import { flipBox } from '../geometry/lens';
import { detailSize } from '../geometry/sharpness';
import { Minimap } from './Minimap';
import { Sheet, type Paint } from './Sheet';
import { TouchSurface, type TouchProps } from './TouchSurface';
import { useCamera } from './useCamera';
import { useFraming, type StageHandle } from './useFraming';

interface Props extends Frame, TouchProps {
  ref: Ref<StageHandle>;
  bounds: Box;
  /** The accessibility label. */
  label: string;
  hasMinimap: boolean;
  interactive: boolean;
  /** Renders one view. Without it the stage shows only `children`, which are never redrawn. */
  paint?: Paint;
  children?: ReactNode;
  onZoomed(zoomedIn: boolean): void;
}

/** Fills its parent with a drawing that can be panned, zoomed and tapped. */
export function Stage({ ref, bounds, label, hasMinimap, paint, children, ...props }: Props) {
  const { width, height, top, right, bottom, interactive, onZoomed, ...touchProps } = props;
  const { turned, inPage, zoomedIn } = touchProps;
  const range = useMemo(() => {
    const margin = inPage ? space.md : space.lg;
    return createRange(flipBox(bounds, turned), { width, height, top, right, bottom }, margin);
  }, [bounds, turned, inPage, width, height, top, right, bottom]);
  const { camera, drawn, animateCamera } = useCamera(range);
  useFraming(ref, { camera, drawn, animateCamera, range, turned, onZoomed });

  const cameraStyle = useAnimatedStyle(() => {
    const { x, y, mmPerPoint } = camera.get();
    return { transform: [{ scale: 1 / mmPerPoint }, { translateX: -x }, { translateY: -y }] };
  });
  // The sheet that the detail sheet covers must not delay a highlight.
  const deferredPaint = useDeferredValue(paint);

  return (
    <View accessible role="img" aria-label={label} style={styles.stage}>
      <Animated.View style={[styles.content, cameraStyle]}>
        {children}
        {paint && deferredPaint && (
          <Sheet
            camera={drawn.whole}
            width={width}
            height={height}
            turned={turned}
            paint={drawn.detail ? deferredPaint : paint}
          />
        )}
        {paint && drawn.detail && (
          <Sheet camera={drawn.detail} {...detailSize(props)} turned={turned} paint={paint} />
        )}
      </Animated.View>
      {hasMinimap && zoomedIn && <Minimap camera={camera} range={range} />}
      {interactive && (
        <TouchSurface {...touchProps} camera={camera} range={range} animateCamera={animateCamera} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { ...StyleSheet.absoluteFill, overflow: 'hidden', backgroundColor: colors.canvas },
  content: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
