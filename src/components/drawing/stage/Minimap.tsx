import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { heightOf, widthOf } from '@core/drawing/boxes';
import { colors, radius, space } from '@/constants';
import { COMPOSITED } from '@/constants/canvas';
import { getVisibleBox, type Camera, type Range } from '../geometry/camera';

const LONG_SIDE = 72;
const MIN_MARKER_SIZE = 6;
const ORIGIN_SIZE = 6;

/** The marker's transform on one axis. `start` and `end` are points from the map's edge. */
function getMarkerTransform(start: number, end: number, mapLength: number) {
  'worklet';
  const min = clamp(start, 0, mapLength);
  const max = clamp(end, 0, mapLength);
  return {
    offset: (min + max - mapLength) / 2,
    scale: Math.max(max - min, MIN_MARKER_SIZE) / mapLength,
  };
}

/** Shows where the viewport is on the plate, which a close view of identical pieces does not. */
export const Minimap = memo(({ camera, range }: { camera: SharedValue<Camera>; range: Range }) => {
  const { bounds, frame } = range;
  const { left } = useSafeAreaInsets();
  const scale = LONG_SIDE / Math.max(widthOf(bounds), heightOf(bounds));
  const width = widthOf(bounds) * scale;
  const height = heightOf(bounds) * scale;
  const origin = { left: -bounds.minX * scale, top: -bounds.minY * scale };

  const markerStyle = useAnimatedStyle(() => {
    const { minX, minY, maxX, maxY } = getVisibleBox(camera.get(), frame);
    const x = getMarkerTransform(origin.left + minX * scale, origin.left + maxX * scale, width);
    const y = getMarkerTransform(origin.top + minY * scale, origin.top + maxY * scale, height);
    return {
      transform: [
        { translateX: x.offset },
        { translateY: y.offset },
        { scaleX: x.scale },
        { scaleY: y.scale },
      ],
    };
  });

  return (
    <View
      testID="minimap"
      style={[styles.minimap, { top: frame.top + space.sm, left: left + space.md }]}
    >
      <View style={[styles.plate, { width, height }]}>
        <Animated.View testID="minimap-marker" style={[styles.marker, markerStyle]} />
        <View style={[styles.origin, origin]} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  minimap: {
    position: 'absolute',
    padding: space.sm,
    borderRadius: radius.tag,
    backgroundColor: colors.canvasBar,
    pointerEvents: 'none',
  },
  plate: { backgroundColor: colors.quiet },
  marker: { ...StyleSheet.absoluteFill, ...COMPOSITED, backgroundColor: colors.spark },
  origin: {
    position: 'absolute',
    width: ORIGIN_SIZE,
    height: ORIGIN_SIZE,
    margin: -ORIGIN_SIZE / 2,
    borderRadius: radius.round,
    backgroundColor: colors.onDark,
  },
});
