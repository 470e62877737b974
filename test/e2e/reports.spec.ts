import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { format, parseISO } from 'date-fns';
import { addMonths, monthOf } from '@core/reports/range';
import { MINUTE, shopDay } from '@core/shop/time';
import { actAs } from '@dev/actAs';
import { load } from '@dev/demo/load';
import { aJob } from '../support/shop';
import { aCutReport, confirmPlate } from '../support/work';
import { test as base, expect } from './fixtures';

const test = base.extend({
  /** The shop's current month, as `2027-01`. In a month's last minute it waits for the next month. */
  month: [
    async ({ shop }, provide) => {
      const getMonth = instant => monthOf(shopDay(instant, shop.company));
      if (getMonth(Date.now()) !== getMonth(Date.now() + MINUTE)) await delay(MINUTE);
      await provide(getMonth(Date.now()));
    },
    { auto: true },
  ],
});

const formatMonth = month => format(parseISO(month), 'MMMM yyyy');
const importRows = (kind, rows) => load(kind, rows, Date.now());

/** Matches a figure such as `Pieces: 10`, in the summary and on each card. */
const getFigures = (page, name) => page.getByRole('group', { name, exact: true });

/** Gives the shop's project a cost of ¥1,200.50 against a budget of ¥1,000. */
async function importOverspend(shop, month) {
  const fields = { project: shop.project.code, category: 'Steel' };
  await importRows('budgets', [{ ...fields, amount: 1000 }]);
  await importRows('money-entries', [
    { ...fields, reference: `V-${shop.tag}`, date: `${month}-01`, kind: 'cost', amount: 1200.5 },
  ]);
}

/** Reports a 90-minute cut of a part that weighs 7.85 kg and has a perimeter of 1.3 m. */
async function reportCut(shop, { doneQty, scrapQty = 0, endedAt = Date.now() }) {
  const { job, parts } = await aJob(shop, { parts: { 'FL-201': doneQty + scrapQty } });
  await confirmPlate(shop, job);
  const times = { startedAt: endedAt - 90 * MINUTE, endedAt };
  const report = aCutReport(shop, job, [[parts[0], doneQty, scrapQty]], times);
  await actAs(shop.users.operator).call('submitCutReport', report);
  return parts[0];
}

async function deliverToStore({ users, stations }, part, qty) {
  const slip = await actAs(users.operator).call('issueParts', {
    id: randomUUID(),
    fromStationId: stations.cutting.id,
    toStationId: stations.store.id,
    lines: [{ partId: part.id, qty }],
  });
  await actAs(users.storekeeper).call('receiveParts', {
    id: randomUUID(),
    slipId: slip.id,
    lines: [{ partId: part.id, acceptedQty: qty }],
  });
}

async function openReport(phone, shop, tile) {
  await phone.signIn(shop.users.supervisor);
  await phone.tap(tile);
}

/** Reports cover the whole company, which includes the shops of other tests. */
async function filterByOwnProject(page, phone, shop) {
  await phone.tap('All projects');
  await page.getByRole('dialog').getByText(shop.project.shortName).click();
}

test('acceptance 10: the cost report opens with all statuses, the current month and a summary at the top', async ({
  page,
  phone,
  shop,
  month,
}) => {
  await importOverspend(shop, month);
  await openReport(phone, shop, 'Report Management');
  await phone.tap(/^Cost report/);

  await expect(page.getByRole('checkbox')).toHaveText(['On budget', 'Watch', 'Over']);
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(3);
  const rangeChip = phone.button(formatMonth(month));
  await expect(rangeChip).toBeVisible();
  for (const name of [
    /^Cost in range: ¥[1-9]/,
    /^Cost to date: ¥[1-9]/,
    /^Budget: ¥[1-9]/,
    /^Projects over: [1-9]/,
  ]) {
    const figureBox = await getFigures(page, name).first().boundingBox();
    expect(figureBox.y).toBeLessThan((await rangeChip.boundingBox()).y);
  }
});

test('clearing a cost status hides the projects that have it', async ({
  page,
  phone,
  shop,
  month,
}) => {
  await importOverspend(shop, month);
  await openReport(phone, shop, 'Cost');
  await page.getByRole('checkbox', { name: 'Watch' }).click();
  await filterByOwnProject(page, phone, shop);
  await expect(getFigures(page, 'Cost to date: ¥1,200.50')).toHaveCount(2);

  await page.getByRole('checkbox', { name: 'Over' }).click();
  await expect(phone.text('No data for this range')).toBeVisible();
});

