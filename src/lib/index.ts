export { v4 as newId } from 'uuid';
export { queryClient } from './queryClient';
export { runtime, startRuntime } from './runtime';
