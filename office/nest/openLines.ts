import { distance } from '@core/drawing/edges';
import { pathLength } from '@core/drawing/paths';
import type { Path } from '@core/drawing/types';
import { endsOf, isOpen } from './geometry/contours';
import { describePoint, firstFew, rounded } from './nest';

/** Says where lines fail to close. One that comes most of the way round was meant as an outline. */
export function openLineWarnings(strays: Path[]): string[] {
  const gaps: string[] = [];
  const strokes: string[] = [];
  for (const stray of strays.filter(isOpen)) {
    const [start, end] = endsOf(stray);
    const gap = distance(start, end);
    if (gap < pathLength(stray) / 2) gaps.push(`${describePoint(end)} (by ${rounded(gap)} mm)`);
    else strokes.push(describePoint(end));
  }
  return [
    gaps.length > 0 &&
      `An outline is open at ${firstFew(gaps)}. It is no part, and its holes may be taken for parts.`,
    strokes.length > 0 && `Open lines are drawn but not counted. They end at ${firstFew(strokes)}.`,
  ].filter(warning => warning !== false);
}
