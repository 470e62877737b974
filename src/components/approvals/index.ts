export { RequestCard } from './RequestCard';
export { RequestHistory } from './RequestHistory';
export { RequestLines } from './RequestLines';
export { useRequestForm } from './useRequestForm';
