import { decodeDrawing } from '@core/drawing/codec';
import { dxfRecord } from '@dev/nests/writeDxf';
import { inspect } from '@office/jobs/inspect';
import { readDxf } from '@office/nest/dxf/readDxf';
import {
  createBlock,
  createCircle,
  createDxf,
  createFile,
  createInsert,
  createLine,
  createOpenRectangle,
  createPolyline,
  createRectangle,
  inspectDxf,
  planJob,
  UNIT_CODES,
} from './fixtures';

const RECTANGLE = createRectangle(0, 0, 100, 50);
const RECTANGLE_LINES = [
  createLine(100, 50, 100, 0),
  createLine(0, 50, 0, 0),
  createLine(0, 0, 100, 0),
  createLine(0, 50, 100, 50),
];
const RECTANGLE_FIGURES = { parts: 1, holes: 0, netAreaMm2: 5000, perimeterMm: 300 };

const getBounds = (entities, blocks) => readDxf(createDxf(entities, { blocks }).bytes, {}).bounds;

const matchBox = (minX, minY, maxX, maxY) => ({
  minX: expect.closeTo(minX),
  minY: expect.closeTo(minY),
  maxX: expect.closeTo(maxX),
  maxY: expect.closeTo(maxY),
});

describe('curves', () => {
  const diameter = createLine(-10, 0, 10, 0);
  const parabola = dxfRecord(
    'SPLINE',
    { 71: 2 },
    ...[0, 0, 0, 1, 1, 1].map(knot => ({ 40: knot })),
    { 10: -10, 20: 0 },
    { 10: 0, 20: 30 },
    { 10: 10, 20: 0 },
  );
  const legacyPolyline = [
    dxfRecord('POLYLINE', { 70: 1 }),
    dxfRecord('VERTEX', { 10: 10, 20: 0, 42: 1 }),
    dxfRecord('VERTEX', { 10: -10, 20: 0 }),
    dxfRecord('SEQEND'),
  ];

  test.each([
    ['CIRCLE', [createCircle(0, 0, 10)], 100 * Math.PI],
    ['ARC', [diameter, dxfRecord('ARC', { 10: 0, 20: 0, 40: 10, 50: 180, 51: 0 })], 50 * Math.PI],
    [
      'LWPOLYLINE',
      [
        createPolyline([
          [10, 0, 1],
          [-10, 0],
        ]),
      ],
      50 * Math.PI,
    ],
    ['POLYLINE', legacyPolyline, 50 * Math.PI],
    ['ELLIPSE', [dxfRecord('ELLIPSE', { 10: 0, 20: 0, 11: 12, 21: 16, 40: 0.5 })], 200 * Math.PI],
    ['SPLINE', [diameter, parabola], 200],
  ])('measures the area inside a %s', (_, entities, expectedArea) => {
    expect(inspectDxf(entities).netAreaMm2).toBeCloseTo(expectedArea, 0);
  });

  test('mirrors a circle with a negative extrusion', () => {
    expect(getBounds([createCircle(30, 0, 5, { 230: -1 })])).toEqual(matchBox(-35, -5, -25, 5));
  });

  test('does not mirror a line with a negative extrusion', () => {
    expect(getBounds([createLine(10, 0, 30, 5, { 230: -1 })])).toEqual(matchBox(10, 0, 30, 5));
  });
});

