import { arcOf, forEachEdge, TURN } from '@core/drawing/edges';
import { place, placePath } from '@core/drawing/placement';
import type { Path, Point, Vertex } from '@core/drawing/types';
import type { LaidPiece, Layout } from './layout';

/** A record of a DXF file, from its fields by group code. */
export function dxfRecord(type: string, ...fields: Record<number, string | number>[]): string {
  const lines = fields
    .flatMap(group => Object.entries(group))
    .flatMap(([code, value]) => [code, typeof value === 'number' ? +value.toFixed(6) : value]);
  return [0, type, ...lines, ''].join('\n');
}

export const dxfSection = (name: string, ...records: string[]) =>
  dxfRecord('SECTION', { 2: name }) + records.join('') + dxfRecord('ENDSEC');

const degrees = (radians: number) => (radians * 360) / TURN;

function edgeRecord(from: Vertex, to: Point, layer: string): string {
  if (from.bulge === 0) {
    return dxfRecord('LINE', { 8: layer, 10: from.x, 20: from.y }, { 11: to.x, 21: to.y });
  }
  const { x, y, radius, start, sweep } = arcOf(from, to);
  const [first, last] = [start, start + sweep].sort((a, b) => a - b).map(degrees);
  return dxfRecord('ARC', { 8: layer, 10: x, 20: y, 40: radius, 50: first, 51: last });
}

/** A path as the loose lines, arcs or circle that CAM systems export. */
export function looseRecords(path: Path, layer = 'CUT'): string[] {
  const [first, second, third] = path.vertices;
  if (path.closed && !third && first.bulge === second.bulge && Math.abs(first.bulge) === 1) {
    const { x, y, radius } = arcOf(first, second);
    return [dxfRecord('CIRCLE', { 8: layer, 10: x, 20: y, 40: radius })];
  }
  const records: string[] = [];
  forEachEdge(path, (from, to) => records.push(edgeRecord(from, to, layer)));
  return records;
}

export function pieceRecords(piece: LaidPiece): string[] {
  const { outline, holes, label, marks = [], bends = [] } = piece.profile;
  const layers = { CUT: [outline, ...holes], MARK: marks, BEND: bends };
  const { x, y } = place(label, piece);
  return [
    ...Object.entries(layers).flatMap(([layer, paths]) =>
      paths.flatMap(path => looseRecords(placePath(path, piece), layer)),
    ),
    dxfRecord('TEXT', { 8: 'LABEL', 10: x, 20: y, 40: 8 }, { 1: piece.partNo }),
  ];
}

export function writeDxf({ plate: { length, width }, pieces }: Layout): string {
  const plate = dxfRecord(
    'LWPOLYLINE',
    { 8: 'PLATE', 70: 1, 90: 4 },
    { 10: 0, 20: 0 },
    { 10: length, 20: 0 },
    { 10: length, 20: width },
    { 10: 0, 20: width },
  );
  return (
    dxfSection('HEADER', '9\n$ACADVER\n1\nAC1021\n9\n$INSUNITS\n70\n4\n') +
    dxfSection('ENTITIES', plate, pieces.flatMap(pieceRecords).join('')) +
    dxfRecord('EOF')
  );
}
