import fc from 'fast-check';
import { decodeDrawing } from '@core/drawing/codec';
import { lookAlikeNest } from '@dev/nests';
import { dxfRecord } from '@dev/nests/writeDxf';
import { InputError } from '@office/csv';
import { inspect } from '@office/jobs/inspect';
import { planNest } from '@office/jobs/planNest';
import {
  createBlock,
  createCircle,
  createDxf,
  createFile,
  createInsert,
  createLine,
  createPolyline,
  createProgram,
  createRectangle,
  createText,
} from './fixtures';

const PARAMETERS = { seed: 7, numRuns: 250 };

const NEST = lookAlikeNest(3);

const DXF_WITH_BLOCKS = createDxf(
  [
    createRectangle(-50, -50, 900, 400, { 8: 'PLATE' }),
    createInsert('B', 0, 0, { 41: 1, 42: 1, 50: 10, 70: 2, 71: 1, 44: 150, 45: 0 }),
    dxfRecord('ELLIPSE', { 10: 500, 20: 100, 11: 40, 21: 10, 40: 0.5, 41: 0, 42: 6.283185 }),
    dxfRecord(
      'SPLINE',
      { 71: 2 },
      ...[0, 0, 0, 1, 1, 1].map(knot => ({ 40: knot })),
      { 10: 600, 20: 0 },
      { 10: 650, 20: 90 },
      { 10: 700, 20: 0 },
    ),
    dxfRecord(
      'SPLINE',
      { 70: 1, 71: 3 },
      { 11: 600, 21: 200 },
      { 11: 650, 21: 290 },
      { 11: 700, 21: 200 },
    ),
    createLine(600, 0, 700, 0),
  ],
  {
    blocks: [
      createBlock('A', [createCircle(30, 20, 8, { 230: 1 })]),
      createBlock('B', [
        createPolyline([
          [0, 0],
          [90, 0, 0.5],
          [0, 70],
        ]),
        createInsert('A', 0, 0),
        createText(5, 5, 'P-1'),
      ]),
    ],
  },
);

const PROGRAM_WITH_LOOPS = createProgram([
  ...[
    'G21 G90',
    'G10 L2 P1 X5 Y5 R10',
    'G99 X1 Y0',
    '#<i> = 0',
    'o<part> sub',
    'G0 X#1 Y-5',
    'M3 $0 S1',
  ],
  ...[
    'G1 Y0',
    'X[#1 + 80]',
    'G3 Y40 R20',
    'G1 X#1',
    'G3 Y0 J[-40 * SIN[30]]',
    'M5',
    'o<part> endsub',
  ],
  ...[
    'o1 repeat [2]',
    'o<part> call [#<i> * 150]',
    '#<i> = [#<i> + 1]',
    'o1 endrepeat',
    'G92 X0 Y0',
  ],
]);

const anyToken = fc.oneof(
  fc.constantFrom('', '0', '-1', '0.000001', '1e-300', '1e308', '999999999', 'NaN', 'Infinity'),
  fc.constantFrom('A', 'B', 'INSERT', 'POLYLINE', 'MTEXT', 'ATTRIB', 'ENDSEC', '__proto__'),
  fc.constantFrom('G', 'M', 'X', 'I', 'R', '#', '[', '(', '\n', '\0'),
  fc.integer({ min: -100, max: 300 }).map(String),
);

/** Replaces up to four of the file's words and numbers. */
function mutateFile({ name, bytes }) {
  // The capture group puts the tokens at the odd indexes.
  const segments = bytes.toString().split(/([a-z]+|-?[\d.]+)/i);
  const anyIndex = fc.noBias(fc.nat((segments.length - 3) / 2)).map(index => 2 * index + 1);
  return fc.array(fc.tuple(anyIndex, anyToken), { minLength: 1, maxLength: 4 }).map(edits => {
    const replacements = new Map(edits);
    return createFile(
      name,
      segments.map((text, index) => replacements.get(index) ?? text).join(''),
    );
  });
}

/** Fails on any error but `InputError`, and if the mutations are so destructive that none is read. */
function expectResultOrRefusal(anyFile, checkFile) {
  let resultCount = 0;
  const property = fc.property(anyFile, file => {
    try {
      checkFile(file);
      resultCount++;
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
    }
  });
  fc.assert(property, PARAMETERS);
  expect(resultCount).toBeGreaterThan(0);
}

test.each([
  ['DXF file of loose entities', NEST.drawing, {}],
  ['DXF file with blocks and splines', DXF_WITH_BLOCKS, {}],
  ['program', NEST.program, {}],
  ['program with loops', PROGRAM_WITH_LOOPS, {}],
  ['eia program', PROGRAM_WITH_LOOPS, { dialect: 'eia', torch: { on: 3, off: 5 } }],
])('a mutated %s gives finite, non-negative figures or a refusal', (_, original, options) => {
  expectResultOrRefusal(mutateFile(original), file => {
    const figures = Object.values(inspect(file, options)).filter(
      value => typeof value === 'number',
    );
    expect(figures.filter(figure => !(figure >= 0 && figure < Infinity))).toEqual([]);
  });
});

test.each(['drawing', 'program'])(
  'a job with a mutated %s gives a decodable drawing or a refusal',
  field => {
    expectResultOrRefusal(mutateFile(NEST[field]), file => {
      const { drawing } = planNest({ ...NEST, [field]: file });
      expect(decodeDrawing(drawing).pieces.length).toBeGreaterThan(0);
    });
  },
);

test('random bytes are refused', () => {
  const property = fc.property(fc.uint8Array({ maxLength: 300, size: 'max' }), bytes => {
    expect(() => inspect(createFile('random.nc', bytes))).toThrow(InputError);
  });
  fc.assert(property, PARAMETERS);
});
