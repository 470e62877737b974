import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { distance } from '@core/drawing/edges';
import type { Point } from '@core/drawing/types';
import { size } from '@/constants';
import { isFitted, placeAt, zoomed, type Camera, type Range } from '../geometry/camera';
import { flip } from '../geometry/lens';
import type { Tap } from '../geometry/pick';
import { usePanAndPinch } from './usePanAndPinch';
import { useWheel } from './useWheel';

export interface TouchProps {
  turned: boolean;
  /** Inside a page that scrolls, which keeps one-finger drags until the drawing is zoomed in. */
  inPage: boolean;
  zoomedIn: boolean;
  onTap(tap: Tap): void;
  /** The last tap turned out to be the first half of a double tap. */
  onTapTakenBack(): void;
}

interface Props extends TouchProps {
  camera: SharedValue<Camera>;
  range: Range;
  flyTo(camera: Camera): void;
}

const DOUBLE_TAP_MS = 320;
const DOUBLE_TAP_ZOOM = 3;
/** A gloved finger rolls as it presses. */
const TAP_SLIP = 14;

/** Takes the fingers and the wheel for a stage. */
export const TouchSurface = memo((props: Props) => {
  const { camera, range, flyTo, turned, onTap, onTapTakenBack } = props;
  const pageScrolls = props.inPage && !props.zoomedIn;
  const firstTap = useRef<{ point: Point; place: Point; at: number }>(null);

  // A tap acts at once. Waiting to rule out a second one would delay each highlight by 20 frames.
  function tapped(point: Point, now: Camera, at: number) {
    const first = firstTap.current;
    if (first && at - first.at < DOUBLE_TAP_MS && distance(first.point, point) < size.touch / 2) {
      firstTap.current = null;
      onTapTakenBack();
      const atNearest = now.mmPerPoint < range.nearest * 1.01;
      flyTo(atNearest ? range.fitted : zoomed(now, DOUBLE_TAP_ZOOM, first.place, range));
      return;
    }
    const place = placeAt(point, now, range.frame);
    firstTap.current = { point, place, at };
    onTap({ ...flip(place, turned), reach: (size.touch / 2) * now.mmPerPoint });
  }

  const { pan, pinch, pinched } = usePanAndPinch(camera, range, pageScrolls);
  const tap = useTapGesture({
    maxDistance: TAP_SLIP,
    onActivate({ x, y }) {
      'worklet';
      if (!pinched.get()) scheduleOnRN(tapped, { x, y }, camera.get(), Date.now());
    },
  });
  const gesture = useSimultaneousGestures(pan, pinch, tap);

  const surface = useWheel((point, factor) => {
    const now = camera.get();
    if (factor < 1 && isFitted(now, range)) return false;
    const next = zoomed(now, factor, placeAt(point, now, range.frame), range);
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
