import { randomUUID } from 'node:crypto';
import { actAs } from '@dev/actAs';
import { store } from '@functions/store';
import { aJob, aShop } from '../support/shop';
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
  await phone.camera('denied');
  await phone.tap('Scan plate label');
  await expect(phone.text('The camera is not allowed')).toBeVisible();
  await phone.tap('Type instead');
  await expect(phone.field('Plate ID')).toBeFocused();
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

test('an open job is acknowledged in at most 7 taps, one scan and the thickness', async ({
  page,
  phone,
  shop,
  machines: _,
}) => {
  const { job } = await aNest(shop);
  await phone.signIn(shop.users.operator);
  await phone.openJob(job);
  await page.evaluate(() => {
    window.taps = 0;
    window.addEventListener('pointerdown', () => window.taps++, { capture: true });
  });

  await phone.tap('Confirm data transfer');
  await phone.tap('Scan plate label');
  await phone.scan(`钢板号：P-${shop.tag}\n炉号：0724518\n牌号：S355J2+N\n规格：10×1500×3000`);
  await expect(phone.field('Heat number')).toHaveValue('0724518');
  await expect(phone.field('Measured thickness')).toBeFocused();
  await expect(phone.field('Measured thickness')).toBeEmpty();
  await page.keyboard.type('10,2');
  await phone.tap('Confirm plate');
  await phone.tap('Send to machine');
  // Two machines suit, and none is the default.
  await page.getByRole('radio', { name: /^PL-2/ }).click();
  await phone.tap('Send to PL-2');

  await expect(phone.text(/^Stored on PL-2 as/)).toBeVisible();
  expect(await page.evaluate(() => window.taps)).toBe(6);
});

test('a scanner gun fills the form, each doubt is asked, and a correction keeps the history', async ({
  page,
  phone,
  shop,
}) => {
  const [plateId, rightPlateId] = [`P-${shop.tag}`, `R-${shop.tag}`];
  const { job: neighbour } = await aJob(shop);
  await confirmAs(shop.users.operator2, neighbour, plateId);
  const elsewhere = await aJobElsewhereWith(rightPlateId);
  await openForm(phone, shop);

  await phone.tap('Use last heat 0700001');
  await expect(phone.field('Heat number')).toHaveValue('0700001');
  await expect(phone.field('Plate ID')).toBeFocused();
  await page.keyboard.type('https://mill.example/c?id=7\n');
  await expect(phone.text('https://mill.example/c?id=7')).toBeVisible();
  await expect(page.getByRole('link')).toHaveCount(0);

  await page.keyboard.type(
    `Mill: Acme\nPlate: ${plateId}\nHeat: 0724518\nGrade: S235JR\nThk: 10\n`,
  );
  await expect(phone.field('Plate ID')).toHaveValue(plateId);
  await expect(phone.field('Heat number')).toHaveValue('0724518');
  await expect(phone.field('Measured thickness')).toBeEmpty();
  await page.keyboard.type('10.1');
  await phone.tap('Confirm plate');
  const sheet = page.getByRole('dialog', { name: 'This may be the wrong plate' });
  await expect(sheet).toContainText('the label says S235JR');
  await expect(sheet).toContainText(`is also on ${neighbour.jobNo}`);
  await phone.tap('Use this plate');

  await phone.tap('Confirm data transfer: done');
  await typeEntry(phone, rightPlateId, '9.9');
  await phone.tap('Save correction');
  await expect(phone.text('Fill this in.')).toBeVisible();
  await phone.field('Reason for the correction').fill('Took the plate beneath');
  await phone.tap('Save correction');
  await expect(page.getByRole('dialog')).toContainText(`is also on ${elsewhere.jobNo}`);
  await phone.tap('Use this plate');

  const entry = title => page.getByRole('listitem').filter({ hasText: title });
  await expect(entry('Data corrected')).toContainText('Reason: Took the plate beneath');
  await expect(entry('Data confirmed')).toContainText(
    'accepted a plate labelled S235JR for S355J2',
  );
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
