export { DamagedEntries } from './DamagedEntries';
export { DownloadJobs } from './DownloadJobs';
export { SignInAgain } from './SignInAgain';
export { SyncTag } from './SyncTag';
export { WorkCard } from './WorkCard';
