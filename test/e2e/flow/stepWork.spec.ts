import { store } from '@functions/store';
import { expect, test } from '../fixtures';
import { createWeldingStock, listPartRecords, searchAndOpenPart, tapCard } from './helpers';

/** Waits until Home alone has stored the part, steps and stations, then restarts with no network. */
async function restartOffline(page, phone, { shop, part }) {
  await expect(async () => {
    const storage = JSON.stringify(await page.context().storageState({ indexedDB: true }));
    const expectedValues = [part.partNo, 'processSteps', shop.stations.welding.code];
    expect(expectedValues.filter(value => !storage.includes(value))).toEqual([]);
  }).toPass();
  await phone.network('none');
  await phone.restart();
}

async function submitWeldingReport(page, phone, { part, qty }) {
  await phone.tap('Process Report');
  await tapCard(phone, part.partNo);
  await page.getByRole('radio', { name: 'Welding' }).click();
  await phone.field('Quantity').fill(String(qty));
  await phone.tap('Submit');
}

const getPhoto = page => page.getByLabel('Inspection photo').filter({ visible: true });
const getStepTotals = async part => (await store.need('partTotals', part.id)).steps;

test('a process report made after an offline restart syncs once', async ({ page, phone, shop }) => {
  const { part } = await createWeldingStock(shop);
  await phone.signIn(shop.users.receiver);
  await restartOffline(page, phone, { shop, part });

  await submitWeldingReport(page, phone, { part, qty: 4 });
  await expect(phone.text('4 of 10')).toBeVisible();
  await phone.restart();
  await phone.tap('1 unsynced');
  await expect(phone.text('Welding · 4 pieces')).toBeVisible();
  expect(await listPartRecords('processReports', part)).toEqual([]);

  await phone.network('working');
  await expect(phone.text('Everything is synced')).toBeVisible();
  expect(await listPartRecords('processReports', part)).toMatchObject([{ qty: 4 }]);
  expect(await getStepTotals(part)).toMatchObject([{ step: 'Welding', reportedQty: 4 }]);
});

test('an inspection with a photo made after an offline restart syncs once', async ({
  page,
  phone,
  shop,
}) => {
  const { flow, part } = await createWeldingStock(shop);
  await flow.report(10);
  await phone.signIn(shop.users.inspector);
  await restartOffline(page, phone, { shop, part });

  await phone.tap('Quality Inspection');
  await searchAndOpenPart(phone, part);
  await phone.field('Pass').fill('3');
  await phone.field('Rework').fill('1');
  await phone.tap('Add a photo');
  await expect(getPhoto(page)).toBeVisible();
  await phone.tap('Submit');
  await expect(phone.text('7 to inspect')).toBeVisible();

  await phone.restart();
  await phone.tap('Quality Inspection');
  await phone.tab('My inspections');
  await tapCard(phone, 'Welding · 3 pass · 1 rework');
  await expect(phone.text('1 unsynced')).toBeVisible();
  await expect(getPhoto(page)).toBeVisible();

  await phone.network('working');
  await expect
    .poll(() => listPartRecords('inspections', part))
    .toMatchObject([{ passQty: 3, reworkQty: 1, photoKey: expect.any(String) }]);
  await expect(phone.text('1 unsynced')).toBeHidden();
  await expect(getPhoto(page)).toBeVisible();
  expect(await getStepTotals(part)).toMatchObject([{ step: 'Welding', passQty: 3 }]);
});

test('a refused process report shows the remaining quantity, and syncs once edited', async ({
  page,
  phone,
  shop,
}) => {
  const { flow, part } = await createWeldingStock(shop);
  await phone.signIn(shop.users.receiver);
  await restartOffline(page, phone, { shop, part });
  await submitWeldingReport(page, phone, { part, qty: 6 });
  await flow.report(7);

  await phone.network('working');
  await phone.tab('My reports');
  await expect(phone.text('Only 3 left to report for Welding')).toBeVisible();
  await phone.tap('Edit');
  await phone.field('Quantity').fill('3');
  await phone.tap('Submit');

  await expect(phone.text('Welding · 3 pieces')).toBeVisible();
  await expect.poll(() => getStepTotals(part)).toMatchObject([{ reportedQty: 10 }]);
});

test('queued scrap is deducted at the station where it was inspected, after the good pieces moved', async ({
  page,
  phone,
  shop,
}) => {
  const { users, stations } = shop;
  const { flow, part } = await createWeldingStock(shop);
  await flow.report(10);
  await phone.signIn(users.inspector);
  await restartOffline(page, phone, { shop, part });
  await phone.tap('Quality Inspection');
  await searchAndOpenPart(phone, part);
  await phone.field('Scrap').fill('1');
  await phone.field('Note').fill('Cracked at the toe');
  await phone.tap('Submit');
  const slip = await flow.issue([9], {
    by: users.receiver,
    from: stations.welding,
    to: stations.store,
  });
  await flow.receive(slip, [9], { by: users.storekeeper });

  await phone.network('working');

  await expect
    .poll(() => store.need('partTotals', part.id))
    .toMatchObject({ scrappedQty: 1, balances: [{ stationId: stations.store.id, qty: 9 }] });
});

test('an inspection is submitted without a photo when the camera is denied', async ({
  phone,
  shop,
}) => {
  const { flow, part } = await createWeldingStock(shop);
  await flow.report(10);
  await phone.signIn(shop.users.inspector);
  await phone.camera('denied');

  await phone.tap('Quality Inspection');
  await searchAndOpenPart(phone, part);
  await phone.tap('Pass all 10');
  await phone.tap('Add a photo');
  await expect(phone.text('Camera access is off, so the photo is skipped.')).toBeVisible();
  await phone.tap('Submit');

  await expect
    .poll(() => listPartRecords('inspections', part))
    .toMatchObject([{ passQty: 10, photoKey: null }]);
});
