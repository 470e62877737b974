import type { Point } from '@core/drawing/types';
import { colors } from '@/constants';
import { inks } from '@/constants/canvas';
import { ORIGIN } from '../geometry/cuts';
import type { Lens } from '../geometry/lens';
import { dotAt, lineThrough } from '../geometry/trace';
import { Ink } from './Canvas';
import { Caption } from './Caption';

const ARROW = 34;

/** Each axis by where a point lies that is so far along it, and so far into the plate. */
const AXES = [
  { name: 'X', color: inks.xAxis, at: (along: number, into: number) => ({ x: along, y: into }) },
  { name: 'Y', color: inks.yAxis, at: (along: number, into: number) => ({ x: into, y: along }) },
];

/** The mark keeps its size on the screen, so it is laid out in points from the origin. */
const fromOrigin = ({ x, y }: Point, lens: Lens) =>
  lens.project({ x: x * lens.mmPerPoint, y: y * lens.mmPerPoint });

export function OriginArrows({ lens }: { lens: Lens }) {
  const line = (...points: Point[]) => lineThrough(points.map(point => fromOrigin(point, lens)));
  return (
    <>
      {AXES.map(({ name, color, at }) => {
        const head = line(at(ARROW - 6, -4), at(ARROW, 0), at(ARROW - 6, 4));
        return (
          <Ink key={name} data={line(ORIGIN, at(ARROW, 0)) + head} color={color} width={2} round />
        );
      })}
      <Ink data={dotAt(lens.project(ORIGIN))} color={colors.onDark} width={8} round />
    </>
  );
}

export const OriginNames = ({ lens }: { lens: Lens }) =>
  AXES.map(({ name, color, at }) => (
    <Caption key={name} {...fromOrigin(at(ARROW + 8, -6.5), lens)} text={name} color={color} />
  ));
