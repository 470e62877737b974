import fc from 'fast-check';
import { TURN } from '@core/drawing/edges';
import { IN_PLACE, place } from '@core/drawing/placement';
import {
  basePlate,
  bracket,
  cleat,
  flange,
  gusset,
  link,
  lug,
  stiffener,
} from '@dev/nests/profiles';
import { pieceRecords } from '@dev/nests/writeDxf';
import { writeProgram } from '@dev/nests/writeProgram';
import { createDxf, createFile, planJob, STOCK } from './fixtures';

const PROFILES = [
  flange(150, 80, 6, 12),
  gusset(120, 90, 15),
  lug(100, 70, 24),
  basePlate(120, 100, 12),
  stiffener(140, 60, 15),
  bracket(150, 80, 10),
  link(90, 40, 16),
  cleat(110, 80, 24),
  cleat(110, 80, 26),
];
const PITCH_MM = 400;
const PLATE = { length: 6000, width: 6000 };
const PARAMETERS = { seed: 3, numRuns: 40 };

const anyAngle = fc.integer({ min: 0, max: 3599 }).map(tenths => (tenths * TURN) / 3600);
const anyOffset = fc.integer({ min: -1e8, max: 1e8 }).map(microns => microns / 1000);
const anyPlacement = fc.record({ x: anyOffset, y: anyOffset, angle: anyAngle });
const anyPieces = fc.array(
  fc.record({ profileIndex: fc.nat(PROFILES.length - 1), angle: anyAngle, mirrored: fc.boolean() }),
  { minLength: 1, maxLength: 12 },
);

const layOutRow = (pieces, placement = IN_PLACE) =>
  pieces.map(({ profileIndex, angle, mirrored }, index) => ({
    ...place({ x: index * PITCH_MM, y: 0 }, placement),
    angle: angle + placement.angle,
    mirrored,
    partNo: `P-${profileIndex}`,
    profile: PROFILES[profileIndex],
  }));

const planDxf = pieces =>
  planJob({ plate: PLATE, drawing: createDxf(pieces.flatMap(pieceRecords)) });

function planProgram(pieces) {
  const text = writeProgram({ plate: PLATE, pieces }, { ...STOCK, jobNo: 'N-1', dialect: 'iso' });
  return planJob({ plate: PLATE, program: createFile('N-1.nc', text) });
}

/** The precisions allow for coordinates that are rounded to 0.001 mm. */
function expectSameFigures(actual, expected) {
  expect(actual.lines).toMatchObject(
    expected.lines.map(({ partNo, qty, figure }) => ({
      partNo,
      qty,
      figure: {
        area: expect.closeTo(figure.area, -1),
        perimeter: expect.closeTo(figure.perimeter, 1),
      },
    })),
  );
}

describe.each([
  ['a DXF file', planDxf],
  ['a program', planProgram],
])('%s keeps its figures', (_, planPieces) => {
  test('when the nest is translated and rotated', () => {
    const property = fc.property(anyPieces, anyPlacement, (pieces, placement) => {
      expectSameFigures(planPieces(layOutRow(pieces, placement)), planPieces(layOutRow(pieces)));
    });
    fc.assert(property, PARAMETERS);
  });

  test('when each piece is rotated and mirrored', () => {
    const property = fc.property(anyPieces, pieces => {
      const upright = pieces.map(piece => ({ ...piece, angle: 0, mirrored: false }));
      expectSameFigures(planPieces(layOutRow(pieces)), planPieces(layOutRow(upright)));
    });
    fc.assert(property, PARAMETERS);
  });
});

const pairWithPermutation = items =>
  fc.tuple(fc.constant(items), fc.shuffledSubarray(items, { minLength: items.length }));

test('a DXF file keeps its figures when its entities are reordered', () => {
  const anyEntities = anyPieces.map(pieces => layOutRow(pieces).flatMap(pieceRecords));
  const planEntities = entities => planJob({ plate: PLATE, drawing: createDxf(entities) });
  const property = fc.property(anyEntities.chain(pairWithPermutation), ([entities, shuffled]) => {
    expectSameFigures(planEntities(shuffled), planEntities(entities));
  });
  fc.assert(property, PARAMETERS);
});

test('a program keeps its figures when its pieces are reordered', () => {
  const anyRow = anyPieces.map(pieces => layOutRow(pieces));
  const property = fc.property(anyRow.chain(pairWithPermutation), ([pieces, shuffled]) => {
    expectSameFigures(planProgram(shuffled), planProgram(pieces));
  });
  fc.assert(property, PARAMETERS);
});
