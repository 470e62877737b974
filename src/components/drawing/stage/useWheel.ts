import { useEffect, useRef } from 'react';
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

/** A ref for the view that a browser's wheel zooms. `onZoom` returns false to let the page scroll. */
export function useWheel(onZoom: (point: Point, factor: number) => boolean) {
  const view = useRef<View>(null);

  // Not useEffectEvent: React 19.2 never updates one that is declared in a memo component.
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    function handleWheel(event: Wheel) {
      // The page is already scrolling, and has moved the drawing under the pointer.
      if (!event.cancelable) return;
      const exponent = Math.max(-1, Math.min(1, -event.deltaY / (event.ctrlKey ? 70 : 280)));
      if (onZoom({ x: event.offsetX, y: event.offsetY }, 2 ** exponent)) event.preventDefault();
    }
    // React's onWheel listener is passive, and cannot prevent scrolling.
    const target = view.current as unknown as WheelTarget;
    target.addEventListener('wheel', handleWheel, { passive: false });
    return () => target.removeEventListener('wheel', handleWheel);
  }, [onZoom]);

  return view;
}
