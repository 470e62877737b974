import fc from 'fast-check';
import { boxAround, boxHolds, centreOf, grownBy } from '@core/drawing/boxes';
import {
  centreCamera,
  createRange,
  focusCamera,
  getVisibleBox,
  panCamera,
  placeAt,
  zoomCamera,
} from '@/components/drawing/geometry/camera';
import { isBlurred, updateSheets } from '@/components/drawing/geometry/sharpness';

const BOUNDS = { minX: 0, minY: -2500, maxX: 12_000, maxY: 0 };
const PORTRAIT = { width: 390, height: 844, top: 64, right: 0, bottom: 240 };
const LANDSCAPE = { width: 640, height: 360, top: 64, right: 330, bottom: 64 };
const SEEDED = { seed: 1 };

describe.each([
  ['a bottom card', PORTRAIT],
  ['a side card', LANDSCAPE],
])('with %s', (_description, frame) => {
  const range = createRange(BOUNDS, frame, 16);

  test('the fitted camera shows the whole plate', () => {
    expect(boxHolds(getVisibleBox(range.fitted, frame), BOUNDS)).toBe(true);
  });

  test('no sequence of gestures moves the centre of the viewport off the plate', () => {
    const coordinate = fc.integer({ min: -900, max: 900 });
    const point = fc.record({ x: coordinate, y: coordinate });
    const gesture = fc.record({ point, factor: fc.constantFrom(null, 0.2, 0.7, 1.5, 20) });
    const property = fc.property(fc.array(gesture, { maxLength: 20 }), gestures => {
      let camera = range.fitted;
      for (const { point: position, factor } of gestures) {
        camera = factor
          ? zoomCamera(camera, factor, placeAt(position, camera, frame), range)
          : panCamera(camera, position, range);
      }
      const centre = centreOf(getVisibleBox(camera, frame));
      expect(boxHolds(grownBy(BOUNDS, 1e-6), boxAround([centre]))).toBe(true);
    });
    fc.assert(property, SEEDED);
  });

  test('a focused piece is fully visible, wherever it is on the plate', () => {
    const corner = fc.record({
      x: fc.integer({ min: BOUNDS.minX, max: BOUNDS.maxX }),
      y: fc.integer({ min: BOUNDS.minY, max: BOUNDS.maxY }),
    });
    const property = fc.property(corner, corner, (first, second) => {
      const box = boxAround([first, second]);
      expect(boxHolds(getVisibleBox(focusCamera(box, range), frame), box)).toBe(true);
    });
    fc.assert(property, SEEDED);
  });
});

const range = createRange(BOUNDS, PORTRAIT, 16);
const zoomedIn = centreCamera(centreOf(BOUNDS), PORTRAIT, 1);

test('a zoom keeps its anchor under the fingers', () => {
  const fingers = { x: 80, y: 300 };
  const anchor = placeAt(fingers, zoomedIn, PORTRAIT);
  const actual = placeAt(fingers, zoomCamera(zoomedIn, 2.5, anchor, range), PORTRAIT);
  expect(actual).toEqual({ x: expect.closeTo(anchor.x), y: expect.closeTo(anchor.y) });
});

test('zooming in stops when a 5 mm hole is 200 points wide', () => {
  expect(5 / zoomCamera(range.fitted, 1e9, centreOf(BOUNDS), range).mmPerPoint).toBe(200);
});

test('zooming out stops just past the fitted view', () => {
  const { mmPerPoint } = zoomCamera(zoomedIn, 1e-9, centreOf(BOUNDS), range);
  expect(mmPerPoint / range.fitted.mmPerPoint).toBeCloseTo(1.4);
});

test('a camera that is out of bounds pans back without a jump', () => {
  const outside = centreCamera({ x: 6000, y: 80 }, PORTRAIT, 1);
  expect(panCamera(outside, { x: 0, y: 10 }, range).y).toBe(outside.y - 10);
});

describe('sheets', () => {
  const overview = { whole: range.fitted, detail: null };
  const detailed = { whole: range.fitted, detail: zoomedIn };

  test('zooming in adds a detail sheet', () => {
    expect(updateSheets(overview, zoomedIn, range)).toEqual(detailed);
  });

  test('zooming out removes the detail sheet', () => {
    expect(updateSheets(detailed, range.fitted, range)).toEqual(overview);
  });

  test('an unchanged camera causes no redraw', () => {
    expect(updateSheets(detailed, { ...zoomedIn }, range)).toBe(detailed);
  });

  test('the overview sheet is refitted when a rotation crops it', () => {
    const wide = createRange(BOUNDS, { ...LANDSCAPE, right: 0 }, 16).fitted;
    expect(updateSheets({ whole: wide, detail: zoomedIn }, zoomedIn, range)).toEqual(detailed);
  });

  test('a pan is sharp within the overscan, and blurred beyond it', () => {
    expect(isBlurred(detailed, panCamera(zoomedIn, { x: 70, y: 0 }, range), range)).toBe(false);
    expect(isBlurred(detailed, panCamera(zoomedIn, { x: 90, y: 0 }, range), range)).toBe(true);
  });
});
