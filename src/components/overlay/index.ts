export { OverlayHost } from './OverlayHost';
export { useSheets, type Choice } from './useSheets';
