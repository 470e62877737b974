import { memo } from 'react';
import { colors } from '@/constants';
import type { Selection } from '../focus';
import { piecesNear } from '../geometry/nearby';
import { pieceTracer } from '../geometry/trace';
import { Ink } from './Canvas';
import { colorOfPart, type LayerProps } from './Plate';

/** Lights up all pieces of a kind, and most of all the one that the card is at. */
export const Highlight = memo((props: LayerProps & { selection: Selection }) => {
  const { drawing, lens, selection } = props;
  const { part, pieces, at } = selection;
  const trace = pieceTracer(drawing, lens);
  const kind = piecesNear(lens.seen, drawing, pieces).map(trace).join('');
  const look = { color: colors.onDark, fill: colorOfPart(part) };
  return (
    <>
      <Ink {...look} data={kind} width={1.5} fillOpacity={0.45} />
      <Ink {...look} data={trace(pieces[at])} width={2.5} round />
    </>
  );
});
