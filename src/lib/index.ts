export { newId } from './newId';
export { queryClient } from './queryClient';
export { runtime, startRuntime } from './runtime';
export { storage } from './storage';
