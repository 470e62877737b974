import { store } from '@functions/store';
import { expect, test } from '../fixtures';
import { createIssuedSlip, createJob, tapCard } from './helpers';

async function openReceiptForm(phone, shop, slip) {
  await phone.signIn(shop.users.receiver);
  await phone.tap(/Part Receipt/);
  await tapCard(phone, slip.slipNo);
}

test('acceptance 8: accepting 8 of 10 leaves the slip partially received and returns 2 to the sender', async ({
  phone,
  shop,
}) => {
  const { part, slip } = await createIssuedSlip(shop);
  await openReceiptForm(phone, shop, slip);

  await phone.field(new RegExp(`^Accept .* ${part.partNo}`)).fill('8');
  await phone.tap('Accept 8 of 10');
  await phone.tap('Accept');

  await expect(phone.text('10 pieces · 8 accepted · 2 returned')).toBeVisible();
  expect((await store.need('transferSlips', slip.id)).status).toBe('partially_received');

  await phone.signOut();
  await phone.signIn(shop.users.operator);
  await phone.tap(/Part Issue/);
  await expect(phone.text(/^2 here$/)).toBeVisible();
  await phone.tab('Slips sent');
  await expect(phone.text('Partially received')).toBeVisible();
  await expect(phone.text(`2 pieces returned to ${shop.stations.cutting.name}`)).toBeVisible();
});

test('a slip is rejected only with a reason', async ({ phone, shop }) => {
  const { slip } = await createIssuedSlip(shop);
  await openReceiptForm(phone, shop, slip);

  await phone.tap('Reject');
  await phone.tap('Reject slip');
  await expect(phone.text('Give a reason for rejecting the slip.')).toBeVisible();
  await phone.field('Reason').fill('Edges are not deburred');
  await phone.tap('Reject slip');

  await expect(phone.text(/10 pieces returned to .* Edges are not deburred/)).toBeVisible();
});

test('a slip code that the receiver cannot sign is answered with the reason', async ({
  phone,
  shop,
}) => {
  const { flow } = await createJob(shop);
  await flow.cut([10]);
  const otherStationSlip = await flow.issue([1], { to: shop.stations.store });
  const signedSlip = await flow.receive(await flow.issue([1]), [1]);
  const withdrawnSlip = await flow.withdraw(await flow.issue([1]));
  const cases = [
    [otherStationSlip.slipNo, `is addressed to another station: ${shop.stations.store.name}`],
    [signedSlip.slipNo, `was already signed by ${shop.users.receiver.name}`],
    [withdrawnSlip.slipNo, `was withdrawn by ${shop.users.operator.name}`],
    ['987654', 'No slip has this number'],
  ];
  await phone.signIn(shop.users.receiver);
  await phone.tap(/Part Receipt/);

  for (const [code, expectedMessage] of cases) {
    await phone.field('Slip number').fill(code);
    await phone.tap('Open slip');
    await expect(phone.text(expectedMessage)).toBeVisible();
    await phone.tap('OK');
  }
});

test('withdrawing a slip returns its pieces to the sender’s stock', async ({ phone, shop }) => {
  const { slip } = await createIssuedSlip(shop);
  await phone.signIn(shop.users.operator);
  await phone.tap(/Part Issue/);
  await expect(phone.text('Nothing to issue')).toBeVisible();

  await phone.tab('Slips sent');
  await tapCard(phone, slip.slipNo);
  await phone.tap('Withdraw slip');
  await phone.tap('Withdraw');
  await expect(phone.text('Withdrawn by the sender')).toBeVisible();

  await phone.tap('Back');
  await phone.tab('To issue');
  await expect(phone.text(/^10 here$/)).toBeVisible();
});

test('a new slip opens even if the response to its issue is lost', async ({
  page,
  phone,
  shop,
}) => {
  const { flow } = await createJob(shop);
  await flow.cut([10]);
  await page.route('**/issueParts', async route => {
    await route.fetch();
    await route.abort();
  });
  await phone.signIn(shop.users.operator);

  await phone.tap(/Part Issue/);
  await page.getByRole('checkbox', { name: 'All 10' }).click();
  await phone.tap('Issue 10 pieces');
  await tapCard(phone, shop.stations.welding.name);

  await expect(page.getByRole('img', { name: /^QR code of/ })).toBeVisible();
  await page.unrouteAll({ behavior: 'wait' });
});
