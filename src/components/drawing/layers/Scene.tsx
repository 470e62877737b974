import type { Focus, Layers } from '../focus';
import { ORIGIN } from '../geometry/cuts';
import { isInView } from '../geometry/lens';
import { Canvas } from './Canvas';
import { CutNumbers, CutPath } from './CutPath';
import { Highlight, Scrim } from './Highlight';
import { Labels } from './Labels';
import { Lines } from './Lines';
import { MeasureLength, MeasureLine } from './Measure';
import { OriginArrows, OriginNames } from './Origin';
import { Plate, type LayerProps } from './Plate';

interface Props extends LayerProps {
  focus: Focus;
  layers: Layers;
  showText: boolean;
}

/** Every layer of one view of a nest, in paint order. */
export function Scene({ focus, layers, showText, ...view }: Props) {
  const { drawing, lens } = view;
  const selection = focus?.tool === 'part' && focus.pieces.length > 0 ? focus : null;
  const cutPath = focus?.tool === 'cutPath' ? focus : null;
  const measure = focus?.tool === 'measure' ? focus : null;
  const isOriginVisible = drawing.plate !== null && isInView(ORIGIN, lens);
  return (
    <>
      <Canvas size={lens}>
        <Plate {...view} />
        <Lines {...view} layers={layers} />
        {isOriginVisible && <OriginArrows lens={lens} />}
      </Canvas>
      {/* Any change rasterises a whole canvas again, so the tools do not share the nest's. */}
      {(selection || cutPath || measure) && (
        <Canvas overlay size={lens}>
          {selection && <Highlight {...view} selection={selection} layers={layers} />}
          {cutPath && <Scrim lens={lens} />}
          {cutPath && <CutPath {...view} step={cutPath.step} />}
          {isOriginVisible && <OriginArrows lens={lens} />}
          {measure && <MeasureLine ends={measure.ends} lens={lens} />}
        </Canvas>
      )}
      {showText && layers.labels && !cutPath && <Labels {...view} selection={selection} />}
      {cutPath && <CutNumbers {...view} step={cutPath.step} />}
      {showText && isOriginVisible && <OriginNames lens={lens} />}
      {measure && <MeasureLength ends={measure.ends} lens={lens} />}
    </>
  );
}
