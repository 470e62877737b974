import { boxAround } from '@core/drawing/boxes';
import { distance } from '@core/drawing/edges';
import { pathLength } from '@core/drawing/paths';
import type { Path } from '@core/drawing/types';
import { BoxIndex } from './geometry/boxIndex';
import { endsOf, isOpen, LOOSE } from './geometry/contours';
import { describePoint, firstFew, rounded } from './nest';

/** In mm. Open ends that are nearer than this were meant to meet. */
const NEAR_MISS = 3;

/** Says where lines fail to close. One that comes most of the way round was meant as an outline. */
export function openLineWarnings(strays: Path[]): string[] {
  const open = strays.filter(isOpen);
  const ends = new BoxIndex(open.flatMap(endsOf), end => boxAround([end]));
  const gaps: string[] = [];
  const strokes: string[] = [];
  for (const stray of open) {
    const [start, end] = endsOf(stray);
    const gap = ends
      .around(end, NEAR_MISS)
      .map(other => distance(end, other))
      .reduce(
        (least, width) => (width > LOOSE ? Math.min(least, width) : least),
        distance(start, end),
      );
    if (gap < pathLength(stray) / 2) gaps.push(`${describePoint(end)} (by ${rounded(gap)} mm)`);
    else strokes.push(describePoint(end));
  }
  return [
    gaps.length > 0 &&
      `An outline is open at ${firstFew(gaps)}. It is no part, and its holes may be taken for parts.`,
    strokes.length > 0 && `Open lines are drawn but not counted. They end at ${firstFew(strokes)}.`,
  ].filter(warning => warning !== false);
}
