import { colors } from '@/constants';
import type { Focus, Layers } from '../focus';
import { ORIGIN } from '../geometry/cuts';
import { isInView } from '../geometry/lens';
import { Canvas, Ink } from './Canvas';
import { CutNumbers, CutPath } from './CutPath';
import { Highlight } from './Highlight';
import { Labels } from './Labels';
import { Lines } from './Lines';
import { MeasureLength, MeasureLine } from './Measure';
import { OriginArrows, OriginNames } from './Origin';
import { Plate, traceBox, type LayerProps } from './Plate';

/** All that is drawn for one view of a nest, from the bottom up. */
export function Scene({ focus, layers, ...view }: LayerProps & { focus: Focus; layers: Layers }) {
  const { drawing, lens } = view;
  const selection = focus?.tool === 'part' && focus.pieces.length > 0 ? focus : null;
  const cutPath = focus?.tool === 'cutPath' ? focus : null;
  const measure = focus?.tool === 'measure' ? focus : null;
  const origin = drawing.plate !== null && isInView(ORIGIN, lens);
  return (
    <>
      <Canvas size={lens}>
        <Plate {...view} />
        {/* One veil dims the rest, so that a tap changes none of the paths beneath it. */}
        {(selection || cutPath) && (
          <Ink data={traceBox(lens.seen, lens)} fill={colors.canvas} fillOpacity={0.55} />
        )}
        {selection && <Highlight {...view} selection={selection} />}
        <Lines {...view} layers={layers} />
        {cutPath && <CutPath {...view} step={cutPath.step} />}
        {origin && <OriginArrows lens={lens} />}
        {measure && <MeasureLine ends={measure.ends} lens={lens} />}
      </Canvas>
      {layers.labels && !cutPath && <Labels {...view} selection={selection} />}
      {cutPath && <CutNumbers {...view} step={cutPath.step} />}
      {origin && <OriginNames lens={lens} />}
      {measure && <MeasureLength ends={measure.ends} lens={lens} />}
    </>
  );
}
