import { distance } from '@core/drawing/edges';
import { pathLength } from '@core/drawing/paths';
import { IN_PLACE, place, placePath } from '@core/drawing/placement';
import type { Path, Placement, Point, Stroke } from '@core/drawing/types';
import { SAME_SHAPE } from './shapes';

/** A missed repeat costs only bytes, so the search for one is short. */
const MOST_TRIED = 24;

const heading = (from: Point, to: Point) => Math.atan2(to.y - from.y, to.x - from.x);

/** How to lay a path that starts at the origin over another, vertex for vertex. */
function placeOver({ vertices: ours }: Path, { vertices: theirs }: Path): Placement | undefined {
  const reach = ours.map(vertex => distance(ours[0], vertex));
  const far = reach.reduce((best, length, at) => (length > reach[best] ? at : best), 0);
  const turn = heading(theirs[0], theirs[far]) - heading(ours[0], ours[far]);
  const fits = (placement: Placement) =>
    ours.every((vertex, at) => {
      const halfChord = distance(vertex, ours[(at + 1) % ours.length]) / 2;
      const bow = Math.abs(vertex.bulge - theirs[at].bulge) * halfChord;
      return distance(place(vertex, placement), theirs[at]) + bow <= SAME_SHAPE;
    });
  const { x, y } = theirs[0];
  return [0, turn].map(angle => ({ x, y, angle, mirrored: false })).find(fits);
}

/** Keeps each path once, however often it is cut or marked. Its start and direction are kept too. */
export class StrokePaths {
  readonly paths: Path[] = [];
  private readonly alike = new Map<string, number[]>();

  strokeFor(drawn: Path): Stroke {
    const key = [drawn.closed, drawn.vertices.length, Math.round(pathLength(drawn))].join();
    const candidates = this.alike.get(key) ?? [];
    for (const path of candidates) {
      const placement = placeOver(this.paths[path], drawn);
      if (placement) return { ...placement, path };
    }
    const { x, y } = drawn.vertices[0];
    const path = this.paths.push(placePath(drawn, { ...IN_PLACE, x: -x, y: -y })) - 1;
    this.alike.set(key, [path, ...candidates].slice(0, MOST_TRIED));
    return { ...IN_PLACE, x, y, path };
  }
}
