import { aJob } from '../../support/shop';
import { expect, test } from '../fixtures';
import { createJob, searchAndOpenPart } from './helpers';

test('acceptance 11: a part of 0.5 m² shows the same perimeter, area and weight in Part Query and in the job', async ({
  page,
  phone,
  shop,
}) => {
  const { job, part } = await createJob(shop);
  await phone.signIn(shop.users.operator);

  await phone.openJob(job);
  await expect(phone.button(`${part.partNo} 3,000 mm · 0.500 m² · 39.25 kg × 10`)).toBeVisible();

  await phone.tap('Back');
  await phone.tap('Back');
  await phone.tap('Part Query');
  await searchAndOpenPart(phone, part);
  for (const name of ['Perimeter: 3,000 mm', 'Area: 0.500 m²', 'Net weight: 39.25 kg']) {
    await expect(page.getByRole('group', { name })).toBeVisible();
  }
});

test('Part Query finds a part by a substring of its number, by slip and by heat', async ({
  phone,
  shop,
}) => {
  const { flow, part, heatNo } = await createJob(shop);
  await flow.cut([10]);
  const slip = await flow.issue([4]);
  const searches = [
    ['Part', 'Part number', shop.tag.toLowerCase()],
    ['Slip', 'Slip number', slip.slipNo.replace('TS-', '')],
    ['Heat', 'Heat number', heatNo],
  ];
  await phone.signIn(shop.users.inspector);
  await phone.tap('Part Query');

  for (const [tabName, fieldName, searchText] of searches) {
    await phone.tab(tabName);
    await phone.field(fieldName).fill(searchText);
    await expect(phone.button(new RegExp(`^${part.partNo}`))).toBeVisible();
  }
});

test('Part Query reads the second page of matches only when the list is scrolled', async ({
  page,
  phone,
  shop,
}) => {
  const partNos = Array.from({ length: 30 }, (_, index) => `ZP-${shop.tag}-${index + 10}`);
  await aJob(shop, { parts: Object.fromEntries(partNos.map(partNo => [partNo, 1])) });
  const requestedLimits = new Set();
  page.on('request', request => {
    // Firestore posts each query as one JSON-valued form field.
    for (const value of new URLSearchParams(request.postData() ?? '').values()) {
      if (!value.includes('"collectionId":"parts"')) continue;
      requestedLimits.add(JSON.parse(value).addTarget.query.structuredQuery.limit);
    }
  });
  await phone.signIn(shop.users.inspector);
  await phone.tap('Part Query');

  await phone.field('Part number').fill(shop.tag);
  await phone.text(partNos[0]).hover();
  expect([...requestedLimits]).toEqual([20]);

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(phone.text(partNos.at(-1))).toBeVisible({ timeout: 300 });
  }).toPass();
  expect([...requestedLimits]).toEqual([20, 40]);
});
