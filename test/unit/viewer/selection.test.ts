import { place } from '@core/drawing/placement';
import { lookAlikeNest } from '@dev/nests';
import { ALL_LAYERS, applyTap, getSelectedPiece } from '@/components/drawing/focus';
import { findStrokesOnPiece, pieceAt } from '@/components/drawing/geometry/pick';
import { createDrawing } from '../../support/viewerNest';

const drawing = createDrawing();
const pickPiece = (x, y, reach = 0) => pieceAt({ x, y, reach }, drawing);
const pickPartNo = (x, y, reach) => drawing.partNos[pickPiece(x, y, reach)?.part] ?? null;

describe('picking', () => {
  test.each([
    ['on the metal', 5800, 600, 0, 'SP-4'],
    ['on a rotated piece', 11_400, 1900, 0, 'SP-4'],
    ['that misses by less than its reach', 2960, 500, 50, 'BR-2'],
    ['that misses by more than its reach', 2940, 500, 50, null],
    ['between two pieces, nearer to the second', 4700, 500, 600, 'SP-4'],
    ['in a bolt hole', 5120, 376, 50, 'SP-4'],
    ['on a piece nested in a bore', 1250, 1250, 800, 'BP-1'],
    ['in a bore, nearer to the host than to the nested piece', 1800, 1250, 300, 'BP-1'],
    ['on the metal of the host', 1900, 1250, 800, 'FL-3'],
  ])('a tap %s', (_description, x, y, reach, expected) => {
    expect(pickPartNo(x, y, reach)).toBe(expected);
  });

  test('each of 200 look-alike pieces is picked with its own part number', () => {
    const nest = lookAlikeNest(200);
    const lookAlikes = createDrawing(nest);
    const actual = nest.pieces.map(piece => {
      const tap = { ...place(piece.profile.label, piece), reach: 200 };
      return lookAlikes.partNos[pieceAt(tap, lookAlikes).part];
    });
    expect(actual).toEqual(nest.pieces.map(piece => piece.partNo));
  });

  test('marking belongs to a nested piece, and not to its host', () => {
    expect(findStrokesOnPiece(pickPiece(1250, 1250), drawing, drawing.marks)).toHaveLength(4);
    expect(findStrokesOnPiece(pickPiece(1900, 1250), drawing, drawing.marks)).toEqual([]);
  });
});

describe('applyTap', () => {
  const tapAt = (focus, x, y, target = drawing) =>
    applyTap(focus, { x, y, reach: 30 }, target, ALL_LAYERS);

  test('selects every piece of the part, with the tapped one current', () => {
    const selection = tapAt(null, 5800, 1800);
    expect(selection.pieces).toHaveLength(3);
    expect(getSelectedPiece(selection)).toBe(pickPiece(5800, 1800));
  });

  test('groups pieces that have no part number by shape', () => {
    const pieces = drawing.pieces.map(piece => ({ ...piece, part: null }));
    expect(tapAt(null, 5800, 600, { ...drawing, pieces }).pieces).toHaveLength(3);
  });

  test('clears the selection on an empty area', () => {
    expect(tapAt(tapAt(null, 5800, 600), 9000, 1250)).toBeNull();
  });

  test('clears the selection on the selected piece', () => {
    expect(tapAt(tapAt(null, 5800, 600), 5900, 700)).toBeNull();
  });

  test('moves the cut path to the tapped cut', () => {
    // The program cuts the four holes of BP-1, then its outline.
    expect(tapAt({ tool: 'cutPath', step: 1 }, 1250, 950).step).toBe(5);
  });

  test('starts a new measurement at the third point', () => {
    const complete = tapAt(tapAt({ tool: 'measure', ends: [] }, 5000, 200), 6600, 200);
    expect(tapAt(complete, 9000, 1250).ends).toEqual([{ kind: 'free', x: 9000, y: 1250 }]);
  });
});
