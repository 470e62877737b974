import { boxAround, centreOf } from '@core/drawing/boxes';
import { distance } from '@core/drawing/edges';
import type { Point } from '@core/drawing/types';
import { colors, typography } from '@/constants';
import { inks } from '@/constants/canvas';
import { formatMm } from '@/utils';
import type { Lens } from '../geometry/lens';
import { dotAt, lineThrough } from '../geometry/trace';
import { Ink } from './Canvas';
import { Caption } from './Caption';

interface Props {
  ends: Point[];
  lens: Lens;
}

/** On a shorter line, in points, the length would cover the ends. */
const ROOM_FOR_LENGTH = 130;

export function MeasureLine({ ends, lens }: Props) {
  const points = ends.map(lens.project);
  const dots = points.map(dotAt).join('');
  return (
    <>
      {points.length === 2 && <Ink data={lineThrough(points)} color={inks.measure} width={2} />}
      <Ink data={dots} color={inks.measure} width={12} round />
      <Ink data={dots} color={colors.action} width={5} round />
    </>
  );
}

export function MeasureLength({ ends, lens }: Props) {
  if (ends.length < 2) return null;
  const length = distance(ends[0], ends[1]);
  const span = boxAround(ends.map(lens.project));
  const { x, y } = centreOf(span);
  return (
    <Caption
      x={x}
      y={length / lens.mmPerPoint < ROOM_FOR_LENGTH ? span.minY - 22 : y}
      text={formatMm(length, 1)}
      fontSize={typography.label.fontSize}
      color={colors.action}
      background={inks.measure}
    />
  );
}
