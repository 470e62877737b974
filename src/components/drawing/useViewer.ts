import { useCallback, useRef, useState } from 'react';
import { boxAround } from '@core/drawing/boxes';
import type { Drawing } from '@core/drawing/types';
import { ALL_LAYERS, focusAfterTap, type Focus } from './focus';
import { pierceOf } from './geometry/cuts';
import { boxOnPlate } from './geometry/nearby';
import type { Tap } from './geometry/pick';
import type { StageHandle } from './stage/Stage';

export type Viewer = ReturnType<typeof useViewer>;

/** What the user has chosen to see of a drawing, and the ways to change it. */
export function useViewer(drawing: Drawing) {
  const stage = useRef<StageHandle>(null);
  const [{ focus }, setFocus] = useState<{ focus: Focus; beforeTap: Focus }>({
    focus: null,
    beforeTap: null,
  });
  const [layers, setLayers] = useState(ALL_LAYERS);
  const [turned, setTurned] = useState(false);
  const [zoomedIn, onZoomed] = useState(false);

  /** A tap leaves the view where it is. Any other choice brings its subject into view. */
  function show(next: Focus) {
    setFocus({ focus: next, beforeTap: next });
    if (next?.tool === 'cutPath') {
      stage.current?.reveal(boxAround([pierceOf(drawing.cuts[next.step - 1], drawing)]));
    }
    const piece = next?.tool === 'part' && next.pieces[next.at];
    if (piece) stage.current?.flyTo(boxOnPlate(drawing.shapes[piece.shape].outline, piece));
  }

  const onTap = useCallback(
    (tap: Tap) =>
      setFocus(now => ({
        focus: focusAfterTap(now.focus, tap, drawing, layers),
        beforeTap: now.focus,
      })),
    [drawing, layers],
  );
  const onTapTakenBack = useCallback(
    () => setFocus(({ beforeTap }) => ({ focus: beforeTap, beforeTap })),
    [],
  );

  return {
    focus,
    show,
    layers,
    setLayers,
    turned,
    turn: () => setTurned(!turned),
    zoomedIn,
    fit: () => stage.current?.fit(),
    stageProps: { ref: stage, turned, zoomedIn, onZoomed, onTap, onTapTakenBack },
  };
}
