import { boxHolds, grownBy, heightOf, unionOf, widthOf } from '@core/drawing/boxes';
import { TURN } from '@core/drawing/edges';
import { distanceToPath, flatten, pathBounds } from '@core/drawing/paths';
import { IN_PLACE, place, placePath } from '@core/drawing/placement';
import type { Box, Placement } from '@core/drawing/types';
import type { Profile } from './profiles';

export interface LaidPiece extends Placement {
  partNo: string;
  profile: Profile;
}

export interface Layout {
  plate: { length: number; width: number };
  /** In cutting order. */
  pieces: LaidPiece[];
}

export interface Order {
  partNo: string;
  profile: Profile;
  most: number;
}

const GAP = 14;

const boundsOf = (pieces: LaidPiece[]) =>
  unionOf(pieces.map(piece => pathBounds(placePath(piece.profile.outline, piece))));

const moved = (pieces: LaidPiece[], by: Placement) =>
  pieces.map(piece => ({ ...piece, ...place(piece, by), angle: piece.angle + by.angle }));

/** A piece and its upturned twin, pushed together, as gussets and lugs are nested. */
function pair(piece: LaidPiece): LaidPiece[] {
  const { outline } = piece.profile;
  const { maxX, minY, maxY } = pathBounds(outline);
  const twin = { ...piece, angle: TURN / 2, x: 2 * maxX + GAP, y: minY + maxY };
  const points = flatten(outline, 0.5);
  const isClear = () =>
    points.every(point => distanceToPath(outline, place(point, twin)) > GAP + 2);
  while (isClear()) twin.x -= 2;
  return [piece, twin];
}

/** The largest boxes that are left of the free ones around a taken one. */
function without(free: Box[], taken: Box): Box[] {
  const left = free
    .flatMap(box => [
      { ...box, maxX: Math.min(box.maxX, taken.minX) },
      { ...box, minX: Math.max(box.minX, taken.maxX) },
      { ...box, maxY: Math.min(box.maxY, taken.minY) },
      { ...box, minY: Math.max(box.minY, taken.maxY) },
    ])
    .filter(box => widthOf(box) > GAP && heightOf(box) > GAP)
    .sort((a, b) => widthOf(b) * heightOf(b) - widthOf(a) * heightOf(a));
  return left
    .filter((box, at) => left.findIndex(other => boxHolds(other, box)) === at)
    .sort((a, b) => a.minX - b.minX || a.minY - b.minY);
}

function firstFit(free: Box[], groups: LaidPiece[][]): LaidPiece[] {
  for (const group of groups) {
    const ways = [group, moved(group, { ...IN_PLACE, angle: TURN / 4 })];
    for (const room of free) {
      for (const way of ways) {
        const box = boundsOf(way);
        if (widthOf(box) > widthOf(room) || heightOf(box) > heightOf(room)) continue;
        return moved(way, { ...IN_PLACE, x: room.minX - box.minX, y: room.minY - box.minY });
      }
    }
  }
  return [];
}

function fill(room: Box, orders: Order[]): LaidPiece[] {
  const laid: LaidPiece[] = [];
  let free = [room];
  for (const { partNo, profile, most } of orders) {
    const single = [{ ...IN_PLACE, partNo, profile }];
    const twins = pair(single[0]);
    const interlocks = widthOf(boundsOf(twins)) < 1.9 * widthOf(boundsOf(single));
    for (let count = 0; count < most;) {
      const group = firstFit(free, interlocks ? [twins, single] : [single]);
      if (group.length === 0) break;
      laid.push(...group);
      count += group.length;
      free = without(free, grownBy(boundsOf(group), GAP));
    }
  }
  return laid;
}

/** Up one strip of the plate and down the next, as a CAM system keeps travel short. */
function cuttingOrder(piece: LaidPiece): number {
  const { x, y } = place(piece.profile.label, piece);
  const strip = Math.floor(x / 500);
  return strip * 1e5 + (strip % 2 === 0 ? y : -y);
}

/** Fills a plate with each order in turn. Those with no limit also go into the others' bores. */
export function layOut(plate: Layout['plate'], orders: Order[]): Layout {
  const usable = grownBy({ minX: 0, minY: 0, maxX: plate.length, maxY: plate.width }, -GAP);
  const fillers = orders.filter(order => order.most === Infinity);
  const pieces = fill(usable, orders)
    .sort((a, b) => cuttingOrder(a) - cuttingOrder(b))
    .flatMap(host => {
      const centre = { minX: host.x, minY: host.y, maxX: host.x, maxY: host.y };
      const inBore = grownBy(centre, ((host.profile.bore ?? 0) - GAP) * Math.SQRT1_2);
      return widthOf(inBore) > 0 ? [...fill(inBore, fillers), host] : [host];
    });
  return { plate, pieces };
}
