import fc from 'fast-check';
import { addDays } from '@core/reports/range';
import { actAs } from '@dev/actAs';
import { load } from '@dev/demo/load';
import { putAll } from '@functions/store';
import { aJob, aShop, refusal } from '../../support/shop';

const MARCH = { from: '2026-03-01', to: '2026-03-31' };
const NOW = Date.parse('2026-04-10');

let shop;
beforeAll(async () => (shop = await aShop()));

const buildReport = input =>
  actAs(shop.users.supervisor, () => NOW).call('buildReport', { range: MARCH, ...input });

/** Returns the row names of `tab`, one array for each page. */
async function readAllPages(input, tab, after = null) {
  const { rows, next } = await buildReport({ ...input, after });
  const names = rows.filter(row => row.tab === tab).map(row => row.name);
  return next ? [names, ...(await readAllPages(input, tab, next))] : [names];
}

const createCodes = (prefix, count) =>
  Array.from({ length: count }, (_, index) => `${prefix}${100 + index}`);

test("a workshop's plates are paged newest first, each once", async () => {
  const { job } = await aJob(shop);
  const jobNos = createCodes('N-', 45);
  const plates = jobNos.map((jobNo, index) => ({
    ...job,
    id: jobNo,
    jobNo,
    plateDay: index < 20 ? MARCH.from : MARCH.to,
  }));
  await putAll('nestingJobs', [
    ...plates,
    { ...plates[0], id: 'otherWorkshop', assignedWorkshopId: 'other' },
    { ...plates[0], id: 'outOfRange', plateDay: '2026-04-01' },
  ]);

  const filters = { workshopId: shop.workshop.id };
  const pages = await readAllPages({ reportType: 'material', filters }, 'plate');
  expect(pages).toHaveLength(2);
  expect(pages.flat()).toEqual(jobNos.toReversed());
});

test('former employees do not leave the first page of the workforce empty', async () => {
  const employeeNos = createCodes('E', 40);
  const employees = employeeNos.map((employeeNo, index) => ({
    employeeNo,
    name: employeeNo,
    department: 'Cutting',
    position: 'Operator',
    hired: '2020-01-15',
    left: index < 35 ? '2025-12-31' : '',
  }));
  await load('employees', employees, NOW);

  expect(await readAllPages({ reportType: 'workforce' }, 'employee')).toEqual([
    employeeNos.slice(35),
  ]);
});

test('a category matches its budget whatever the width of its brackets', async () => {
  const project = shop.project.code;
  await load('budgets', [{ project, category: '人工（焊接）', amount: 100 }], NOW);
  await load(
    'money-entries',
    [
      {
        project,
        category: '人工(焊接)',
        amount: 40,
        reference: 'V1',
        date: MARCH.from,
        kind: 'cost',
      },
    ],
    NOW,
  );

  const { rows } = await buildReport({ reportType: 'budget' });
  expect(rows.filter(row => row.tab === 'category')).toMatchObject([
    { figures: expect.arrayContaining([{ label: 'used', value: 40, unit: '%' }]) },
  ]);
});

test('any range counts each of its days once, across month and year ends', async () => {
  const days = Array.from({ length: 130 }, (_, index) => addDays('2023-11-01', index));
  const invoices = days.map(date => ({
    project: shop.project.code,
    reference: date,
    date,
    kind: 'invoice',
    amount: 1,
  }));
  await load('money-entries', invoices, NOW);

  const dayIndex = fc.nat(days.length - 1);
  const property = fc.asyncProperty(dayIndex, dayIndex, async (...indexes) => {
    const [first, last] = indexes.toSorted((a, b) => a - b);
    const range = { from: days[first], to: days[last] };
    const { summary } = await buildReport({ reportType: 'financial', range });
    expect(
      Object.fromEntries(summary.map(({ label, value }) => [label, value / 100])),
    ).toMatchObject({
      invoiced: last - first + 1,
      receivable: last + 1,
    });
  });
  // The examples are whole months, and ranges with only one partial month.
  await fc.assert(property, {
    seed: 7,
    numRuns: 25,
    examples: [
      [30, 91],
      [30, 100],
      [10, 120],
    ],
  });
});

test.each([
  ['rangeBackwards', { from: MARCH.to, to: MARCH.from }],
  ['rangeTooLong', { from: '2020-01-01', to: MARCH.to }],
])('an invalid range is rejected with %s', async (reason, range) => {
  await expect(buildReport({ reportType: 'output', range })).rejects.toMatchObject(refusal(reason));
});

test('a filter that the report does not apply is rejected', async () => {
  const filters = { workshopId: shop.workshop.id };
  await expect(buildReport({ reportType: 'cost', filters })).rejects.toMatchObject(
    refusal('badInput'),
  );
});
