export { Doorway } from './Doorway';
