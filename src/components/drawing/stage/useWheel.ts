import { useEffect, useEffectEvent, useRef } from 'react';
import { Platform, type View } from 'react-native';
import type { Point } from '@core/drawing/types';

/** As much of a browser's wheel event and element as is used here: the app has no DOM types. */
interface Wheel {
  offsetX: number;
  offsetY: number;
  deltaY: number;
  /** Set for a pinch on a trackpad, whose steps are much smaller than a wheel's. */
  ctrlKey: boolean;
  cancelable: boolean;
  preventDefault(): void;
}

interface WheelTarget {
  addEventListener(type: 'wheel', listener: (wheel: Wheel) => void, how: { passive: false }): void;
  removeEventListener(type: 'wheel', listener: (wheel: Wheel) => void): void;
}

/** A ref for the view that a browser's wheel zooms. `zoom` returns false to let the page scroll. */
export function useWheel(zoom: (about: Point, factor: number) => boolean) {
  const view = useRef<View>(null);

  const onWheel = useEffectEvent((wheel: Wheel) => {
    // The page is scrolling already, and has only carried the drawing under the pointer.
    if (!wheel.cancelable) return;
    const doublings = Math.max(-1, Math.min(1, -wheel.deltaY / (wheel.ctrlKey ? 70 : 280)));
    if (zoom({ x: wheel.offsetX, y: wheel.offsetY }, 2 ** doublings)) wheel.preventDefault();
  });

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    // React's own onWheel is passive, and so could not hold the page still.
    const target = view.current as unknown as WheelTarget;
    const listener = (wheel: Wheel) => onWheel(wheel);
    target.addEventListener('wheel', listener, { passive: false });
    return () => target.removeEventListener('wheel', listener);
  }, []);

  return view;
}
