import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { Easing, useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { isFitted, type Camera, type Range } from '../geometry/camera';
import { isBlurred, redrawn, type Drawn } from '../geometry/sharpness';

const FLIGHT = { duration: 320, easing: Easing.inOut(Easing.cubic) };
/** The view is drawn sharp once it has been still for this long. */
const REST_MS = 100;
/** Drawing costs frames, so a view that is still moving is drawn no more often than this. */
const MOVING_REDRAW_MS = 700;

/**
 * The camera moves on the UI thread, and only shifts what is drawn already. `drawn` follows it
 * from the JavaScript thread, and says what to draw anew.
 */
export function useCamera(range: Range) {
  const camera = useSharedValue(range.fitted);
  const [drawn, setDrawn] = useState<Drawn>({ whole: range.fitted, detail: null });
  const rest = useRef<ReturnType<typeof setTimeout>>(undefined);
  const drawnAt = useRef(0);
  const latest = useRef({ range, drawn });
  useLayoutEffect(() => {
    latest.current = { range, drawn };
  });

  const draw = useCallback((view: Camera) => {
    drawnAt.current = Date.now();
    setDrawn(before => redrawn(before, view, latest.current.range));
  }, []);

  const follow = useCallback(
    (view: Camera) => {
      clearTimeout(rest.current);
      rest.current = setTimeout(() => draw(view), REST_MS);
      const due = Date.now() - drawnAt.current > MOVING_REDRAW_MS;
      if (due && isBlurred(latest.current.drawn, view, latest.current.range)) draw(view);
    },
    [draw],
  );

  useAnimatedReaction(
    () => camera.get(),
    (view, before) => {
      if (before && view !== before) scheduleOnRN(follow, view);
    },
  );
  useEffect(() => () => clearTimeout(rest.current), []);

  const flyTo = useCallback(
    (wanted: Camera) => {
      const now = latest.current.range;
      const target = isFitted(wanted, now) ? now.fitted : wanted;
      // Drawn first, the place is sharp on arrival. On the way out, what is drawn serves better.
      if (target !== now.fitted) draw(target);
      camera.set(withTiming({ ...target }, FLIGHT));
    },
    [camera, draw],
  );

  return { camera, drawn, flyTo };
}
