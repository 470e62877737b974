import { memo } from 'react';
import type { Stroke } from '@core/drawing/types';
import { colors } from '@/constants';
import { inks } from '@/constants/canvas';
import type { Layers } from '../focus';
import { strokesNear } from '../geometry/nearby';
import { tracer } from '../geometry/trace';
import { Ink } from './Canvas';
import type { LayerProps } from './Plate';

/** The draughtsman's chain line. */
const BEND_DASHES = [9, 3, 2, 3];

/** What is drawn but bounds no piece: stray strokes, marking and bend lines. */
export const Lines = memo(({ drawing, lens, layers }: LayerProps & { layers: Layers }) => {
  const trace = tracer(lens);
  const traceAll = (strokes: Stroke[]) =>
    strokesNear(lens.seen, drawing, strokes)
      .map(stroke => trace(drawing.paths[stroke.path], stroke))
      .join('');
  return (
    <>
      <Ink data={traceAll(drawing.strays)} color={colors.onDarkQuiet} />
      {layers.marks && <Ink data={traceAll(drawing.marks)} color={inks.mark} />}
      {layers.bends && (
        <Ink data={traceAll(drawing.bends)} color={inks.bend} dashes={BEND_DASHES} />
      )}
    </>
  );
});
