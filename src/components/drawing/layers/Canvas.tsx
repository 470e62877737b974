import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { COMPOSITED } from '@/constants/canvas';
import type { Size } from '../geometry/camera';
import { STEPS_PER_POINT } from '../geometry/trace';

interface CanvasProps {
  size: Size;
  /** Covers another canvas, and is rasterised separately from it. */
  overlay?: boolean;
  children: ReactNode;
}

export function Canvas({ size: { width, height }, overlay, children }: CanvasProps) {
  const viewBox = `0 0 ${width * STEPS_PER_POINT} ${height * STEPS_PER_POINT}`;
  const svg = (
    <Svg width="100%" height="100%" viewBox={viewBox}>
      {children}
    </Svg>
  );
  return overlay ? <View style={styles.overlay}>{svg}</View> : svg;
}

interface InkProps {
  /** Path data, as geometry/trace writes it. */
  data: string;
  /** The line's colour. */
  color?: string;
  /** In points, as are the dashes. */
  width?: number;
  dashes?: number[];
  /** Round ends and corners cost more to paint, and show only on a wide line. */
  round?: boolean;
  fill?: string;
  fillOpacity?: number;
}

/** All that shares a pen is one path, because a phone makes a native view of each SVG element. */
export function Ink({ data, color, width = 1, dashes, round, fill, fillOpacity }: InkProps) {
  if (data === '') return null;
  return (
    <Path
      d={data}
      fill={fill ?? 'none'}
      fillOpacity={fillOpacity}
      fillRule="evenodd"
      stroke={color}
      strokeWidth={width * STEPS_PER_POINT}
      strokeDasharray={dashes?.map(dash => dash * STEPS_PER_POINT)}
      strokeLinecap={round ? 'round' : undefined}
      strokeLinejoin={round ? 'round' : 'bevel'}
    />
  );
}

const styles = StyleSheet.create({ overlay: { ...StyleSheet.absoluteFill, ...COMPOSITED } });
