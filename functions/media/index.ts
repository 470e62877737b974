export { getMedia } from './getMedia';
export { putPhoto } from './putPhoto';
