import { Platform } from 'react-native';

/** What is drawn over a nest. Each stands clear of the plate and of the dimmed parts. */
export const inks = {
  mark: '#7DE3F4',
  bend: '#FFD166',
  cut: '#FF8A3D',
  pierce: '#FFE08A',
  travel: '#8FB8E8',
  measure: '#FFD166',
  xAxis: '#FF7B7B',
  yAxis: '#6FE39A',
} as const;

/** Makes a browser keep the view as a bitmap, as phones do, and not repaint it on each frame. */
export const COMPOSITED = Platform.select({ web: { willChange: 'transform' } });
