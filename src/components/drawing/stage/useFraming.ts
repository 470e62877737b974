import {
  startTransition,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  type Ref,
} from 'react';
import { Easing, type WithTimingConfig } from 'react-native-reanimated';
import { boxAround, boxHolds } from '@core/drawing/boxes';
import type { Box, Point } from '@core/drawing/types';
import {
  centreCamera,
  focusCamera,
  getViewportSize,
  getVisibleBox,
  isFitted,
  isSameCamera,
  type Camera,
  type Range,
} from '../geometry/camera';
import { flip, flipBox } from '../geometry/lens';
import type { CameraControl } from './useCamera';

/** Boxes and points are in the machine's coordinates. */
export interface StageHandle {
  fitDrawing(): void;
  focusBox(box: Box): void;
  /** Centres `point` at the current zoom, if it is outside the viewport. */
  revealPoint(point: Point): void;
}

interface Options extends CameraControl {
  range: Range;
  turned: boolean;
  onZoomed(zoomedIn: boolean): void;
}

/** No ease-in: the cut path slider restarts this animation at every step. */
const REVEAL_TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };
const NO_ANIMATION = { duration: 0 };

function hasViewportShrunk(previous: Range, current: Range): boolean {
  const before = getViewportSize(previous.frame);
  const after = getViewportSize(current.frame);
  return after.width < before.width || after.height < before.height;
}

/** Implements `StageHandle`, and adjusts the camera when a card opens or the screen rotates. */
export function useFraming(ref: Ref<StageHandle>, options: Options) {
  const { range, turned, camera, drawn, animateCamera, onZoomed } = options;
  const settledCamera = drawn.detail ?? drawn.whole;
  const previousRange = useRef(range);
  /** A card is measured after the request that opens it, so that request may need a second run. */
  const lastRequest = useRef<{ getTarget(range: Range): Camera; target: Camera }>(null);

  function runRequest(getTarget: (range: Range) => Camera, timing?: WithTimingConfig) {
    const target = getTarget(range);
    lastRequest.current = { getTarget, target };
    if (!isSameCamera(target, settledCamera)) animateCamera(target, timing);
  }

  useImperativeHandle(ref, () => ({
    fitDrawing: () => animateCamera(range.fitted),
    focusBox: box => runRequest(current => focusCamera(flipBox(box, turned), current)),
    revealPoint(machinePoint) {
      const point = flip(machinePoint, turned);
      const start = camera.get();
      runRequest(({ frame }) => {
        const isVisible = boxHolds(getVisibleBox(start, frame), boxAround([point]));
        return isVisible ? start : centreCamera(point, frame, start.mmPerPoint);
      }, REVEAL_TIMING);
    },
  }));

  const adjustCamera = useEffectEvent((previous: Range) => {
    const isResized = previous.frame.width !== range.frame.width;
    const request = lastRequest.current;
    if (isFitted(settledCamera, previous)) {
      // A card that covers none of the drawing must not move it.
      const isUnaffected =
        settledCamera.mmPerPoint === range.fitted.mmPerPoint &&
        boxHolds(getVisibleBox(settledCamera, range.frame), range.bounds);
      if (!isUnaffected) animateCamera(range.fitted, isResized ? NO_ANIMATION : undefined);
    } else if (
      request &&
      isSameCamera(request.target, settledCamera) &&
      hasViewportShrunk(previous, range)
    ) {
      animateCamera((request.target = request.getTarget(range)));
    } else if (isResized) {
      animateCamera(settledCamera, NO_ANIMATION);
    }
  });

  useEffect(() => {
    const previous = previousRange.current;
    previousRange.current = range;
    startTransition(() => onZoomed(!isFitted(settledCamera, previous)));
    if (previous !== range) adjustCamera(previous);
  }, [range, settledCamera, onZoomed]);
}
