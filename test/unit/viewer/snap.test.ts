import { TURN } from '@core/drawing/edges';
import { IN_PLACE } from '@core/drawing/placement';
import { snapAt } from '@/components/drawing/geometry/snap';
import { createDrawing } from '../../support/viewerNest';

const drawing = createDrawing();
const snapPoint = (x, y, lines = []) => snapAt({ x, y, reach: 25 }, drawing, lines);
const matchSnap = (kind, x, y) => ({ kind, x: expect.closeTo(x, 1), y: expect.closeTo(y, 1) });

test.each([
  ['a corner in preference to a nearer edge', 5020, 201, matchSnap('corner', 5000, 200)],
  ['a corner of a rotated piece', 11_010, 1990, matchSnap('corner', 11_000, 2000)],
  ['a corner of the plate', 11_990, 2490, matchSnap('corner', 12_000, 2500)],
  ['the centre of the end of a slot', 4125, 355, matchSnap('centre', 4120, 350)],
  ['an edge when no corner is in reach', 5800, 190, matchSnap('edge', 5800, 200)],
  ['an edge, and not the tangent point of a fillet', 3050, 195, matchSnap('edge', 3050, 200)],
  ['nothing when nothing is in reach', 9000, 1250, matchSnap('free', 9000, 1250)],
])('snaps to %s', (_description, x, y, expected) => {
  expect(snapPoint(x, y)).toEqual(expected);
});

test('snaps to the centre of a 5 mm hole, and reports its diameter', () => {
  const expected = { ...matchSnap('centre', 1050, 1050), diameter: expect.closeTo(5, 1) };
  expect(snapPoint(1060, 1045)).toEqual(expected);
});

test('snaps to the centre of a hole that was exported as a polygon', () => {
  const vertices = Array.from({ length: 32 }, (_, index) => ({
    x: 9000 + 10 * Math.cos((index * TURN) / 32),
    y: 1250 + 10 * Math.sin((index * TURN) / 32),
    bulge: 0,
  }));
  const withPolygon = { ...drawing, paths: [{ vertices, closed: true }] };
  const snap = snapAt({ x: 9008, y: 1250, reach: 25 }, withPolygon, [[{ ...IN_PLACE, path: 0 }]]);
  expect(snap).toEqual(matchSnap('centre', 9000, 1250));
});

test('snaps to a bend line only while its layer is visible', () => {
  expect(snapPoint(3370, 500, [drawing.bends])).toEqual(matchSnap('edge', 3360, 500));
  expect(snapPoint(3370, 500).kind).toBe('free');
});
