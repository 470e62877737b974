export { copyName, openCopies, useCopies } from './copies';
export { count, download, read, watchSource } from './read';
export { listSource, PAGE_SIZE, recordSource, recordsSource, type Source } from './sources';
