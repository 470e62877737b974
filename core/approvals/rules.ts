import { Refusal } from '../refusal';
import { hasRole } from '../shop/access';
import type { User } from '../shop/records';
import type { ApprovalDoc } from './records';

/** Nobody decides their own request. */
export const mayApproveFor = (approver: User, submitterId: string) =>
  approver.active && hasRole(approver, 'supervisor') && approver.id !== submitterId;

export const decisionProblem = (decision: ApprovalDoc['status'], comment: string | null) =>
  decision === 'rejected' && !comment?.trim() ? new Refusal('rejectNeedsComment') : null;
