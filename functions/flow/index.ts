export { issueParts } from './issueParts';
export { receiveParts, withdrawSlip } from './settleSlip';
export { submitInspection } from './submitInspection';
export { submitProcessReport } from './submitProcessReport';
