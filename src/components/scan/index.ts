export { AsRead } from './AsRead';
export { CODE_INPUT } from './CodeField';
export { ScanButton } from './ScanButton';
export { useScanner } from './useScanner';
export { useScannerGun } from './useScannerGun';
