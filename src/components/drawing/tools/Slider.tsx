import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { colors, radius, size } from '@/constants';
import { inks } from '@/constants/canvas';
import { useSize } from '../stage/useSize';

const THUMB = 28;
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface Props {
  label: string;
  /** A whole number from 1 to `most`. */
  value: number;
  most: number;
  onChange(value: number): void;
}

/** A touch anywhere on the track takes the thumb, since a glove cannot aim for it. */
export function Slider({ label, value, most, onChange }: Props) {
  const [{ width }, onLayout] = useSize();
  const travel = Math.max(1, width - THUMB);

  function moveTo(wanted: number) {
    const next = Math.min(most, Math.max(1, Math.round(wanted)));
    if (next !== value) onChange(next);
  }
  const slide = ({ x }: { x: number }) => moveTo(1 + ((x - THUMB / 2) / travel) * (most - 1));
  const pan = usePanGesture({ runOnJS: true, minDistance: 0, onBegin: slide, onUpdate: slide });
  const left = ((value - 1) / Math.max(1, most - 1)) * travel;

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={1}
        aria-valuemax={most}
        aria-valuenow={value}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          moveTo(nativeEvent.actionName === 'increment' ? value + 1 : value - 1)
        }
        onLayout={onLayout}
        style={styles.slider}
      >
        <View style={styles.track} />
        <View style={[styles.track, styles.done, { width: left + THUMB / 2 }]} />
        <View style={[styles.thumb, { left }]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: { height: size.touch, justifyContent: 'center' },
  track: { height: 6, borderRadius: radius.round, backgroundColor: colors.line },
  done: { position: 'absolute', backgroundColor: inks.cut },
  thumb: {
    position: 'absolute',
    width: THUMB,
    height: THUMB,
    borderRadius: radius.round,
    backgroundColor: colors.action,
  },
});
