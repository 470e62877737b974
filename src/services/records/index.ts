export { copyName, openCopies, useCopies } from './copies';
export { count, download, read, watch } from './read';
export { listSource, recordSource, recordsSource, type BoundedQuery, type Source } from './sources';
