import { placePath } from '@core/drawing/placement';
import { cleat, flange } from '@dev/nests/profiles';
import { Figure } from '@office/nest/geometry/figure';
import { matchesWithinKerf } from '@office/nest/shapes';

const KERF_MM = 2;
const CLEAT = cleat(110, 80, 24);
const RING = flange(100, 22, 0);

const compareProfiles = (a, b) => matchesWithinKerf(new Figure(a), new Figure(b), KERF_MM);

function flipProfile({ outline, holes }) {
  const placement = { x: 500, y: 20, angle: 1, mirrored: true };
  return {
    outline: placePath(outline, placement),
    holes: holes.map(hole => placePath(hole, placement)),
  };
}

test.each([
  ['rotated and flipped', CLEAT, flipProfile(CLEAT)],
  ['offset by half a kerf on every edge', RING, flange(102, 20, 0)],
])('a part matches itself %s', (_, original, variant) => {
  expect(compareProfiles(original, variant)).toBe(true);
});

test.each([
  ['length', CLEAT, cleat(113, 80, 25.5)],
  ['hole position', CLEAT, cleat(110, 80, 27)],
  ['hole diameter', RING, flange(100, 25, 0)],
  ['hole count', RING, flange(100, 22, 4, 8)],
])('a part does not match one with another %s', (_, original, variant) => {
  expect(compareProfiles(original, variant)).toBe(false);
});
