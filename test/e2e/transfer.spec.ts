import { randomUUID } from 'node:crypto';
import { actAs } from '@dev/actAs';
import { store } from '@functions/store';
import { aJob, aShop } from '../support/shop';
import { confirmPlate } from '../support/work';
import { openConfirmedJob } from './dispatchSteps';
import { aNest, expect, test } from './fixtures';

const plateOn = async job => (await store.need('nestingJobs', job.id)).plate;

const confirmAs = (user, job, plateId, heatNo = '0700001') =>
  actAs(user).call('confirmDataTransfer', {
    id: randomUUID(),
    authorId: user.id,
    jobId: job.id,
    plateId,
    heatNo,
    actualThickness: 10,
    confirmedAt: Date.now(),
  });

/** A job that the phone cannot see, so that only the server knows of its plate. */
async function aJobElsewhereWith(plateId) {
  const elsewhere = await aShop();
  const { job } = await aJob(elsewhere);
  await confirmAs(elsewhere.users.operator, job, plateId);
  return job;
}

/** Types with the page's timers paused, so that a slow test machine cannot split the input. */
async function typeAsScannerGun(page, text) {
  const pageTime = await page.evaluate(
    () => new Promise(resolve => setTimeout(() => resolve(Date.now()))),
  );
  await page.clock.pauseAt(pageTime + 3_000);
  await page.keyboard.type(text);
  await page.clock.resume();
}

async function openForm(phone, shop) {
  const { job } = await aNest(shop);
  await phone.signIn(shop.users.operator);
  await phone.openJob(job);
  await phone.tap('Confirm data transfer');
  return job;
}

async function typeEntry(phone, plateId, thickness) {
  await phone.field('Plate ID').fill(plateId);
  await phone.field('Heat number').fill('0724518');
  await phone.field('Measured thickness').fill(thickness);
}

test('acceptance 3: 10.8 mm on a 10 mm job needs a confirmation before it is saved', async ({
  page,
  phone,
  shop,
}) => {
  const job = await openForm(phone, shop);
  await typeEntry(phone, `P-${shop.tag}`, '10.8');

  await phone.tap('Confirm plate');
  const sheet = page.getByRole('dialog', { name: /0\.8\smm over nominal/ });
  await expect(sheet.getByRole('button')).toContainText(['Measure again', 'Use this plate']);
  await phone.tap('Measure again');
  await expect(phone.field('Measured thickness')).toBeFocused();
  expect(await plateOn(job)).toBeNull();

  await phone.tap('Confirm plate');
  await phone.tap('Use this plate');
  await expect(phone.button('Confirm data transfer: done')).toBeVisible();
  await expect(phone.text('Omar Haddad accepted 10.8 mm for a 10 mm job.').first()).toBeVisible();
  await expect.poll(() => plateOn(job)).toMatchObject({ heatNo: '0724518', actualThickness: 10.8 });
});

test('a denied camera is explained, and typing continues', async ({ phone, shop }) => {
  await openForm(phone, shop);
  await phone.camera('denied');

  await phone.tap('Scan plate label');
  await expect(phone.text('The camera is not allowed')).toBeVisible();
  await phone.tap('Type instead');

  await expect(phone.field('Plate ID')).toBeFocused();
});

test('a URL on a label is shown as plain text', async ({ page, phone, shop }) => {
  await openForm(phone, shop);

  await phone.field('Plate ID').click();
  await typeAsScannerGun(page, 'https://mill.example/c?id=7\n');

  await expect(phone.text('https://mill.example/c?id=7')).toBeVisible();
  await expect(page.getByRole('link')).toHaveCount(0);
  await expect(phone.field('Plate ID')).toBeEmpty();
});

test("a scanner gun's second label replaces the first plate and its measurement", async ({
  page,
  phone,
  shop,
}) => {
  await openForm(phone, shop);
  await phone.field('Plate ID').click();
  await typeAsScannerGun(page, 'ACME STEEL\nPlate: P-1\nHeat: 0700001\nThk: 10\n');
  await expect(phone.field('Measured thickness')).toBeFocused();
  await expect(phone.field('Heat number')).toHaveValue('0700001');
  await page.keyboard.type('10.1');

  await phone.field('Plate ID').clear();
  await typeAsScannerGun(page, 'Plate: P-2\nHeat: 0700002\nThk: 10\n');

  await expect(phone.field('Plate ID')).toHaveValue('P-2');
  await expect(phone.field('Heat number')).toHaveValue('0700002');
  await expect(phone.field('Measured thickness')).toBeEmpty();
});

