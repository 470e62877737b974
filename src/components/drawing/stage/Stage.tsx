import {
  useDeferredValue,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { boxHolds } from '@core/drawing/boxes';
import type { Box } from '@core/drawing/types';
import { colors, space } from '@/constants';
import { cameraNear, centredOn, isFitted, rangeOf, viewOf, type Frame } from '../geometry/camera';
import { flipBox } from '../geometry/lens';
import { detailSize } from '../geometry/sharpness';
import { Sheet, type Paint } from './Sheet';
import { TouchSurface, type TouchProps } from './TouchSurface';
import { useCamera } from './useCamera';

export interface StageHandle {
  fit(): void;
  flyTo(box: Box): void;
  /** Brings the box into view, if it is not, at the present zoom. */
  reveal(box: Box): void;
}

interface Props extends Frame, TouchProps {
  ref: Ref<StageHandle>;
  bounds: Box;
  /** What a screen reader says. */
  label: string;
  /** Draws for a view. Without it the stage shows only its children, which never change. */
  paint?: Paint;
  children?: ReactNode;
  onZoomed(zoomedIn: boolean): void;
}

/** Fills its parent with a drawing that can be panned, zoomed and tapped. */
export function Stage({ ref, bounds, label, paint, children, onZoomed, ...props }: Props) {
  const { width, height, top, bottom, ...touch } = props;
  const { turned, inPage } = touch;
  const range = useMemo(() => {
    const margin = inPage ? space.md : space.lg;
    return rangeOf(flipBox(bounds, turned), { width, height, top, bottom }, margin);
  }, [bounds, turned, inPage, width, height, top, bottom]);
  const { camera, drawn, flyTo } = useCamera(range);

  useImperativeHandle(ref, () => ({
    fit: () => flyTo(range.fitted),
    flyTo: box => flyTo(cameraNear(flipBox(box, turned), range)),
    reveal(onPlate) {
      const box = flipBox(onPlate, turned);
      const now = camera.get();
      if (boxHolds(viewOf(now, range.frame), box)) return;
      flyTo(centredOn(box, range.frame, now.mmPerPoint));
    },
  }));

  // A fitted view stays fitted when the frame changes, but does not shift for a card that clears it.
  const lastRange = useRef(range);
  const shown = drawn.detail ?? drawn.whole;
  useEffect(() => {
    const before = lastRange.current;
    lastRange.current = range;
    const fitted = isFitted(shown, before);
    onZoomed(!fitted);
    if (before === range || !fitted) return;
    const sameZoom = shown.mmPerPoint === range.fitted.mmPerPoint;
    if (!sameZoom || !boxHolds(viewOf(shown, range.frame), range.bounds)) flyTo(range.fitted);
  }, [range, shown, flyTo, onZoomed]);

  const moving = useAnimatedStyle(() => {
    const { x, y, mmPerPoint } = camera.get();
    return { transform: [{ scale: 1 / mmPerPoint }, { translateX: -x }, { translateY: -y }] };
  });
  // What is hidden under the detail, and setting up the gestures, can wait until the view is painted.
  const latePaint = useDeferredValue(paint);
  const painted = useDeferredValue(true, false);

  return (
    <View accessible role="img" aria-label={label} style={styles.stage}>
      <Animated.View style={[styles.moving, moving]}>
        {children}
        {paint && latePaint && (
          <Sheet
            camera={drawn.whole}
            width={width}
            height={height}
            turned={turned}
            paint={drawn.detail ? latePaint : paint}
          />
        )}
        {paint && drawn.detail && (
          <Sheet camera={drawn.detail} {...detailSize(props)} turned={turned} paint={paint} />
        )}
      </Animated.View>
      {painted && <TouchSurface {...touch} camera={camera} range={range} flyTo={flyTo} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { ...StyleSheet.absoluteFill, overflow: 'hidden', backgroundColor: colors.canvas },
  moving: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
