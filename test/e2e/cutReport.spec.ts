import { store } from '@functions/store';
import { aJob } from '../support/shop';
import { confirmPlate, deliverProgram, submitCutReport } from '../support/work';
import { expect, test } from './fixtures';

let job;
let parts;

const loadJob = () => store.get('nestingJobs', job.id);

test.beforeEach(async ({ shop }) => {
  ({ job, parts } = await aJob(shop, { parts: { 'FL-201': 5, 'GP-042': 2 } }));
  await confirmPlate(shop, job);
  await deliverProgram(shop, job);
});

test.describe('the cut report form', () => {
  test.beforeEach(async ({ phone, shop }) => {
    await phone.signIn(shop.users.operator);
    await phone.openJob(job);
    await phone.tap('Report cut');
  });

  test('acceptance 6: 4 done and 2 scrap of 5 planned is rejected', async ({ phone }) => {
    await phone.field('Done, FL-201').fill('4');
    await phone.field('Scrap, FL-201').fill('2');
    await phone.tap('Submit');

    await expect(phone.text('FL-201: 6 entered, but only 5 of 5 remain.').first()).toBeVisible();
    expect(await loadJob()).toMatchObject({ cutQty: 0, scrapQty: 0 });
  });

  test('reports a whole good nest with two more taps and no typing', async ({ phone }) => {
    await phone.tap('All remaining');
    await phone.tap('Submit');

    await expect(phone.text('7 of 7 cut')).toBeVisible();
    await expect.poll(loadJob).toMatchObject({ status: 'cut', cutQty: 7 });
  });

  test('accepts scrap only with a reason', async ({ phone }) => {
    await phone.tap('One more: Scrap, FL-201');
    await phone.tap('Submit');
    await expect(phone.text('FL-201: scrap needs a reason.').first()).toBeVisible();

    await phone.tap(/^Scrap reason/);
    await phone.tap('Dross');
    await phone.tap('Submit');
    await expect(phone.text('1 short')).toBeVisible();
    await expect(phone.text('1 scrap (Dross)')).toBeVisible();
  });

  test('asks before discarding entered quantities', async ({ phone }) => {
    await phone.field('Done, FL-201').fill('3');
    await phone.tap('Back');
    await phone.tap('Keep editing');
    await expect(phone.field('Done, FL-201')).toHaveValue('3');
  });
});

test.describe('a supervisor', () => {
  test.beforeEach(async ({ phone, shop }) => {
    await submitCutReport(shop, job, [[parts[0], 4]]);
    await phone.signIn(shop.users.supervisor);
    await phone.openJob(job);
  });

  test('reverses a report', async ({ page, phone }) => {
    await phone.tap('Reverse report');
    await phone.field('Reason').fill('Reported on the wrong job');
    await page.getByRole('dialog').getByRole('button', { name: 'Reverse report' }).click();
    await expect(phone.text('0 of 7 cut')).toBeVisible();
  });

  test('keeps a typed reason after a tap outside the sheet', async ({ phone }) => {
    await phone.tap('Reverse report');
    await phone.field('Reason').fill('Reported on the wrong job');
    await phone.tap('Close');
    await expect(phone.field('Reason')).toHaveValue('Reported on the wrong job');
  });

  test('closes a job short after seeing which machine holds its file', async ({ page, phone }) => {
    await phone.tap('Close job');
    const prompt = page.getByRole('dialog');
    await expect(prompt).toContainText(`PL-1 may still hold ${job.jobNo}.NC`);
    await phone.field('Reason').fill('Re-nested');
    await prompt.getByRole('button', { name: 'Close job' }).click();

    await expect(phone.text('3 short')).toBeVisible();
    expect(await loadJob()).toMatchObject({ status: 'closed' });
  });
});
