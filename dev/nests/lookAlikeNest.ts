import { TURN } from '@core/drawing/edges';
import { place } from '@core/drawing/placement';
import { createSeededRandom } from '../seededRandom';
import { cleat } from './profiles';
import { sampleNest, type SampleNest } from './sampleNest';

const CELL = 160;

/** Twenty cleats. Each is 2 mm from another in its length or in the place of its hole. */
const CLEATS = Array.from({ length: 20 }, (_, at) => ({
  partNo: `CL-${101 + at}`,
  profile: cleat(110 + 2 * (at % 5), 80, 24 + 2 * Math.floor(at / 5)),
}));

/** Any number of near look-alikes, each at an angle of its own. */
export function lookAlikeNest(count: number, seed = 1): SampleNest {
  const getRandom = createSeededRandom(seed);
  const rows = Math.ceil(Math.sqrt(count / 3));
  const pieces = Array.from({ length: count }, (_, at) => {
    const cell = {
      x: (Math.floor(at / rows) + 0.5) * CELL,
      y: ((at % rows) + 0.5) * CELL,
      angle: getRandom() * TURN,
      mirrored: false,
    };
    const part = CLEATS[Math.floor(getRandom() * CLEATS.length)];
    return { ...part, ...cell, ...place({ x: -57, y: -40 }, cell) };
  });
  return sampleNest(
    {
      jobNo: `T-${count}`,
      material: 'S355J2',
      thickness: 8,
      machineType: 'plasma',
      dialect: 'iso',
    },
    { plate: { length: Math.ceil(count / rows) * CELL, width: rows * CELL }, pieces },
  );
}
