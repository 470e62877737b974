import { randomUUID } from 'node:crypto';
import { actAs } from '@dev/actAs';
import { store } from '@functions/store';
import { aShop, refusal } from '../../support/shop';

let users;
let otherSupervisor;

beforeAll(async () => {
  users = (await aShop()).users;
  otherSupervisor = (await aShop()).users.supervisor;
});

const buildRequest = (approver = users.supervisor) => ({
  id: randomUUID(),
  type: 'overtime',
  approverId: approver.id,
  lines: [{ item: 'Saturday, crane flanges', qty: 4 }],
});

const submitRequest = (request, submitter = users.operator) =>
  actAs(submitter).call('submitRequest', request);

describe('submitRequest', () => {
  test('a resend returns the same document number', async () => {
    const request = buildRequest();
    const { docNo } = await submitRequest(request);
    expect(await submitRequest(request)).toEqual({ docNo });
  });

  test('the approver must be a supervisor', async () => {
    const submission = submitRequest(buildRequest(users.inspector));
    await expect(submission).rejects.toMatchObject(refusal('notAnApprover'));
  });

  test('supervisors cannot name themselves as the approver', async () => {
    const submission = submitRequest(buildRequest(users.supervisor), users.supervisor);
    await expect(submission).rejects.toMatchObject(refusal('notAnApprover'));
  });
});

test('listApprovers returns only the id and name of the other supervisors', async () => {
  const approvers = await actAs(users.supervisor).call('listApprovers', {});
  expect(approvers).toEqual([{ id: otherSupervisor.id, name: otherSupervisor.name }]);
});

describe('decideApproval', () => {
  let docId;

  beforeEach(async () => {
    const request = buildRequest();
    await submitRequest(request);
    docId = request.id;
  });

  const decideApproval = (input, approver = users.supervisor) =>
    actAs(approver).call('decideApproval', { docId, ...input });

  test('approving needs no comment', async () => {
    await decideApproval({ decision: 'approved' });
    expect(await store.get('approvalDocs', docId)).toMatchObject({ status: 'approved' });
  });

  test('rejecting with a blank comment is refused', async () => {
    const decision = decideApproval({ decision: 'rejected', comment: '  ' });
    await expect(decision).rejects.toMatchObject(refusal('rejectNeedsComment'));
  });

  test('only the named approver can decide', async () => {
    const decision = decideApproval({ decision: 'approved' }, otherSupervisor);
    await expect(decision).rejects.toMatchObject(refusal('notAllowed'));
  });

  test('a second, different decision is refused', async () => {
    await decideApproval({ decision: 'rejected', comment: 'No budget' });
    const decision = decideApproval({ decision: 'approved' });
    await expect(decision).rejects.toMatchObject(refusal('alreadyDecided'));
  });

  test('a retry of the same decision succeeds', async () => {
    await decideApproval({ decision: 'approved' });
    await expect(decideApproval({ decision: 'approved' })).resolves.toBeUndefined();
  });
});
