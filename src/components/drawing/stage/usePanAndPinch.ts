import { usePanGesture, usePinchGesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  Easing,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import {
  isFitted,
  panCamera,
  placeAt,
  zoomCamera,
  type Camera,
  type Range,
} from '../geometry/camera';

const REFIT_TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };
const MOMENTUM_TIMING = { duration: 660, easing: Easing.out(Easing.cubic) };
/** A cubic ease-out starts at three times its mean speed, so this matches the release velocity. */
const MOMENTUM_SECONDS = MOMENTUM_TIMING.duration / 3000;
/** In points per second. */
const MIN_FLING_VELOCITY = 120;
/** Below a ScrollView's touch slop (8 on Android, 10 on iOS), so a zoomed drawing gets the drag. */
const MIN_PAN_DISTANCE = 6;
/** A gloved finger rolls as it presses. Up to this distance a touch is a tap, and never a fling. */
export const MAX_TAP_DISTANCE = 14;

/** Moves `camera` on the UI thread. With `pageScrolls`, one-finger drags are left to the page. */
export function usePanAndPinch(camera: SharedValue<Camera>, range: Range, pageScrolls: boolean) {
  /** Whether the current touch has had a second pointer, which rules out a fling and a tap. */
  const isMultiTouch = useSharedValue(false);

  function restoreFit() {
    'worklet';
    if (isFitted(camera.get(), range)) camera.set(withTiming({ ...range.fitted }, REFIT_TIMING));
  }

  const pan = usePanGesture({
    averageTouches: true,
    // In a ScrollView, a second pointer activates the pan before the ScrollView can intercept.
    minPointers: pageScrolls ? 2 : 1,
    minDistance: pageScrolls ? 0 : MIN_PAN_DISTANCE,
    onTouchesDown({ numberOfTouches }) {
      'worklet';
      isMultiTouch.set(numberOfTouches > 1);
      if (!isFitted(camera.get(), range)) cancelAnimation(camera);
    },
    onUpdate({ changeX, changeY }) {
      'worklet';
      camera.set(panCamera(camera.get(), { x: changeX, y: changeY }, range));
    },
    onDeactivate({ velocityX, velocityY, translationX, translationY }) {
      'worklet';
      const isFling =
        !isMultiTouch.get() &&
        Math.hypot(translationX, translationY) > MAX_TAP_DISTANCE &&
        Math.hypot(velocityX, velocityY) > MIN_FLING_VELOCITY;
      if (isFling) {
        const offset = { x: velocityX * MOMENTUM_SECONDS, y: velocityY * MOMENTUM_SECONDS };
        camera.set(withTiming({ ...panCamera(camera.get(), offset, range) }, MOMENTUM_TIMING));
      }
      restoreFit();
    },
  });

  const pinch = usePinchGesture({
    onUpdate({ scaleChange, focalX, focalY, numberOfPointers }) {
      'worklet';
      // When one finger lifts, iOS sends a last update whose focal point is the other finger.
      // A trackpad pinch reports no pointers.
      if (numberOfPointers === 1) return;
      const current = camera.get();
      const anchor = placeAt({ x: focalX, y: focalY }, current, range.frame);
      camera.set(zoomCamera(current, scaleChange, anchor, range));
    },
    onDeactivate: restoreFit,
  });

  return { pan, pinch, isMultiTouch };
}
