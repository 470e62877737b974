import { useCallback, useRef, useState } from 'react';
import type { Drawing } from '@core/drawing/types';
import { ALL_LAYERS, applyTap, getSelectedPiece, type Focus } from './focus';
import { pierceOf } from './geometry/cuts';
import { boxOnPlate } from './geometry/nearby';
import type { Tap } from './geometry/pick';
import type { StageHandle } from './stage/useFraming';

export type Viewer = ReturnType<typeof useViewer>;

/** The viewer's state for one drawing, and the actions that change it. */
export function useViewer(drawing: Drawing) {
  const stage = useRef<StageHandle>(null);
  const [{ focus }, setFocusState] = useState<{ focus: Focus; beforeTap: Focus }>({
    focus: null,
    beforeTap: null,
  });
  const [layers, setLayers] = useState(ALL_LAYERS);
  const [turned, setTurned] = useState(false);
  const [zoomedIn, onZoomed] = useState(false);

  /** Also moves the camera to the selected piece, or to the pierce of a changed cut path step. */
  function setFocus(next: Focus) {
    setFocusState({ focus: next, beforeTap: next });
    if (next?.tool === 'cutPath' && focus?.tool === 'cutPath') {
      stage.current?.revealPoint(pierceOf(drawing.cuts[next.step - 1], drawing));
    }
    const piece = getSelectedPiece(next);
    if (piece) stage.current?.focusBox(boxOnPlate(drawing.shapes[piece.shape].outline, piece));
  }

  const onTap = useCallback(
    (tap: Tap) => {
      setFocusState(current => ({
        focus: applyTap(current.focus, tap, drawing, layers),
        beforeTap: current.focus,
      }));
      // Moves the camera only if the card that this tap opens covers the tapped point.
      stage.current?.revealPoint(tap);
    },
    [drawing, layers],
  );
  const onTapUndo = useCallback(
    () => setFocusState(({ beforeTap }) => ({ focus: beforeTap, beforeTap })),
    [],
  );

  return {
    focus,
    setFocus,
    layers,
    setLayers,
    turned,
    turnDrawing: () => setTurned(!turned),
    zoomedIn,
    fitDrawing: () => stage.current?.fitDrawing(),
    stageProps: { ref: stage, turned, zoomedIn, onZoomed, onTap, onTapUndo },
  };
}
