import { memo } from 'react';
import { centreOf, heightOf, widthOf } from '@core/drawing/boxes';
import type { Piece } from '@core/drawing/types';
import { colors } from '@/constants';
import type { Layers, Selection } from '../focus';
import type { Lens } from '../geometry/lens';
import { boxOnPlate, piecesNear } from '../geometry/nearby';
import { pieceTracer, traceCircle } from '../geometry/trace';
import { Ink } from './Canvas';
import { PieceLines } from './Lines';
import { colorOfPart, traceBox, type LayerProps } from './Plate';

/** In points. A selected piece that fits inside this ring is too small to find without it. */
const RING_RADIUS = 20;

/** Dims the nest, except inside the path data `cutouts`. */
export const Scrim = ({ lens, cutouts = '' }: { lens: Lens; cutouts?: string }) => (
  <Ink data={traceBox(lens.seen, lens) + cutouts} fill={colors.canvas} fillOpacity={0.55} />
);

function Ring({ drawing, lens, piece }: LayerProps & { piece: Piece }) {
  const box = boxOnPlate(drawing.shapes[piece.shape].outline, piece);
  if (Math.hypot(widthOf(box), heightOf(box)) / 2 > RING_RADIUS * lens.mmPerPoint) return null;
  const data = traceCircle(lens.project(centreOf(box)), RING_RADIUS);
  return (
    <>
      <Ink data={data} color={colors.action} width={6} />
      <Ink data={data} color={colors.onDark} width={2.5} />
    </>
  );
}

/** Highlights every piece of the selected part, and the selected piece most strongly. */
export const Highlight = memo((props: LayerProps & { selection: Selection; layers: Layers }) => {
  const { selection, layers, ...view } = props;
  const { drawing, lens } = view;
  const piece = selection.pieces[selection.pieceIndex];
  const tracePiece = pieceTracer(drawing, lens);
  const partData = piecesNear(lens.seen, drawing, selection.pieces).map(tracePiece).join('');
  const style = { color: colors.onDark, fill: colorOfPart(selection.part) };
  return (
    <>
      <Scrim lens={lens} cutouts={partData} />
      <Ink {...style} data={partData} width={1.5} fillOpacity={0.18} />
      <Ink {...style} data={tracePiece(piece)} width={2.5} round />
      <PieceLines {...view} layers={layers} piece={piece} />
      <Ring {...view} piece={piece} />
    </>
  );
});
