import { startTransition, useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import {
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type WithTimingConfig,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { isFitted, type Camera, type Range } from '../geometry/camera';
import { isBlurred, updateSheets, type Drawn } from '../geometry/sharpness';

const DEFAULT_TIMING = { duration: 320, easing: Easing.inOut(Easing.cubic) };
/** The sheets are redrawn once the camera has been idle for this long. */
const IDLE_TIMEOUT_MS = 100;
/** A redraw drops frames, so this is the minimum interval between two while the camera moves. */
const REDRAW_INTERVAL_MS = 700;

export type CameraControl = ReturnType<typeof useCamera>;

/**
 * `camera` changes on the UI thread and only transforms the rendered sheets. `drawn` tracks it on
 * the JavaScript thread, and holds the cameras that the sheets are rendered for.
 */
export function useCamera(range: Range) {
  const camera = useSharedValue(range.fitted);
  const [drawn, setDrawn] = useState<Drawn>({ whole: range.fitted, detail: null });
  const idleTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const lastRedrawTime = useRef(0);
  const latest = useRef({ range, drawn });
  useLayoutEffect(() => {
    latest.current = { range, drawn };
  });

  const redrawSheets = useCallback((target: Camera) => {
    lastRedrawTime.current = Date.now();
    setDrawn(previous => updateSheets(previous, target, latest.current.range));
  }, []);

  const onCameraChange = useCallback(
    function scheduleRedraw(current: Camera) {
      // A transition yields to input, so a gesture continues while React renders the new sheet.
      const startRedraw = () => startTransition(() => redrawSheets(current));
      clearTimeout(idleTimer.current);
      idleTimer.current = setTimeout(startRedraw, IDLE_TIMEOUT_MS);
      const isDue = Date.now() - lastRedrawTime.current > REDRAW_INTERVAL_MS;
      if (isDue && isBlurred(latest.current.drawn, current, latest.current.range)) startRedraw();
    },
    [redrawSheets],
  );

  useAnimatedReaction(
    () => camera.get(),
    (current, previous) => {
      if (previous && current !== previous) scheduleOnRN(onCameraChange, current);
    },
  );
  useEffect(() => () => clearTimeout(idleTimer.current), []);

  const animateCamera = useCallback(
    (requested: Camera, timing: WithTimingConfig = DEFAULT_TIMING) => {
      const { range: currentRange } = latest.current;
      const isZoomedIn = !isFitted(requested, currentRange);
      const target = isZoomedIn ? requested : currentRange.fitted;
      clearTimeout(idleTimer.current);
      // Rendered in advance, the target is sharp on arrival. Zooming out keeps the current sheets.
      if (isZoomedIn) redrawSheets(target);
      camera.set(withTiming({ ...target }, timing));
    },
    [camera, redrawSheets],
  );

  return { camera, drawn, animateCamera };
}
