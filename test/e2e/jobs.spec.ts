import { jobParts } from '@core/collections';
import { putAll } from '@functions/store';
import { aJob } from '../support/shop';
import { confirmPlate, submitCutReport } from '../support/work';
import { aNest, expect, test } from './fixtures';

test('acceptance 1: a new operator with no jobs reads "No nesting jobs assigned"', async ({
  phone,
  shop,
}) => {
  await phone.signIn(shop.users.operator);
  await phone.tap(/Nesting Jobs/);
  await expect(phone.text('No nesting jobs assigned')).toBeVisible();
});

test('acceptance 2: Send to machine is blocked until the data is confirmed', async ({
  page,
  phone,
  shop,
}) => {
  const { job } = await aNest(shop);
  await phone.signIn(shop.users.operator);
  await phone.openJob(job);

  await phone.tap(/^Send to machine:/);

  const prompt = page.getByRole('dialog');
  await expect(prompt).toContainText('Confirm the data first');
  await prompt.getByRole('button', { name: 'Confirm data transfer' }).click();
  await expect(phone.field('Measured thickness')).toBeVisible();
});

test.describe('a list of three jobs', () => {
  test.beforeEach(async ({ phone, shop }) => {
    await aJob(shop, { jobNo: `${shop.tag}-PLASMA` });
    await aJob(shop, { jobNo: `${shop.tag}-LASER`, machineType: 'laser' });
    const { job, parts } = await aJob(shop, { jobNo: `${shop.tag}-FINISHED` });
    await confirmPlate(shop, job);
    await submitCutReport(shop, job, [[parts[0], 5]]);

    await phone.signIn(shop.users.operator);
    await phone.tap(/Nesting Jobs/);
  });

  const getJobCards = phone => phone.button(/S355J2/);

  test('is filtered by status', async ({ page, phone }) => {
    await expect(getJobCards(phone)).toHaveText([/LASER/, /PLASMA/]);
    await page.getByRole('radio', { name: 'Cut', exact: true }).click();
    await expect(getJobCards(phone)).toHaveText([/FINISHED/]);
  });

  test('is filtered by machine, within each status', async ({ page, phone }) => {
    await phone.tap('Machine');
    await phone.tap(/^PL-1/);
    await expect(getJobCards(phone)).toHaveText([/PLASMA/]);
    await page.getByRole('radio', { name: 'Cut', exact: true }).click();
    await expect(getJobCards(phone)).toHaveText([/FINISHED/]);
  });

  test('is searched by a substring of the job number, in any status', async ({ page, phone }) => {
    await page.getByPlaceholder('Job number').fill('nish');
    await expect(getJobCards(phone)).toHaveText([/FINISHED/]);
  });
});

test('scrolling loads the jobs after the first page', async ({ page, phone, shop }) => {
  const jobNos = Array.from({ length: 25 }, (_, index) => `${shop.tag}-${100 + index}`);
  await Promise.all(jobNos.map(jobNo => aJob(shop, { jobNo, parts: { [jobNo]: 1 } })));
  await phone.signIn(shop.users.operator);
  await phone.tap(/25 open/);

  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(phone.text(jobNos.at(-1))).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [50], timeout: 30_000 });
});

test('a screen that crashes offers a way back', async ({ phone, shop }) => {
  const { job } = await aJob(shop);
  // A part list entry without its part record makes the job screen throw while rendering.
  await putAll(jobParts(job.id), [{ id: 'missing', partId: 'missing', order: 1 }]);
  await phone.signIn(shop.users.operator);
  await phone.tap(/Next on the table/);

  await expect(phone.text('This screen stopped working')).toBeVisible();
  await phone.tap('Go back');
  await expect(phone.text('Next on the table')).toBeVisible();
});
