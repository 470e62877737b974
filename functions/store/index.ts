export { commit, putAll, type Amounts, type Commit } from './commit';
export { idFor, sha256 } from './ids';
export { putMedia, readMedia } from './media';
export { store, type Reader } from './reader';