describe('outlines', () => {
  test('joins loose lines in any order and direction', () => {
    expect(inspectDxf(RECTANGLE_LINES)).toMatchObject({ ...RECTANGLE_FIGURES, warnings: [] });
  });

  test('counts duplicated lines and outlines once', () => {
    const entities = [...RECTANGLE_LINES, ...RECTANGLE_LINES, RECTANGLE];
    expect(inspectDxf(entities)).toMatchObject(RECTANGLE_FIGURES);
  });

  test('closes a gap under 0.1 mm', () => {
    expect(inspectDxf([createOpenRectangle(0, 0, 100, 50, 0.09)])).toMatchObject({
      parts: 1,
      warnings: [],
    });
  });

  test('warns of a wider gap, with its position', () => {
    expect(inspectDxf([createOpenRectangle(20, 30, 100, 50, 0.5)]).warnings).toEqual([
      expect.stringContaining('open at X20 Y30.5 (by 0.5 mm)'),
    ]);
  });

  test('does not count the holes of an open outline as parts', () => {
    const entities = [createOpenRectangle(0, 0, 100, 50, 0.5), createCircle(50, 25, 5)];
    expect(inspectDxf(entities)).toMatchObject({ parts: 0, netAreaMm2: 0 });
  });

  test('does not count a stray line', () => {
    expect(inspectDxf([RECTANGLE, createLine(10, 10, 40, 20)])).toMatchObject(RECTANGLE_FIGURES);
  });

  test('finds a part inside a hole', () => {
    const entities = [40, 30, 20, 10].map(radius => createCircle(0, 0, radius));
    expect(inspectDxf(entities)).toMatchObject({ parts: 2, holes: 2 });
  });

  test.each([
    [
      'once',
      createPolyline(
        [
          [100, 0],
          [200, 0],
          [200, 50],
          [100, 50],
        ],
        { 70: 0 },
      ),
    ],
    ['twice', createRectangle(100, 0, 100, 50)],
  ])('separates two parts whose shared edge is drawn %s', (_, neighbour) => {
    expect(inspectDxf([...RECTANGLE_LINES, neighbour])).toMatchObject({
      parts: 2,
      netAreaMm2: 10_000,
      perimeterMm: 600,
    });
  });

  test('closes an outline that ends on the middle of another edge', () => {
    const neighbour = createPolyline(
      [
        [100, 10],
        [150, 10],
        [150, 30],
        [100, 30],
      ],
      { 70: 0 },
    );
    expect(inspectDxf([RECTANGLE, neighbour])).toMatchObject({ parts: 2, netAreaMm2: 6000 });
  });

  test('warns of outlines that cross', () => {
    expect(inspectDxf([RECTANGLE, createCircle(100, 25, 20)]).warnings).toEqual([
      expect.stringContaining('cross each other'),
    ]);
  });

  test('does not subtract the overlap of two holes twice', () => {
    const holes = [createRectangle(2, 2, 80, 40), createRectangle(20, 8, 78, 40)];
    expect(inspectDxf([RECTANGLE, ...holes]).netAreaMm2).toBeGreaterThan(0);
  });
});

describe('blocks', () => {
  const block = createBlock('A', [createRectangle(10, 10, 40, 20)], [10, 10]);

  test.each([
    ['translated', {}, matchBox(100, 0, 140, 20)],
    ['rotated', { 50: 90 }, matchBox(80, 0, 100, 40)],
    ['mirrored', { 41: -1 }, matchBox(60, 0, 100, 20)],
    ['arrayed', { 70: 3, 71: 2, 44: 50, 45: 30 }, matchBox(100, 0, 240, 50)],
  ])('positions a %s insert by its base point', (_, fields, expectedBounds) => {
    expect(getBounds([createInsert('A', 100, 0, fields)], [block])).toEqual(expectedBounds);
  });

  test('positions a nested insert by both base points', () => {
    const outerBlock = createBlock('B', [createInsert('A', 25, 5)], [5, 5]);
    const bounds = getBounds([createInsert('B', 100, 0, { 50: 90 })], [block, outerBlock]);
    expect(bounds).toEqual(matchBox(80, 20, 100, 60));
  });

  test('turns a circle into an ellipse under a non-uniform scale', () => {
    const blocks = [createBlock('C', [createCircle(0, 0, 10)])];
    const { netAreaMm2 } = inspectDxf([createInsert('C', 0, 0, { 41: 2 })], { blocks });
    expect(netAreaMm2).toBeCloseTo(200 * Math.PI, 0);
  });
});

