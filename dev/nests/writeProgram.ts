import { arcOf, distance, forEachEdge, pointAlong } from '@core/drawing/edges';
import { pathLength } from '@core/drawing/paths';
import { placePath } from '@core/drawing/placement';
import type { Path, Point } from '@core/drawing/types';
import type { Layout } from './layout';

const CODES = {
  iso: { cut: ['M03', 'M05'], mark: ['M03 $1', 'M05 $1'] },
  eia: { cut: ['M07', 'M08'], mark: ['M09', 'M10'] },
};

export interface ProgramHeading {
  jobNo: string;
  material: string;
  thickness: number;
  dialect: keyof typeof CODES;
}

const mm = (length: number) => +length.toFixed(3);
const at = ({ x, y }: Point) => `X${mm(x)} Y${mm(y)}`;

/** The torch pierces in the scrap, to the right of the edge, and runs in to it. */
function withLeadIn(contour: Path): Path {
  const [start, next] = contour.vertices;
  const ahead = pointAlong(start, next, 0.001);
  const reach = Math.min(6, pathLength(contour) / 10) / distance(start, ahead);
  const pierce = {
    x: start.x + (ahead.y - start.y) * reach,
    y: start.y - (ahead.x - start.x) * reach,
    bulge: 0,
  };
  return { vertices: [pierce, ...contour.vertices, start], closed: false };
}

function trace(path: Path, [on, off]: string[]): string[] {
  const lines = [`G00 ${at(path.vertices[0])}`, on];
  forEachEdge(path, (from, to) => {
    if (from.bulge === 0) return lines.push(`G01 ${at(to)}`);
    const centre = arcOf(from, to);
    const offset = `I${mm(centre.x - from.x)} J${mm(centre.y - from.y)}`;
    return lines.push(`${from.bulge > 0 ? 'G03' : 'G02'} ${at(to)} ${offset}`);
  });
  return [...lines, off];
}

export function writeProgram({ plate, pieces }: Layout, heading: ProgramHeading): string {
  const { cut, mark } = CODES[heading.dialect];
  const body = pieces.flatMap(piece => {
    const { outline, holes, marks = [] } = piece.profile;
    return [
      `(Part: ${piece.partNo})`,
      ...marks.flatMap(path => trace(placePath(path, piece), mark)),
      ...[...holes, outline].flatMap(contour => [
        piece.mirrored ? 'G41' : 'G42',
        ...trace(placePath(withLeadIn(contour), piece), cut),
        'G40',
      ]),
    ];
  });
  return [
    `(${heading.jobNo})`,
    `(MATERIAL: ${heading.material})`,
    `(THICKNESS: ${heading.thickness})`,
    `(SHEET SIZE: ${plate.length} x ${plate.width})`,
    'G21',
    'G90',
    ...body,
    'M02',
    '',
  ].join('\r\n');
}
