import { DAY } from '@core/shop/time';
import { actAs } from '@dev/actAs';
import { store } from '@functions/store';
import { aJob } from '../support/shop';
import { aTransfer, confirmPlate, deliverProgram, submitCutReport } from '../support/work';
import { aNest, expect, test } from './fixtures';

const loadReports = job => store.list({ from: 'cutReports', where: [['jobId', '==', job.id]] });

async function openOfflineData(phone) {
  await phone.restart();
  await phone.tab('Me');
  await phone.tap(/^Offline Data/);
}

test('the offline banner shows when requests hang on an open connection', async ({
  page,
  phone,
  shop,
}) => {
  await phone.signIn(shop.users.operator);
  await expect(phone.button(/0 open/)).toBeVisible();

  // The route never responds, and it does not affect the stream that is already open.
  await page.route(/Listen\/channel/, () => {});
  await phone.tap('Part Query');

  await expect(phone.text('Offline. Showing what is saved')).toBeVisible({ timeout: 30_000 });
});

test.describe('a cut report saved in airplane mode', () => {
  let job;
  let parts;

  test.beforeEach(async ({ phone, shop }) => {
    ({ job, parts } = await aJob(shop, { parts: { 'FL-201': 5 } }));
    await confirmPlate(shop, job);
    await deliverProgram(shop, job);
    await phone.signIn(shop.users.operator);
    await phone.openJob(job);

    await phone.network('none');
    await phone.tap('Report cut');
    await phone.field('Done, FL-201').fill('3');
    await phone.tap('Submit');
    await expect(phone.text('1 unsynced entry is shown here')).toBeVisible();
  });

  test('acceptance 7: it is pending in Offline Data, then syncs exactly once', async ({
    phone,
  }) => {
    await openOfflineData(phone);
    await expect(phone.text(`Cut report · ${job.jobNo}`)).toBeVisible();
    await expect(phone.text(/^Pending$/)).toBeVisible();
    expect(await loadReports(job)).toHaveLength(0);

    await phone.network('working');

    await expect(phone.text(/^Synced$/)).toBeVisible();
    expect(await loadReports(job)).toHaveLength(1);
    expect(await store.get('nestingJobs', job.id)).toMatchObject({ cutQty: 3 });
  });

  test('can be edited and resent after the server refuses it', async ({ phone, shop }) => {
    await submitCutReport(shop, job, [[parts[0], 4]]);
    await openOfflineData(phone);
    await phone.network('working');
    await expect(phone.text('FL-201: 3 entered, but only 1 of 5 remain.')).toBeVisible();

    await phone.tap('Edit');
    await phone.field('Done, FL-201').fill('1');
    await phone.tap('Submit');

    await expect(phone.text(/^Synced$/)).toBeVisible();
    expect(await store.get('nestingJobs', job.id)).toMatchObject({ status: 'cut', cutQty: 5 });
  });

  test('is discarded only after a confirmation', async ({ page, phone }) => {
    await openOfflineData(phone);
    await phone.tap('Discard');
    await phone.tap('Keep it');
    await expect(phone.text(/^Pending$/)).toBeVisible();

    await phone.tap('Discard');
    await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
    await expect(phone.text('Everything is synced')).toBeVisible();
  });

  test('is kept when the session expires, and syncs after sign-in', async ({
    page,
    phone,
    shop,
  }) => {
    await page.clock.setSystemTime(Date.now() + 8 * DAY);
    await phone.restart();
    await expect(phone.text('your unsent work is kept')).toBeVisible();
    await phone.network('working');
    expect(await loadReports(job)).toHaveLength(0);

    await phone.signIn(shop.users.operator);
    await expect.poll(() => loadReports(job)).toHaveLength(1);
  });

  test('is hidden from the next user of the phone', async ({ phone, shop }) => {
    await phone.signOut();
    await expect(phone.text('1 entry has not been sent')).toBeVisible();
    await phone.tap('Sign out anyway');
    await expect(phone.field('Company email')).toBeVisible();
    await phone.network('working');

    await phone.signIn(shop.users.operator2);
    await phone.openJob(job);

    await expect(phone.text('Another user of this phone has unsent work')).toBeVisible();
    await expect(phone.text('3 of 5 cut')).toHaveCount(0);
    expect(await loadReports(job)).toHaveLength(0);
  });
});

test.describe('a downloaded job, after a restart with no backend', () => {
  let job;

  test.beforeEach(async ({ phone, shop }) => {
    ({ job } = await aNest(shop));
    await phone.signIn(shop.users.operator);
    await openOfflineData(phone);
    await phone.tap('Download jobs for offline use');
    await expect(phone.text('1 job will open offline.')).toBeVisible();
    await phone.network('none');
    await phone.restart();
  });

  async function confirmPlateAndReportOnePart(phone) {
    await phone.openJob(job);
    await phone.tap('Confirm data transfer');
    await phone.field('Plate ID').fill(`P-${job.jobNo}`);
    await phone.field('Heat number').fill('0724518');
    await phone.field('Measured thickness').fill('10.1');
    await phone.tap('Confirm plate');
    await expect(phone.text('1 unsynced entry')).toBeVisible();

    await phone.restart();
    await phone.openJob(job);
    await phone.tap(/^Report cut:/);
    await phone.tap(/^Cut on/);
    await phone.tap(/^PL-1/);
    await phone.field('Done, FL-201').fill('4');
    await phone.tap('Submit');
    await expect(phone.text(`4 of ${job.plannedQty} cut`)).toBeVisible();
  }

  test('is marked in the list', async ({ phone }) => {
    await phone.tap(/Nesting Jobs/);
    await expect(phone.text('saved offline')).toBeVisible();
  });

  test('is cut exactly once by a shift of offline work', async ({ phone }) => {
    await confirmPlateAndReportOnePart(phone);
    await phone.tap('Report cut');
    await phone.tap('All remaining');
    await phone.tap('Submit');
    await expect(phone.text('3 unsynced entries')).toBeVisible();

    await phone.restart();
    await expect(phone.text('3 unsynced')).toBeVisible();
    await phone.network('working');

    await expect(phone.text('unsynced')).toHaveCount(0);
    expect(await loadReports(job)).toHaveLength(2);
    expect(await store.get('nestingJobs', job.id)).toMatchObject({
      status: 'cut',
      cutQty: job.plannedQty,
    });
  });

  test("can keep a colleague's plate data and still send its reports", async ({ phone, shop }) => {
    await confirmPlateAndReportOnePart(phone);
    const { operator2 } = shop.users;
    const otherTransfer = aTransfer(operator2, job, { heatNo: '0999999' });
    await actAs(operator2).call('confirmDataTransfer', otherTransfer);

    await openOfflineData(phone);
    await phone.network('working');
    await expect(phone.text(/Olga Berg.*0999999/)).toBeVisible();
    await phone.tap('Keep theirs and send my reports');

    await expect.poll(() => loadReports(job)).toMatchObject([{ heatNo: '0999999' }]);
  });
});
