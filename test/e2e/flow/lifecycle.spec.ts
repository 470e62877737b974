import { expect, test } from '../fixtures';
import { createJob, searchAndOpenPart, tapCard } from './helpers';

async function switchUser(phone, user) {
  await phone.signOut();
  await phone.signIn(user);
}

/** Waits until the slip's QR code is on screen, and returns the slip number in its label. */
async function readSlipNo(page) {
  const label = await page.getByRole('img', { name: /^QR code of/ }).getAttribute('aria-label');
  return label.replace('QR code of ', '');
}

async function waitUntilSynced(phone, tabName, description) {
  await phone.tab(tabName);
  await expect(phone.text(description)).toBeVisible();
  await expect(phone.text('1 unsynced')).toBeHidden();
}

test('a part goes from the cut through welding and inspection to the store', async ({
  page,
  phone,
  shop,
}) => {
  const { job, part, heatNo } = await createJob(shop);
  const { users, stations } = shop;

  const weldingSlipNo = await test.step('the operator reports the cut and issues it', async () => {
    await phone.signIn(users.operator);
    await phone.openJob(job);
    await phone.tap(/^Report cut:/);
    await phone.tap(/^Cut on/);
    await tapCard(phone, 'PL-1');
    await phone.tap('All remaining');
    await phone.tap('Submit');
    await phone.tap('Issue these parts');
    await phone.tap('Issue 10 pieces');
    await tapCard(phone, stations.welding.name);
    return readSlipNo(page);
  });

  await test.step('the welder scans the slip on Home, signs, and reports welding', async () => {
    await switchUser(phone, users.receiver);
    await phone.tap('Scan');
    await phone.scan(weldingSlipNo);
    await phone.tap('Accept all');
    await expect(phone.text('10 pieces · 10 accepted')).toBeVisible();
    await phone.tap('Back');

    await phone.tap('Process Report');
    await tapCard(phone, part.partNo);
    await page.getByRole('radio', { name: 'Welding' }).click();
    await phone.field('Quantity').fill('10');
    await phone.tap('Submit');
    await expect(phone.text('10 of 10')).toBeVisible();
    await waitUntilSynced(phone, 'My reports', 'Welding · 10 pieces');
  });

  await test.step('the inspector passes 9 and scraps 1', async () => {
    await switchUser(phone, users.inspector);
    await phone.tap('Quality Inspection');
    await searchAndOpenPart(phone, part);
    await phone.tap('One more: Scrap');
    await phone.tap('Pass the other 9');
    await phone.field('Note').fill('Cracked at the toe');
    await phone.tap('Submit');
    await waitUntilSynced(phone, 'My inspections', 'Welding · 9 pass · 1 scrap');
  });

  const storeSlipNo = await test.step('the welder issues the 9 to the store', async () => {
    await switchUser(phone, users.receiver);
    await phone.tap(/Part Issue/);
    await phone.tap(/^Destination/);
    await tapCard(phone, stations.store.name);
    await page.getByRole('checkbox', { name: 'All 9' }).click();
    await phone.tap('Issue 9 pieces');
    return readSlipNo(page);
  });

  await test.step('the storekeeper scans the slip in Part Receipt and signs', async () => {
    await switchUser(phone, users.storekeeper);
    await phone.tap(/Part Receipt/);
    await phone.tap('Scan a slip');
    await phone.scan(storeSlipNo);
    await phone.tap('Accept all');
  });

  await tapCard(phone, part.partNo);
  await expect(phone.text(`${stations.store.name}× 9`)).toBeVisible();
  await expect(phone.text('Scrapped at inspection× 1')).toBeVisible();
  await expect(page.getByRole('listitem')).toContainText([
    `Heat ${heatNo} · Plate P-${job.jobNo}`,
    `Issued to ${stations.welding.name}`,
    `Received at ${stations.welding.name}`,
    `10 pieces · ${users.receiver.name}`,
    '9 pass · 1 scrap · Cracked at the toe',
    `Issued to ${stations.store.name}`,
    `Received at ${stations.store.name}`,
  ]);
});