test('one sheet lists every warning about a plate', async ({ page, phone, shop }) => {
  const { job: otherJob } = await aJob(shop, { parts: { 'OTHER-1': 1 } });
  const { plateId, heatNo } = await confirmPlate(shop, otherJob);
  await openForm(phone, shop);

  await phone.tap('Scan plate label');
  await phone.scan(`Plate: ${plateId}; Grade: S235JR; Thk: 12`);
  await phone.tap(`Use last heat ${heatNo}`);
  await phone.field('Measured thickness').fill('12');
  await phone.tap('Confirm plate');

  const sheet = page.getByRole('dialog', { name: 'This may be the wrong plate' });
  await expect(sheet).toContainText('2 mm over nominal');
  await expect(sheet).toContainText('the label says S235JR');
  await expect(sheet).toContainText('the label says 12 mm');
  await expect(sheet).toContainText(`is also on ${otherJob.jobNo}`);
});

test("a plate on another workshop's job needs a confirmation", async ({ page, phone, shop }) => {
  const plateId = `P-${shop.tag}`;
  const otherJob = await aJobElsewhereWith(plateId);
  const job = await openForm(phone, shop);
  await typeEntry(phone, plateId, '10');

  await phone.tap('Confirm plate');
  await expect(page.getByRole('dialog')).toContainText(`is also on ${otherJob.jobNo}`);
  await phone.tap('Use this plate');

  await expect.poll(() => plateOn(job)).toMatchObject({ overrides: [{ kind: 'plateInUse' }] });
});

test('a correction and the entry that it replaces are both on the timeline', async ({
  page,
  phone,
  shop,
}) => {
  const { job } = await openConfirmedJob(phone, shop);

  await phone.tap('Confirm data transfer: done');
  await typeEntry(phone, `R-${shop.tag}`, '9.9');
  await phone.field('Reason for the correction').fill('Took the plate beneath');
  await phone.tap('Save correction');

  const getEntry = title => page.getByRole('listitem').filter({ hasText: title });
  await expect(getEntry('Data corrected')).toContainText(`Plate R-${shop.tag}`);
  await expect(getEntry('Data corrected')).toContainText('Reason: Took the plate beneath');
  await expect(getEntry('Data confirmed')).toContainText(`Plate P-${job.jobNo}`);
});

test("an entry made offline is found by Home's scan, and can correct one that came first", async ({
  page,
  phone,
  shop,
}) => {
  const plateId = `P-${shop.tag}`;
  const job = await openForm(phone, shop);
  await phone.network('none');
  await typeEntry(phone, plateId, '１０．２');
  await phone.tap('Confirm plate');
  await expect(phone.text(/^Saved on this phone/)).toBeVisible();
  await confirmAs(shop.users.operator2, job, `Q-${shop.tag}`);

  await phone.restart();
  await phone.tap('Scan');
  await phone.scan('X-404');
  await expect(page.getByRole('dialog', { name: 'Nothing found' })).toContainText('X-404');
  await phone.tap('Scan again');
  await phone.field(/^Job number/).fill(job.jobNo.toLowerCase());
  await phone.tap('Open');
  await expect(phone.text(`Plate ${plateId}`)).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Scan');
  await phone.scan(`(10)0724518(21)${plateId}`);
  await expect(phone.button('Confirm data transfer: done')).toBeVisible();

  await phone.network('working');
  await expect(phone.text(`Olga Berg has already confirmed plate Q-${shop.tag}`)).toBeVisible();
  await phone.tap('Confirm data transfer: done');
  await expect(phone.field('Plate ID')).toHaveValue(plateId);
  await phone.field('Reason for the correction').fill('The plate was changed');
  await phone.tap('Save correction');
  await expect.poll(() => plateOn(job)).toMatchObject({ plateId, actualThickness: 10.2 });
});

test("an entry that crosses a colleague's names theirs, and can give way", async ({
  page,
  phone,
  shop,
}) => {
  const job = await openForm(phone, shop);
  await typeEntry(phone, `P-${shop.tag}`, '10');
  const theirs = await confirmAs(shop.users.operator2, job, `Q-${shop.tag}`);

  await phone.tap('Confirm plate');
  await expect(page.getByRole('dialog')).toContainText(`Olga Berg has already confirmed plate Q-`);
  await phone.tap('Keep theirs');

  await expect(phone.button('Send to machine')).toBeVisible();
  await expect(phone.text('The server refused an entry')).toBeHidden();
  expect((await plateOn(job)).id).toBe(theirs.id);
});
