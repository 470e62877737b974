export { closeJob } from './closeJob';
export { reverseCutReport } from './reverseCutReport';
export { submitCutReport } from './submitCutReport';
