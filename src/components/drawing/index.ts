export { FullViewer } from './FullViewer';
export { JobDrawing } from './JobDrawing';
export { NestThumbnail } from './NestThumbnail';
export { PartDrawingFrame } from './PartDrawingFrame';
export { useKeepAwake } from './useKeepAwake';