test('the output report has the same totals by project and by subcontractor', async ({
  page,
  phone,
  shop,
}) => {
  const { code, name, shortName } = shop.project;
  await importRows('projects', [{ code, name, subcontractor: 'Delta Works', rate: 10_000 }]);
  await reportCut(shop, { doneQty: 20 });
  await openReport(phone, shop, 'Output');
  await filterByOwnProject(page, phone, shop);
  await expect(page.getByRole('heading', { name: shortName })).toBeVisible();
  await expect(getFigures(page, 'Value: ¥1,570.00')).toHaveCount(2);

  await phone.tab('Subcontractor');
  await expect(page.getByRole('heading', { name: 'Delta Works' })).toBeVisible();
  await expect(getFigures(page, 'Value: ¥1,570.00')).toHaveCount(2);
});

test('a preset or two taps on the calendar set the date range', async ({
  page,
  phone,
  shop,
  month,
}) => {
  const lastMonth = addMonths(month, -1);
  await reportCut(shop, { doneQty: 7, endedAt: Date.parse(`${lastMonth}-05`) });
  await reportCut(shop, { doneQty: 30, endedAt: Date.parse(`${lastMonth}-15`) });
  await openReport(phone, shop, 'Output');
  await filterByOwnProject(page, phone, shop);
  await expect(phone.text('No data for this range')).toBeVisible();

  await phone.tap(formatMonth(month));
  await page.getByRole('radio', { name: 'Last month' }).click();
  await expect(getFigures(page, 'Pieces: 37')).toHaveCount(2);

  await phone.tap(formatMonth(lastMonth));
  await page.getByRole('checkbox', { name: /^20 / }).click();
  await page.getByRole('checkbox', { name: /^10 / }).click();
  await expect(phone.button(/^10 .* – 20 /)).toBeVisible();
  await expect(getFigures(page, 'Pieces: 30')).toHaveCount(2);
});

test("a project's finished-goods detail has its own summary", async ({ page, phone, shop }) => {
  await deliverToStore(shop, await reportCut(shop, { doneQty: 12 }), 9);
  await openReport(phone, shop, 'Finished');
  await phone.tap(new RegExp(`^${shop.project.shortName}`));

  await expect(page.getByRole('heading', { name: shop.stations.store.name })).toBeVisible();
  await expect(getFigures(page, 'Pieces received: 9')).toHaveCount(2);
  await expect(getFigures(page, 'Pieces on hand: 9')).toHaveCount(2);
});

test('the workforce report filters its cards by search and shows the last clock sync', async ({
  page,
  phone,
  shop,
}) => {
  const fields = { department: 'Cutting', position: 'Operator', hired: '2020-01-15' };
  const [ada, ben] = ['Ada', 'Ben'].map(name => ({
    ...fields,
    employeeNo: `${name}-${shop.tag}`,
    name: `${name} ${shop.tag}`,
  }));
  await importRows('employees', [ada, ben]);
  await importRows('attendance', [
    { employeeNo: ada.employeeNo, time: new Date().toISOString(), direction: 'in' },
  ]);
  await openReport(phone, shop, 'Workforce');
  await expect(getFigures(page, /^Headcount: [1-9]/)).toBeVisible();
  await expect(phone.text(/^Last time-clock sync: .* \d\d:\d\d$/)).toBeVisible();

  await phone.field('Name or employee number').fill(ada.employeeNo);
  await expect(page.getByRole('heading')).toHaveText(['Workforce report', ada.name]);
});

test('a failed report shows a retry card that loads it again', async ({ page, phone, shop }) => {
  await page.route('**/buildReport', route => route.abort());
  await openReport(phone, shop, 'Production');
  await expect(phone.text('Could not load this')).toBeVisible();

  await page.unroute('**/buildReport');
  await phone.tap('Retry');
  await expect(getFigures(page, /^Jobs cut: \d/).first()).toBeVisible();
});

test('a report shows a notice while offline, and loads when the network returns', async ({
  page,
  phone,
  shop,
}) => {
  await openReport(phone, shop, 'Material');
  const plateCount = getFigures(page, /^Plates: \d/).first();
  await expect(plateCount).toBeVisible();

  await phone.network('none');
  await expect(phone.text(/needs a network/)).toBeVisible();
  await expect(plateCount).toBeHidden();

  await phone.network('working');
  await expect(plateCount).toBeVisible();
});

test("My Performance shows the operator's figures for the chosen month", async ({
  page,
  phone,
  shop,
  month,
}) => {
  await reportCut(shop, { doneQty: 19, scrapQty: 1 });
  await phone.signIn(shop.users.operator);
  await phone.tap('My Performance');

  await expect(phone.button(formatMonth(month))).toBeVisible();
  for (const name of [
    'Cut length: 24.7 m',
    'Part count: 19',
    'Reported hours: 1.5 h',
    'Scrap rate: 5.0%',
  ]) {
    await expect(getFigures(page, name)).toBeVisible();
  }
  await expect(page.getByRole('img', { name: 'Bar chart by day: Cut length' })).toBeVisible();

  await phone.tap('Previous month');
  await expect(phone.text('No data for this range')).toBeVisible();
  await expect(getFigures(page, 'Scrap rate: –')).toBeVisible();
});
