import { usePanGesture, usePinchGesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  Easing,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { dragged, isFitted, placeAt, zoomed, type Camera, type Range } from '../geometry/camera';

const SPRING_BACK = { duration: 240, easing: Easing.out(Easing.cubic) };
const COAST = { duration: 660, easing: Easing.out(Easing.cubic) };
/** That easing starts at three times its mean speed, so a coast this long starts at the finger's. */
const COAST_SECONDS = COAST.duration / 3000;
/** In points a second. A slower finger has put the drawing down. */
const LEAST_FLING = 120;
/** Less than a scroll view waits for, on either phone, so that a zoomed drawing gets the drag. */
const DRAG_START = 6;

/** Moves the camera with the fingers, on the UI thread. */
export function usePanAndPinch(camera: SharedValue<Camera>, range: Range, pageScrolls: boolean) {
  /** Whether this touch has had a second finger. It then ends in neither a fling nor a tap. */
  const pinched = useSharedValue(false);

  function springBack() {
    'worklet';
    if (isFitted(camera.get(), range)) camera.set(withTiming({ ...range.fitted }, SPRING_BACK));
  }

  const pan = usePanGesture({
    averageTouches: true,
    // Over a page that scrolls, a second finger claims the touch before the page can.
    minPointers: pageScrolls ? 2 : 1,
    minDistance: pageScrolls ? 0 : DRAG_START,
    onTouchesDown({ numberOfTouches }) {
      'worklet';
      pinched.set(numberOfTouches > 1);
      if (!isFitted(camera.get(), range)) cancelAnimation(camera);
    },
    onUpdate({ changeX, changeY }) {
      'worklet';
      camera.set(dragged(camera.get(), { x: changeX, y: changeY }, range));
    },
    onDeactivate({ velocityX, velocityY }) {
      'worklet';
      if (!pinched.get() && Math.hypot(velocityX, velocityY) > LEAST_FLING) {
        const by = { x: velocityX * COAST_SECONDS, y: velocityY * COAST_SECONDS };
        camera.set(withTiming({ ...dragged(camera.get(), by, range) }, COAST));
      }
      springBack();
    },
  });

  const pinch = usePinchGesture({
    onUpdate({ scaleChange, focalX, focalY, numberOfPointers }) {
      'worklet';
      // As one finger lifts, iOS reports once more with the focus on the other.
      if (numberOfPointers < 2) return;
      const now = camera.get();
      const between = placeAt({ x: focalX, y: focalY }, now, range.frame);
      camera.set(zoomed(now, scaleChange, between, range));
    },
    onDeactivate: springBack,
  });

  return { pan, pinch, pinched };
}
