import type { Condition, Query } from '@core/query';
import { hasRole } from '@core/shop/access';
import type { User } from '@core/shop/records';

export const APPROVAL_TABS = ['pending', 'done', 'mine'] as const;
export type ApprovalTab = (typeof APPROVAL_TABS)[number];

const STATUSES = { pending: ['pending'], done: ['approved', 'rejected'] };

/** Pending and Done hold what a supervisor decides, and for everyone else their own requests. */
export function approvalsQuery(user: User, tab: ApprovalTab): Query<'approvalDocs'> {
  const deciding = tab !== 'mine' && hasRole(user, 'supervisor');
  const where: Condition<'approvalDocs'>[] = [
    [deciding ? 'approverId' : 'submitterId', '==', user.id],
  ];
  if (tab !== 'mine') where.push(['status', 'in', STATUSES[tab]]);
  return { from: 'approvalDocs', where, orderBy: [['submittedAt', 'desc']] };
}
