// This test waits for the real 60 s deadline. A separate file lets it run in parallel with the rest.
import { store } from '@functions/store';
import { openConfirmedJob, sendToMachine } from './dispatchSteps';
import { expect, test } from './fixtures';

test('acceptance 5: a dispatch with no acknowledgement fails after 60 s and enables Retry', async ({
  page,
  phone,
  shop,
  machines,
}) => {
  test.setTimeout(180_000);
  const { job } = await openConfirmedJob(phone, shop);
  await machines.setMode('PL-1', 'silent');
  await phone.tap('Send to machine');
  await sendToMachine(page, 'PL-1');
  await expect(phone.text(/^\d+ s left$/)).toBeVisible();

  await expect(phone.text('Machine did not acknowledge')).toBeVisible({ timeout: 90_000 });
  await expect(phone.text(/^Failed$/)).toBeVisible();
  await expect(phone.button('Retry')).toBeEnabled();
  const [dispatch] = await store.list({ from: 'dispatches', where: [['jobId', '==', job.id]] });
  expect(dispatch).toMatchObject({
    status: 'failed',
    error: 'machine did not acknowledge',
    updatedAt: dispatch.createdAt + 60_000,
  });

  await machines.setMode('PL-1', 'working');
  await phone.tap('Retry');
  await expect(phone.text(`Stored on PL-1 as ${job.jobNo}.NC`)).toBeVisible();
});
