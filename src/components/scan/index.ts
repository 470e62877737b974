export { AsRead } from './AsRead';
export { CODE_INPUT } from './CodeField';
export { useScanner } from './useScanner';
