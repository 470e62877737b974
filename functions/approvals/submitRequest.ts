import { mayApproveFor } from '@core/approvals/rules';
import { Refusal } from '@core/refusal';
import { commitOnce, nextNumber, type Handler } from '../shared';
import { store } from '../store';

const MOST_APPROVERS = 200;

export const listApprovers: Handler<'listApprovers'> = async (_, { caller }) => {
  const supervisors = await store.list({
    from: 'users',
    where: [
      ['roles', 'array-contains', 'supervisor'],
      ['active', '==', true],
    ],
    limit: MOST_APPROVERS,
  });
  return supervisors
    .filter(user => mayApproveFor(user, caller.id))
    .map(({ id, name }) => ({ id, name }))
    .sort((a, b) => a.name.localeCompare(b.name));
};

export const submitRequest: Handler<'submitRequest'> = (input, context) =>
  commitOnce(input, context, async tx => {
    const { caller, clock } = context;
    const approver = await tx.get('users', input.approverId);
    if (!approver || !mayApproveFor(approver, caller.id)) throw new Refusal('notAnApprover');

    const docNo = `AP-${String(await nextNumber(tx, 'approvalDocs')).padStart(4, '0')}`;
    tx.put('approvalDocs', {
      ...input,
      docNo,
      submitterId: caller.id,
      submitterName: caller.name,
      submittedAt: clock(),
      approverName: approver.name,
      status: 'pending',
      comment: null,
      decidedAt: null,
    });
    return { docNo };
  });
