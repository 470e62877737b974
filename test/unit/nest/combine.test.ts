import {
  createCircle,
  createCut,
  createDxf,
  createLine,
  createProgram,
  createRectangle,
  createRectangleCut,
  getQuantities,
  planJob,
  UNIT_CODES,
} from './fixtures';

const RECTANGLE = createRectangle(0, 0, 100, 50);
const RECTANGLE_CUT = createRectangleCut(0, 0, 100, 50);

const createTabbedCut = length =>
  createCut([
    [50, 0],
    [length, 0],
    [length, 50],
    [0, 50],
    [0, 0],
    [48, 0],
  ]);

const planPair = (entities, cuts, options) =>
  planJob({ drawing: createDxf(entities, options), program: createProgram(cuts) });

test('accepts a drawing that is rotated by 90° against the program', () => {
  expect(planPair([createRectangle(0, 0, 50, 100)], [RECTANGLE_CUT]).warnings).toEqual([]);
});

test('accepts a tabbed cut of the drawn shape', () => {
  expect(planPair([RECTANGLE], [createTabbedCut(100)]).warnings).toEqual([]);
});

test('refuses a tabbed cut of another shape', () => {
  expect(() => planPair([RECTANGLE], [createTabbedCut(120)])).toThrow('cuts another nest');
});

test('warns of an area that shared cuts enclose and the drawing lacks', () => {
  const neighbourCut = createCut([
    [100, 0],
    [200, 0],
    [200, 50],
    [100, 50],
  ]);
  expect(planPair([RECTANGLE], [RECTANGLE_CUT, neighbourCut]).warnings).toEqual([
    expect.stringContaining('also cuts out areas at X150 Y25'),
  ]);
});

test('warns of a hole that the program does not cut', () => {
  expect(planPair([RECTANGLE, createCircle(30, 25, 5)], [RECTANGLE_CUT]).warnings).toEqual([
    'The program does not cut the holes at X30 Y25.',
  ]);
});

test.each([
  [
    'divides it when the program cuts that line',
    [
      createCut([
        [50, 0],
        [50, 50],
      ]),
    ],
    2,
  ],
  ['leaves it whole otherwise', [], 1],
])('a line across an outline %s', (_, extraCuts, expectedCount) => {
  const plan = planPair([RECTANGLE, createLine(50, 0, 50, 50)], [...extraCuts, RECTANGLE_CUT]);
  expect(getQuantities(plan)).toEqual({ 'N-1-1': expectedCount });
});

test("infers a drawing's unstated unit from the program", () => {
  const plan = planPair([createRectangle(0, 0, 10, 5)], [createRectangleCut(0, 0, 254, 127)], {
    unitCode: UNIT_CODES.unstated,
  });
  expect(plan.lines[0].figure.area).toBeCloseTo(254 * 127);
});
