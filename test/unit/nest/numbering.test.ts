import { decodeDrawing } from '@core/drawing/codec';
import { encloses } from '@core/drawing/paths';
import { place, unplace } from '@core/drawing/placement';
import { lookAlikeNest } from '@dev/nests';
import { dxfRecord } from '@dev/nests/writeDxf';
import { planNest } from '@office/jobs/planNest';
import {
  createBlock,
  createCircle,
  createDxf,
  createFile,
  createInsert,
  createProgram,
  createRectangle,
  createRectangleCut,
  createText,
  getDrawnPartNos,
  getQuantities,
  OPAQUE_PROGRAM,
  planJob,
} from './fixtures';

const LARGE = createRectangle(0, 0, 100, 50);
const LARGE_ROTATED = createRectangle(200, 0, 50, 100);
const SMALL = createRectangle(400, 0, 60, 40);

const planDrawing = (entities, { blocks, csv } = {}) =>
  planJob({
    drawing: createDxf(entities, { blocks }),
    partList: csv && createFile('parts.csv', csv),
  });

describe('200 look-alikes that differ by 2 mm', () => {
  const nest = lookAlikeNest(200);
  const expectedPartNos = nest.pieces.map(piece => piece.partNo);

  /** The stored part number at the position of each generated piece. */
  function getPartNosByPosition(request) {
    const { pieces, shapes, partNos } = decodeDrawing(planNest(request).drawing);
    return nest.pieces.map(generated => {
      const point = place(generated.profile.label, generated);
      const piece = pieces.find(each => encloses(shapes[each.shape].outline, unplace(point, each)));
      return partNos[piece.part];
    });
  }

  test.each([
    ['the DXF file and the program', nest],
    ['the DXF file alone', { ...nest, program: OPAQUE_PROGRAM }],
    ['the program alone', { ...nest, drawing: undefined }],
  ])('each get their own number from %s', (_, request) => {
    expect(getPartNosByPosition(request)).toEqual(expectedPartNos);
  });

  test('are grouped into the same parts without any label', () => {
    const program = createFile('N-1.nc', nest.program.bytes.toString().replace(/\(Part.*/g, ''));
    const partNos = getPartNosByPosition({ ...nest, program, drawing: undefined });
    const getGroupIndexes = numbers => numbers.map(partNo => numbers.indexOf(partNo));
    expect(getGroupIndexes(partNos)).toEqual(getGroupIndexes(expectedPartNos));
  });
});

describe('without a part list', () => {
  const blocks = [createBlock('BL-7', [LARGE])];

  test('takes the block name', () => {
    expect(getDrawnPartNos(planDrawing([createInsert('BL-7', 0, 0)], { blocks }))).toEqual([
      'BL-7',
    ]);
  });

  test.each(['*U12', 'Block_1', 'SKETCH022'])('ignores the generated block name %s', name => {
    const plan = planDrawing([createInsert(name, 0, 0)], { blocks: [createBlock(name, [LARGE])] });
    expect(getDrawnPartNos(plan)).toEqual(['N-1-1']);
  });

  test('prefers a text inside the outline to the block name', () => {
    const entities = [createInsert('BL-7', 0, 0), createText(10, 10, 'TX-1')];
    expect(getDrawnPartNos(planDrawing(entities, { blocks }))).toEqual(['TX-1']);
  });

  test('strips MTEXT formatting', () => {
    const text = dxfRecord('MTEXT', { 10: 10, 20: 10 }, { 1: '{\\fArial|b1;TX-1}\\PQty: 4' });
    expect(getDrawnPartNos(planDrawing([LARGE, text]))).toEqual(['TX-1']);
  });

  test.each(['4 pcs', 'S355J2', 't=10', 'Student edition, for instructional use only'])(
    'does not take "%s" for a part number',
    text => {
      expect(getDrawnPartNos(planDrawing([LARGE, createText(10, 10, text)]))).toEqual(['N-1-1']);
    },
  );

  test('gives a text to the part inside a hole, not to the surrounding part', () => {
    const circles = [
      createCircle(100, 100, 90),
      createCircle(100, 100, 60),
      createCircle(110, 100, 30),
    ];
    const texts = [createText(100, 170, 'RING-1'), createText(100, 100, 'DISC-1')];
    expect(getDrawnPartNos(planDrawing([...circles, ...texts]))).toEqual(['RING-1', 'DISC-1']);
  });

  test('copies the only label of a shape to its unlabelled pieces', () => {
    const plan = planDrawing([LARGE, LARGE_ROTATED, createText(10, 10, 'A-1')]);
    expect(getQuantities(plan)).toEqual({ 'A-1': 2 });
  });

  test('leaves a piece with two numbers unmatched, and warns', () => {
    const texts = [
      createText(10, 10, 'A-1'),
      createText(10, 30, 'A-2'),
      createText(410, 10, 'B-1'),
    ];
    const plan = planDrawing([LARGE, SMALL, ...texts]);
    expect(getDrawnPartNos(plan)).toEqual([null, 'B-1']);
    expect(plan.warnings).toContainEqual(
      expect.stringContaining('X50 Y25, so they are drawn plain'),
    );
  });

  test('numbers unnamed shapes from the job, largest first', () => {
    expect(getDrawnPartNos(planDrawing([SMALL, LARGE, LARGE_ROTATED]))).toEqual([
      'N-1-1',
      'N-1-1',
      'N-1-2',
    ]);
  });

  test('adds suffixes to one comment over several shapes', () => {
    const program = createProgram([
      '(Part: KIT)',
      createRectangleCut(0, 0, 100, 50),
      createRectangleCut(400, 0, 60, 40),
    ]);
    expect(getDrawnPartNos(planJob({ program }))).toEqual(['KIT-1', 'KIT-2']);
  });

  test('drops the copy index from a comment', () => {
    const program = createProgram([
      '(Part: LUG)',
      createRectangleCut(0, 0, 100, 50),
      '(Part: LUG[1])',
      createRectangleCut(200, 0, 100, 50),
    ]);
    expect(getQuantities(planJob({ program }))).toEqual({ LUG: 2 });
  });

  test("names an unlabelled DXF outline from the program's comment", () => {
    const program = createProgram(['(Part: LUG)', createRectangleCut(0, 0, 100, 50)]);
    expect(getDrawnPartNos(planJob({ program, drawing: createDxf([LARGE]) }))).toEqual(['LUG']);
  });
});

describe('with a part list', () => {
  const labelledPart = [LARGE, createText(10, 10, 'a-1')];

  test('uses the listed spelling of a label', () => {
    expect(getDrawnPartNos(planDrawing(labelledPart, { csv: 'Part,Qty\nA-1,1' }))).toEqual(['A-1']);
  });

  test('matches an unlabelled shape by quantity and size', () => {
    const csv = 'Part,Qty,Length,Width\nB-1,1,60,40\nA-1,2,100,50';
    expect(getDrawnPartNos(planDrawing([LARGE, LARGE_ROTATED, SMALL], { csv }))).toEqual([
      'A-1',
      'A-1',
      'B-1',
    ]);
  });

  test('leaves a shape that fits two rows unmatched', () => {
    const csv = 'Part,Qty,Length,Width\nA-1,1,100,50\nB-1,1,60,40\nB-2,1,60,40';
    expect(getDrawnPartNos(planDrawing([LARGE, SMALL], { csv }))).toEqual(['A-1', null]);
  });

  test('takes the quantity from the nest, and warns of the difference', () => {
    const plan = planDrawing(labelledPart, { csv: 'Part,Qty\nA-1,5' });
    expect(getQuantities(plan)).toEqual({ 'A-1': 1 });
    expect(plan.warnings).toContainEqual(expect.stringContaining('A-1 (5 listed, 1 in the nest)'));
  });

  test('warns of a column that it does not read', () => {
    const { warnings } = planDrawing(labelledPart, { csv: 'Part,Qty,Finish\nA-1,1,Painted' });
    expect(warnings).toContain('Columns not read: "Finish".');
  });

  test('refuses a duplicate part number', () => {
    expect(() => planDrawing(labelledPart, { csv: 'Part,Qty\nA-1,1\na-1,2' })).toThrow(
      'listed twice',
    );
  });
});
