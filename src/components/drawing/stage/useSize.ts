import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../geometry/camera';

/** A view's size, and its `onLayout`. A right guess saves waiting a frame for the layout. */
export function useSize(guess: Size = { width: 0, height: 0 }) {
  const [size, setSize] = useState({ width: guess.width, height: guess.height });

  function onLayout({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    // In a browser, a screen that another one covers has no size.
    if (width === 0) return;
    const change = Math.abs(width - size.width) + Math.abs(height - size.height);
    if (change >= 1) setSize({ width, height });
  }

  return [size, onLayout] as const;
}
