import { memo } from 'react';
import type { Piece, Stroke } from '@core/drawing/types';
import { colors } from '@/constants';
import { inks } from '@/constants/canvas';
import type { Layers } from '../focus';
import { strokesNear } from '../geometry/nearby';
import { findStrokesOnPiece } from '../geometry/pick';
import { tracer } from '../geometry/trace';
import { Ink } from './Canvas';
import type { LayerProps } from './Plate';

type Props = LayerProps & { layers: Layers };

/** The draughtsman's chain line. */
const BEND_DASHES = [9, 3, 2, 3];

function traceStrokes(strokes: Stroke[], { drawing, lens }: LayerProps): string {
  const tracePath = tracer(lens);
  return strokes.map(stroke => tracePath(drawing.paths[stroke.path], stroke)).join('');
}

/** The strokes that bound no piece: stray strokes, marking and bend lines. */
export const Lines = memo(({ layers, ...view }: Props) => {
  const { drawing, lens } = view;
  const traceVisible = (strokes: Stroke[]) =>
    traceStrokes(strokesNear(lens.seen, drawing, strokes), view);
  return (
    <>
      <Ink data={traceVisible(drawing.strays)} color={colors.onDarkQuiet} />
      {layers.marks && <Ink data={traceVisible(drawing.marks)} color={inks.mark} />}
      {layers.bends && (
        <Ink data={traceVisible(drawing.bends)} color={inks.bend} dashes={BEND_DASHES} />
      )}
    </>
  );
});

/** The marking and bend lines of `piece`, in a dark colour that shows on its opaque highlight. */
export function PieceLines({ layers, piece, ...view }: Props & { piece: Piece }) {
  const { drawing } = view;
  const traceOnPiece = (strokes: Stroke[]) =>
    traceStrokes(findStrokesOnPiece(piece, drawing, strokes), view);
  return (
    <>
      {layers.marks && <Ink data={traceOnPiece(drawing.marks)} color={colors.action} />}
      {layers.bends && (
        <Ink data={traceOnPiece(drawing.bends)} color={colors.action} dashes={BEND_DASHES} />
      )}
    </>
  );
}
