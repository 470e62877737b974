import { randomUUID } from 'node:crypto';
import { actAs } from '@dev/actAs';
import { putAll, store } from '@functions/store';
import { expect, test } from './fixtures';

async function submitOvertimeRequest({ users }) {
  const id = randomUUID();
  await actAs(users.operator).call('submitRequest', {
    id,
    type: 'overtime',
    approverId: users.supervisor.id,
    lines: [{ item: 'Saturday, crane flanges', qty: 4 }],
  });
  return id;
}

test('acceptance 9: rejecting a document needs a comment', async ({ phone, shop }) => {
  const docId = await submitOvertimeRequest(shop);
  await phone.signIn(shop.users.supervisor);
  await phone.tap(/Approvals/);
  await phone.tap(/Saturday, crane flanges/);

  await phone.tap('Reject');
  await expect(phone.text('Rejecting needs a comment.')).toBeVisible();
  expect(await store.get('approvalDocs', docId)).toMatchObject({ status: 'pending' });

  await phone.field('Comment').fill('The plates arrive on Monday');
  await phone.tap('Reject');
  await expect(phone.text('Rejected by Sun Mei')).toBeVisible();
  expect(await store.get('approvalDocs', docId)).toMatchObject({
    status: 'rejected',
    comment: 'The plates arrive on Monday',
  });
});

test('the badge on Home updates when a request arrives', async ({ phone, shop }) => {
  await phone.signIn(shop.users.supervisor);
  await expect(phone.button(/0 pending/)).toBeVisible();
  await submitOvertimeRequest(shop);
  await expect(phone.button(/1 pending/)).toBeVisible();
});

test('an approved request moves from Pending to Done', async ({ phone, shop }) => {
  await submitOvertimeRequest(shop);
  await phone.signIn(shop.users.supervisor);
  await phone.tap(/Approvals/);
  await phone.tap(/Saturday, crane flanges/);
  await phone.tap('Approve');
  await phone.tap('Back');

  await expect(phone.text('Nothing is waiting')).toBeVisible();
  await phone.tab('Done');
  await expect(phone.button(/Approved.*Saturday, crane flanges/)).toBeVisible();
});

test('a new request is listed under Mine', async ({ phone, shop }) => {
  // Every test shop has a Sun Mei, and the form lists the supervisors of all of them.
  const approverName = `Approver ${shop.tag}`;
  await putAll('users', [{ ...shop.users.supervisor, id: `0-${shop.tag}`, name: approverName }]);
  await phone.signIn(shop.users.operator);
  await phone.tap(/Approvals/);
  await phone.tap('New request');

  await phone.tap(/^Approver:/);
  await phone.tap(approverName);
  await phone.field('Grade and size').fill('S355J2 10 × 3000 × 1500');
  await phone.field('Plates').fill('2');
  await phone.tap('Submit');
  await expect(phone.text(`Waiting for ${approverName}`)).toBeVisible();

  await phone.tap('Back');
  await phone.tab('Mine');
  await expect(phone.button(/Material request.*S355J2/)).toBeVisible();
});
