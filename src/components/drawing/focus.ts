import type { Drawing, Piece } from '@core/drawing/types';
import { cutAt, pieceAt, type Tap } from './geometry/pick';
import { snapAt, type Snap } from './geometry/snap';

/** All pieces of one kind, and the one among them that the user is at. */
export interface Selection {
  tool: 'part';
  /** The line of the part list, or null for a shape that has no part number. */
  part: number | null;
  /** Empty for a part that is listed but not drawn. */
  pieces: Piece[];
  pieceIndex: number;
}

/** What the user is looking into. It is one thing at a time, so that one card covers the drawing. */
export type Focus =
  | Selection
  | { tool: 'layers' }
  | { tool: 'cutPath'; step: number }
  | { tool: 'measure'; ends: Snap[] }
  | null;

export const ALL_LAYERS = { labels: true, marks: true, bends: true };
export type Layers = typeof ALL_LAYERS;

export const selectPart = (part: number, drawing: Drawing, pieceIndex = 0): Selection => ({
  tool: 'part',
  part,
  pieces: drawing.pieces.filter(piece => piece.part === part),
  pieceIndex,
});

function selectPiece(piece: Piece, drawing: Drawing): Selection {
  const { part, shape } = piece;
  // Pieces with no number are of a kind only when they are the same shape.
  const pieces = drawing.pieces.filter(
    other => other.part === part && (part !== null || other.shape === shape),
  );
  return { tool: 'part', part, pieces, pieceIndex: pieces.indexOf(piece) };
}

export const getSelectedPiece = (focus: Focus): Piece | undefined =>
  focus?.tool === 'part' ? focus.pieces[focus.pieceIndex] : undefined;

/** The focus that results from `tap`. */
export function applyTap(focus: Focus, tap: Tap, drawing: Drawing, layers: Layers): Focus {
  if (focus?.tool === 'cutPath') return { ...focus, step: cutAt(tap, drawing) ?? focus.step };
  if (focus?.tool === 'measure') {
    const visibleLayers = (['marks', 'bends'] as const).filter(layer => layers[layer]);
    const end = snapAt(tap, drawing, [
      drawing.strays,
      ...visibleLayers.map(layer => drawing[layer]),
    ]);
    return { ...focus, ends: focus.ends.length === 1 ? [...focus.ends, end] : [end] };
  }
  const piece = pieceAt(tap, drawing);
  // A full plate has no empty area to tap, so tapping the selected piece also clears the selection.
  return piece && piece !== getSelectedPiece(focus) ? selectPiece(piece, drawing) : null;
}
