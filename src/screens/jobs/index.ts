export { JobScreen } from './JobScreen';
export { JobsScreen } from './JobsScreen';
