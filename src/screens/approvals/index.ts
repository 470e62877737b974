export { ApprovalScreen } from './ApprovalScreen';
export { ApprovalsScreen } from './ApprovalsScreen';
export { NewRequestScreen } from './NewRequestScreen';
