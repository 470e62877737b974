export { copyName, openCopies, useCopies } from './copies';
export { count, download, read, watch } from './read';
export { listSource, PAGE_SIZE, recordSource, recordsSource, type Source } from './sources';
