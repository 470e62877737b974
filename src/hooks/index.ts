export { useCall } from './useCall';
export { useJob, type JobLine, type JobView } from './useJob';
export { useLeaveGuard } from './useLeaveGuard';
export { useNow } from './useNow';
export { useCount, usePaged, type Paged } from './usePaged';
export { useSearch } from './useSearch';
export * from './useShop';
export { useQueue, useQueued, useQueueItems, useUnsyncedCount, useUser } from './useSignedIn';
export { useList, useRecord, useSource, type Loadable } from './useSource';
