import { memo } from 'react';
import type { Box, Drawing, Piece } from '@core/drawing/types';
import { colors, partColor } from '@/constants';
import { cornersOf, type Lens } from '../geometry/lens';
import { piecesNear } from '../geometry/nearby';
import { lineThrough, pieceTracer } from '../geometry/trace';
import { Ink } from './Canvas';

export interface LayerProps {
  drawing: Drawing;
  lens: Lens;
}

export const colorOfPart = (part: Piece['part']) =>
  part === null ? colors.canvasLine : partColor(part);

export const traceBox = (box: Box, lens: Lens) =>
  `${lineThrough(cornersOf(box).map(lens.project))}Z`;

function tracePartsInView({ drawing, lens }: LayerProps) {
  const trace = pieceTracer(drawing, lens);
  const parts = new Map<Piece['part'], string>();
  for (const piece of piecesNear(lens.seen, drawing)) {
    parts.set(piece.part, (parts.get(piece.part) ?? '') + trace(piece));
  }
  return [...parts];
}

/** The plate and its pieces, in one colour for each part number. */
export const Plate = memo(({ drawing, lens, pen }: LayerProps & { pen?: number }) => (
  <>
    {drawing.plate && (
      <Ink
        data={traceBox(drawing.plate, lens)}
        color={colors.canvasLine}
        width={pen}
        fill={colors.canvasPlate}
      />
    )}
    {tracePartsInView({ drawing, lens }).map(([part, data]) => {
      const color = colorOfPart(part);
      return (
        <Ink
          key={String(part)}
          data={data}
          color={color}
          width={pen}
          fill={color}
          fillOpacity={0.36}
        />
      );
    })}
  </>
));
