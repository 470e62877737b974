export { InspectionScreen } from './InspectionScreen';
export { PartIssueScreen } from './PartIssueScreen';
export { PartQueryScreen } from './PartQueryScreen';
export { PartReceiptScreen } from './PartReceiptScreen';
export { PartScreen } from './PartScreen';
export { ProcessReportScreen } from './ProcessReportScreen';
export { SlipScreen } from './SlipScreen';
