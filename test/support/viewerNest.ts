import { decodeDrawing } from '@core/drawing/codec';
import { basePlate, bracket, flange, splice } from '@dev/nests/profiles';
import { sampleNest } from '@dev/nests/sampleNest';
import { planNest } from '@office/jobs/planNest';

const PROFILES = {
  // 600 × 600, with marking, and a 5 mm hole 100 mm from each corner on both axes.
  'BP-1': basePlate(600, 600, 5, 100),
  'BR-2': bracket(1200, 600, 40),
  'FL-3': flange(2000, 1200, 0),
  'SP-4': splice(1600, 800, 4, 60),
};

const placePiece = (partNo, x, y, angle = 0) => ({
  partNo,
  profile: PROFILES[partNo],
  x,
  y,
  angle,
  mirrored: false,
});

/** A 12 m plate with pieces at known coordinates. BP-1 is nested in the bore of FL-3. */
export const createViewerNest = () =>
  sampleNest(
    { jobNo: 'V-1', material: 'S355J2', thickness: 10, machineType: 'plasma', dialect: 'iso' },
    {
      plate: { length: 12_000, width: 2500 },
      pieces: [
        placePiece('BP-1', 950, 950),
        placePiece('FL-3', 1250, 1250),
        placePiece('BR-2', 3000, 200),
        placePiece('SP-4', 5000, 200),
        placePiece('SP-4', 5000, 1400),
        placePiece('SP-4', 11_800, 400, Math.PI / 2),
      ],
    },
  );

/** The drawing that the phone receives for `nest`. */
export const createDrawing = (nest = createViewerNest()) => decodeDrawing(planNest(nest).drawing);