describe('layers', () => {
  const markedPart = [
    RECTANGLE,
    createCircle(20, 20, 5, { 8: 'ETCH' }),
    createLine(50, 0, 50, 50, { 8: 'BendLines' }),
  ];

  test('excludes marking and bend lines from the figures', () => {
    expect(inspectDxf(markedPart)).toMatchObject(RECTANGLE_FIGURES);
  });

  test('keeps marking and bend lines in the stored drawing', () => {
    const { marks, bends } = decodeDrawing(planJob({ drawing: createDxf(markedPart) }).drawing);
    expect([marks.length, bends.length]).toEqual([1, 1]);
  });

  test('counts a plate layer in the size only', () => {
    const plate = createRectangle(-10, -10, 600, 200, { 8: 'Plate H200 W600' });
    expect(inspectDxf([plate, RECTANGLE])).toMatchObject({
      ...RECTANGLE_FIGURES,
      widthMm: 600,
      heightMm: 200,
    });
  });

  test("recognises a plate outline by the job's plate size", () => {
    const drawing = createDxf([createRectangle(-10, -10, 1000, 500), RECTANGLE]);
    expect(planJob({ drawing }).lines).toMatchObject([{ qty: 1, figure: { area: 5000 } }]);
  });

  test('does not take a single part with holes for a plate', () => {
    const entities = [
      createRectangle(0, 0, 100, 50, { 8: 'PLATE' }),
      createCircle(20, 20, 5, { 8: 'PLATE' }),
    ];
    expect(inspectDxf(entities)).toMatchObject({ parts: 1, holes: 1 });
  });
});

describe('units', () => {
  const inchFile = createDxf([RECTANGLE], { unitCode: UNIT_CODES.inch });

  test('applies the unit in the header', () => {
    expect(inspect(inchFile).widthMm).toBe(2540);
  });

  test('lets the units option override the header', () => {
    expect(inspect(inchFile, { units: 'mm' }).widthMm).toBe(100);
  });

  test('refuses to choose an unstated unit when both fit the plate', () => {
    const drawing = createDxf([createRectangle(0, 0, 10, 5)], { unitCode: UNIT_CODES.unstated });
    expect(() => planJob({ drawing })).toThrow('give --units inch');
  });
});

describe('files', () => {
  const text = createDxf([RECTANGLE]).bytes.toString();

  test.each([
    ['CRLF line ends', text.replaceAll('\n', '\r\n')],
    ['CR line ends', text.replaceAll('\n', '\r')],
    ['padded lines', text.replaceAll('\n', ' \n  ')],
    ['a byte order mark', `\uFEFF${text}`],
    ['a leading comment', `999\nexported\n${text}`],
  ])('reads a file with %s', (_, content) => {
    expect(inspect(createFile('nest.txt', content))).toMatchObject(RECTANGLE_FIGURES);
  });

  test.each([
    ['a truncated file', createFile('a.dxf', text.slice(0, -30)), 'is cut short'],
    ['a missing line', createFile('a.dxf', text.replace('2\nBLOCKS', 'BLOCKS')), 'at line 13'],
    ['a damaged number', createDxf([createCircle(0, 0, 'abc')]), 'has a damaged number'],
    ['a missing block', createDxf([createInsert('A', 0, 0)]), '"A" is used, but missing'],
    ['a tilted plane', createDxf([createCircle(0, 0, 5, { 220: 1, 230: 0 })]), 'does not lie flat'],
    ['a file with no curves', createDxf([]), 'no lines or curves'],
    ['a DWG file', createFile('a.dxf', 'AC1027\0\0\0'), 'Save it as ASCII DXF'],
  ])('refuses %s', (_, file, expectedMessage) => {
    expect(() => inspect(file)).toThrow(expectedMessage);
  });
});
