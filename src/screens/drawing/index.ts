export { DrawingScreen } from './DrawingScreen';
export { PartDrawingScreen } from './PartDrawingScreen';
