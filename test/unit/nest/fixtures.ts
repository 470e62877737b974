import { decodeDrawing } from '@core/drawing/codec';
import { dxfRecord, dxfSection } from '@dev/nests/writeDxf';
import { inspect } from '@office/jobs/inspect';
import { planNest } from '@office/jobs/planNest';

export const createFile = (name, content) => ({ name, bytes: Buffer.from(content) });

export const createRange = length => [...Array(length).keys()];

/** An ESSI program, which is not drawn. With it, a test's DXF file is the only geometry. */
export const OPAQUE_PROGRAM = createFile('N-1.esi', '5\n+100+100\n6\n7\n+1000+\n8\n63\n');

export const createLine = (x1, y1, x2, y2, fields = {}) =>
  dxfRecord('LINE', fields, { 10: x1, 20: y1 }, { 11: x2, 21: y2 });

export const createCircle = (x, y, radius, fields = {}) =>
  dxfRecord('CIRCLE', fields, { 10: x, 20: y, 40: radius });

/** Each vertex is `[x, y, bulge]`. The polyline is closed unless `fields` sets group 70. */
export const createPolyline = (vertices, fields = {}) =>
  dxfRecord(
    'LWPOLYLINE',
    { 70: 1, ...fields },
    ...vertices.map(([x, y, bulge = 0]) => ({ 10: x, 20: y, 42: bulge })),
  );

const getCorners = (x, y, width, height) => [
  [x, y],
  [x + width, y],
  [x + width, y + height],
  [x, y + height],
];

export const createRectangle = (x, y, width, height, fields = {}) =>
  createPolyline(getCorners(x, y, width, height), fields);

export const createOpenRectangle = (x, y, width, height, gap) =>
  createPolyline([...getCorners(x, y, width, height), [x, y + gap]], { 70: 0 });

export const createText = (x, y, text) => dxfRecord('TEXT', { 10: x, 20: y, 40: 2 }, { 1: text });

export const createBlock = (name, entities, [x, y] = [0, 0]) =>
  dxfRecord('BLOCK', { 2: name, 10: x, 20: y }) + entities.join('') + dxfRecord('ENDBLK');

export const createInsert = (name, x, y, fields = {}) =>
  dxfRecord('INSERT', { 2: name, 10: x, 20: y }, fields);

export const UNIT_CODES = { unstated: 0, inch: 1, mm: 4, metre: 6 };

export const createDxf = (entities, { blocks = [], unitCode = UNIT_CODES.mm } = {}) =>
  createFile(
    'nest.dxf',
    dxfSection('HEADER', `9\n$INSUNITS\n70\n${unitCode}\n`) +
      dxfSection('BLOCKS', blocks.join('')) +
      dxfSection('ENTITIES', entities.join('')) +
      dxfRecord('EOF'),
  );

/** One ISO cut through `points`, with the pierce at the first. */
export const createCut = ([[x, y], ...points]) =>
  [`G0 X${x} Y${y}`, 'M3', ...points.map(point => `G1 X${point[0]} Y${point[1]}`), 'M5'].join('\n');

export const createRectangleCut = (x, y, width, height) =>
  createCut([...getCorners(x, y, width, height), [x, y]]);

export const createProgram = lines => createFile('N-1.nc', [...lines, 'M2', ''].join('\n'));

export const inspectDxf = (entities, options) => inspect(createDxf(entities, options));

export const inspectProgram = (lines, options) => inspect(createProgram(lines), options);

export const STOCK = { material: 'S355J2', thickness: 10, plate: { length: 1000, width: 500 } };

export const planJob = request => planNest({ ...STOCK, program: OPAQUE_PROGRAM, ...request });

export const getQuantities = ({ lines }) =>
  Object.fromEntries(lines.map(({ partNo, qty }) => [partNo, qty]));

/** The part number of each piece in the stored drawing, from left to right. */
export function getDrawnPartNos(plan) {
  const { pieces, partNos } = decodeDrawing(plan.drawing);
  return pieces.sort((a, b) => a.x - b.x).map(({ part }) => partNos[part] ?? null);
}
