import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { distance } from '@core/drawing/edges';
import type { Point } from '@core/drawing/types';
import { size } from '@/constants';
import { isFitted, placeAt, zoomCamera, type Camera, type Range } from '../geometry/camera';
import { flip } from '../geometry/lens';
import type { Tap } from '../geometry/pick';
import type { CameraControl } from './useCamera';
import { MAX_TAP_DISTANCE, usePanAndPinch } from './usePanAndPinch';
import { useWheel } from './useWheel';

export interface TouchProps {
  turned: boolean;
  /** Inside a page that scrolls, which keeps one-finger drags until the drawing is zoomed in. */
  inPage: boolean;
  zoomedIn: boolean;
  onTap(tap: Tap): void;
  /** The last `onTap` was the first half of a double tap, and must be reverted. */
  onTapUndo(): void;
}

interface Props extends TouchProps, Pick<CameraControl, 'camera' | 'animateCamera'> {
  range: Range;
}

const DOUBLE_TAP_MS = 320;
const DOUBLE_TAP_ZOOM = 3;
/** A gloved press often outlasts the default of 500 ms, and no long press competes with it. */
const MAX_TAP_DURATION_MS = 2000;
const TAP_RADIUS = size.touch / 2;

/** Handles touch and wheel input for a stage. */
export const TouchSurface = memo((props: Props) => {
  const { camera, range, animateCamera, turned, onTap, onTapUndo } = props;
  const pageScrolls = props.inPage && !props.zoomedIn;
  const lastTap = useRef<{ point: Point; anchor: Point; time: number }>(null);

  // A tap acts at once. Waiting to rule out a second one would delay each highlight by 20 frames.
  function handleTap(point: Point, current: Camera, time: number) {
    const previous = lastTap.current;
    const isDoubleTap =
      previous &&
      time - previous.time < DOUBLE_TAP_MS &&
      distance(previous.point, point) < TAP_RADIUS;
    if (isDoubleTap) {
      lastTap.current = null;
      onTapUndo();
      const isAtMaxZoom = current.mmPerPoint < range.minMmPerPoint * 1.01;
      animateCamera(
        isAtMaxZoom ? range.fitted : zoomCamera(current, DOUBLE_TAP_ZOOM, previous.anchor, range),
      );
      return;
    }
    const anchor = placeAt(point, current, range.frame);
    lastTap.current = { point, anchor, time };
    onTap({ ...flip(anchor, turned), reach: TAP_RADIUS * current.mmPerPoint });
  }

  const { pan, pinch, isMultiTouch } = usePanAndPinch(camera, range, pageScrolls);
  const tap = useTapGesture({
    maxDistance: MAX_TAP_DISTANCE,
    maxDuration: MAX_TAP_DURATION_MS,
    onActivate({ x, y }) {
      'worklet';
      if (!isMultiTouch.get()) scheduleOnRN(handleTap, { x, y }, camera.get(), Date.now());
    },
  });
  const gesture = useSimultaneousGestures(pan, pinch, tap);

  const surface = useWheel((point, factor) => {
    const current = camera.get();
    if (factor < 1 && isFitted(current, range)) return false;
    const next = zoomCamera(current, factor, placeAt(point, current, range.frame), range);
    camera.set(factor < 1 && isFitted(next, range) ? range.fitted : next);
    return true;
  });

  return (
    <View style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gesture} touchAction={pageScrolls ? 'pan-y' : 'none'}>
        <View ref={surface} collapsable={false} style={styles.surface} />
      </GestureDetector>
    </View>
  );
});

const styles = StyleSheet.create({ surface: { flex: 1 } });
