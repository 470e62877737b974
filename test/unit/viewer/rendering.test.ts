import { distance } from '@core/drawing/edges';
import { place } from '@core/drawing/placement';
import { demoNests } from '@dev/nests';
import { placeAt } from '@/components/drawing/geometry/camera';
import { numberPierces, traceSteps } from '@/components/drawing/geometry/cuts';
import { estimateTextWidth, placeLabels } from '@/components/drawing/geometry/labels';
import { flip, lensOf } from '@/components/drawing/geometry/lens';
import { pieceAt } from '@/components/drawing/geometry/pick';
import { STEPS_PER_POINT, tracer } from '@/components/drawing/geometry/trace';
import { createDrawing } from '../../support/viewerNest';

const SIZE = { width: 800, height: 800 };
const CANVAS_CENTRE = { x: 400, y: 400 };
const drawing = createDrawing();

const createLens = (x, y, mmPerPoint, turned = false) =>
  lensOf({ ...flip({ x, y }, turned), mmPerPoint }, SIZE, turned);

const parsePathData = data =>
  [...data.matchAll(/(-?\d+) (-?\d+)/g)].map(([, x, y]) => ({
    x: x / STEPS_PER_POINT,
    y: y / STEPS_PER_POINT,
  }));

describe('projection', () => {
  test('Y points up the screen', () => {
    expect(createLens(0, 0, 1).project({ x: 10, y: 100 })).toEqual({ x: 410, y: 300 });
  });

  test('Turn rotates the plate anticlockwise, and does not mirror it', () => {
    expect(createLens(0, 0, 1, true).project({ x: 10, y: 100 })).toEqual({ x: 300, y: 390 });
  });

  test.each([false, true])('path data follows a mirrored, rotated piece (turned: %s)', turned => {
    const lens = createLens(500, 500, 2, turned);
    const placement = { x: 420, y: 610, angle: 0.7, mirrored: true };
    const vertices = [
      { x: 0, y: 0, bulge: 0 },
      { x: 90, y: 10, bulge: 0 },
      { x: 20, y: 50, bulge: 0 },
    ];
    const expected = vertices
      .map(vertex => lens.project(place(vertex, placement)))
      .map(({ x, y }) => ({ x: expect.closeTo(x, 1), y: expect.closeTo(y, 1) }));
    expect(parsePathData(tracer(lens)({ vertices, closed: true }, placement))).toEqual(expected);
  });

  test('a 5 mm hole at the far end of a 12 m plate is round to 0.2 points at full zoom', () => {
    const hole = { closed: true, vertices: [2.5, -2.5].map(x => ({ x, y: 0, bulge: 1 })) };
    const placement = { x: 11_990, y: 2490, angle: 0, mirrored: false };
    const points = parsePathData(tracer(createLens(11_990, 2490, 1 / 40))(hole, placement));
    const midpoints = points
      .slice(1)
      .map(({ x, y }, index) => ({ x: (x + points[index].x) / 2, y: (y + points[index].y) / 2 }));
    const radii = [...points, ...midpoints].map(point => distance(point, CANVAS_CENTRE));
    expect(Math.min(...radii)).toBeGreaterThan(99.8);
    expect(Math.max(...radii)).toBeCloseTo(100, 0);
  });
});

describe('labels', () => {
  const findLabel = (partNo, lens) =>
    placeLabels(drawing, lens).find(({ text }) => text === partNo);

  test('a label appears once its piece is large enough', () => {
    expect(findLabel('BP-1', createLens(1250, 1250, 30))).toBeUndefined();
    expect(findLabel('BP-1', createLens(1250, 1250, 10))).toBeDefined();
  });

  test('a label is vertical where only that fits', () => {
    const labels = placeLabels(drawing, createLens(6000, 1250, 30));
    const splices = labels.filter(({ text }) => text === 'SP-4').sort((a, b) => a.x - b.x);
    expect(splices.map(({ upright }) => upright)).toEqual([false, false, true]);
  });

  test.each([1, 2, 4])('at %d mm per point, every label lies on its own piece', mmPerPoint => {
    const nest = createDrawing(demoNests()[0]);
    const camera = { x: 1800, y: -750, mmPerPoint };
    const labels = placeLabels(nest, lensOf(camera, SIZE, false));
    expect(labels.length).toBeGreaterThan(1);
    for (const { x, y, text, fontSize, upright, piece } of labels) {
      const halfSize = [(estimateTextWidth(text) * fontSize) / 2, fontSize / 2];
      const [dx, dy] = upright ? halfSize.reverse() : halfSize;
      const corners = [x - dx, x + dx].flatMap(left =>
        [y - dy, y + dy].map(top => ({ x: left, y: top })),
      );
      for (const corner of corners) {
        const point = flip(placeAt(corner, camera, SIZE), false);
        expect(pieceAt({ ...point, reach: 0 }, nest)).toBe(piece);
      }
    }
  });
});

describe('cut path', () => {
  test('travel starts at the origin, and joins the end of each cut to the next pierce', () => {
    const lens = createLens(6000, 1250, 16);
    let torch = lens.project({ x: 0, y: 0 });
    for (const step of traceSteps(drawing, lens)) {
      const [start, end] = parsePathData(step.travel);
      const cut = parsePathData(step.cut);
      expect(distance(start, torch)).toBeLessThan(1);
      expect(distance(end, cut[0])).toBeLessThan(1);
      torch = cut.at(-1);
    }
    expect.hasAssertions();
  });

  test('pierces are numbered only when most of the numbers fit', () => {
    expect(numberPierces(drawing, createLens(6000, 1250, 40))).toEqual([]);
    const steps = numberPierces(drawing, createLens(1250, 1250, 1)).map(({ step }) => step);
    expect(steps).toEqual([1, 2, 3, 4, 5]);
  });
});
