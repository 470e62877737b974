import { decisionProblem } from '@core/approvals/rules';
import { Refusal } from '@core/refusal';
import type { Handler } from '../shared';
import { commit } from '../store';

export const decideApproval: Handler<'decideApproval'> = (input, { caller, clock }) =>
  commit(async tx => {
    const { docId, decision, comment } = input;
    const request = await tx.need('approvalDocs', docId);
    if (request.approverId !== caller.id) throw new Refusal('notAllowed');
    const problem = decisionProblem(decision, comment);
    if (problem) throw problem;

    // The approver's own retry, after a lost reply.
    if (request.status === decision && request.comment === comment) return;
    if (request.status !== 'pending') throw new Refusal('alreadyDecided');
    tx.update('approvalDocs', docId, { status: decision, comment, decidedAt: clock() });
  });
