import { gunzipSync, gzipSync } from 'node:zlib';
import { decodeDrawing, encodeDrawing } from '@core/drawing/codec';
import { distanceToPath, flatten } from '@core/drawing/paths';
import { placePath } from '@core/drawing/placement';
import { demoNests, lookAlikeNest } from '@dev/nests';
import { dxfRecord } from '@dev/nests/writeDxf';
import { planNest } from '@office/jobs/planNest';
import { EdgeIndex } from '@office/nest/geometry/contours';
import { readProgram } from '@office/nest/program/readProgram';
import { createDxf, createRange, planJob } from './fixtures';

const TOLERANCE_MM = 0.05;

const placeContours = ({ outline, holes }, placement) =>
  [outline, ...holes].map(path => placePath(path, placement));

const getStoredContours = ({ pieces, shapes }) =>
  pieces.flatMap(piece => placeContours(shapes[piece.shape], piece));

/** The sample points of `paths` that are further than the tolerance from all of `references`. */
function findDeviations(paths, references) {
  const index = new EdgeIndex(references);
  return paths
    .flatMap(path => flatten(path, 0.1))
    .filter(point => !index.touches(point, TOLERANCE_MM));
}

describe.each([
  ['a mixed nest', demoNests()[0]],
  ['a nest at arbitrary angles', lookAlikeNest(60)],
])('%s', (_, nest) => {
  const drawing = decodeDrawing(planNest(nest).drawing);

  test('keeps every outline and hole within 0.05 mm', () => {
    const expectedContours = nest.pieces.flatMap(piece => placeContours(piece.profile, piece));
    expect(findDeviations(expectedContours, getStoredContours(drawing))).toEqual([]);
    expect(findDeviations(getStoredContours(drawing), expectedContours)).toEqual([]);
  });

  test('keeps every cut within 0.05 mm, in program order', () => {
    const storedCuts = drawing.cuts.map(cut => placePath(drawing.paths[cut.path], cut));
    const { cuts } = readProgram(nest.program.bytes, nest);
    expect(cuts.flatMap((cut, index) => findDeviations([cut], [storedCuts[index]]))).toEqual([]);
  });

  test('stores each shape once', () => {
    expect(drawing.shapes).toHaveLength(new Set(nest.pieces.map(piece => piece.profile)).size);
  });

  test('stores a round hole as two arcs', () => {
    const vertexCounts = drawing.shapes.flatMap(shape =>
      shape.holes.map(hole => hole.vertices.length),
    );
    expect(new Set(vertexCounts)).toEqual(new Set([2]));
  });
});

test('keeps an ellipse within 0.05 mm', () => {
  const ellipse = dxfRecord('ELLIPSE', { 10: 0, 20: 0, 11: 400, 21: 0, 40: 0.25 });
  const [outline] = getStoredContours(
    decodeDrawing(planJob({ drawing: createDxf([ellipse]) }).drawing),
  );
  const deviations = createRange(1000).map(angle =>
    distanceToPath(outline, { x: 400 * Math.cos(angle), y: 100 * Math.sin(angle) }),
  );
  expect(Math.max(...deviations)).toBeLessThan(TOLERANCE_MM);
});

test('keeps the thumbnail of 1,000 pieces under 3 kB', () => {
  const thumbnail = Buffer.from(
    planNest({ ...lookAlikeNest(1000), drawing: undefined }).thumbnail,
    'base64',
  );
  expect(thumbnail.length).toBeLessThan(3000);
  expect(decodeDrawing(thumbnail).pieces.length).toBeGreaterThan(100);
});

describe('encoded bytes', () => {
  const bytes = planNest(lookAlikeNest(3)).drawing;
  const drawing = decodeDrawing(bytes);

  test('are identical after decoding and encoding again', () => {
    expect(encodeDrawing(drawing)).toEqual(bytes);
  });

  test('preserve part numbers in any script', () => {
    const partNos = ['筋板-1', 'Träger Ø20', '𠀀'];
    expect(decodeDrawing(encodeDrawing({ ...drawing, partNos })).partNos).toEqual(partNos);
  });

  test('are refused with a later format version', () => {
    const content = gunzipSync(bytes);
    content[0] = 2;
    expect(() => decodeDrawing(gzipSync(content))).toThrow(
      'format 2, which needs a newer Torchside',
    );
  });

  test('are refused when truncated', () => {
    const gzipTrailerLength = 8;
    for (const length of createRange(bytes.length - gzipTrailerLength)) {
      expect(() => decodeDrawing(bytes.subarray(0, length))).toThrow('The drawing is damaged.');
    }
  });

  test('are refused when any byte of the content changes', () => {
    const content = gunzipSync(bytes);
    for (const changedIndex of content.keys()) {
      const damaged = content.map((byte, index) => (index === changedIndex ? byte + 1 : byte));
      expect(() => decodeDrawing(gzipSync(damaged))).toThrow('The drawing is');
    }
  });
});
