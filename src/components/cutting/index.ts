export { CutDetails, CutMachine } from './CutDetails';
export { CutLineCard } from './CutLineCard';
export { useCutForm } from './useCutForm';
