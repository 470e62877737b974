import { REPORT_TYPES } from '@core/reports/records';
import { actAs } from '@dev/actAs';
import { idFor } from '@functions/store';
import { aSmallShop, NOW } from './smallShop';

const MARCH = { from: '2026-03-01', to: '2026-03-31' };
const APRIL = { from: '2026-04-01', to: '2026-04-30' };
const BOTH = { from: MARCH.from, to: APRIL.to };

let shop;
beforeAll(async () => (shop = await aSmallShop()));

/** To three decimals, and money in yuan. */
const values = figures =>
  figures.map(({ value, unit }) => value && +(unit === 'money' ? value / 100 : value).toFixed(3));

/** A report as lists of numbers: its summary, and each tab's rows by name, with their status. */
async function read(reportType, range, filters = {}) {
  const asSupervisor = actAs(shop.users.supervisor, () => NOW);
  const result = await asSupervisor.call('buildReport', { reportType, range, filters });
  const table = { summary: values(result.summary) };
  for (const { tab, name, status, figures } of result.rows) {
    const title = name?.replace('\u00A0', ' ') ?? 'none';
    table[tab] = { ...table[tab], [title]: [...values(figures), ...(status ? [status] : [])] };
  }
  return result.missing?.projects ? { ...table, missing: result.missing.projects } : table;
}

test('material: plates, plate tonnes, part tonnes, utilisation', async () => {
  expect(await read('material', BOTH)).toEqual({
    summary: [3, 2.2, 1.3, 59.091],
    material: { 'S235JR · 20 mm': [1, 1, 0.6, 60], 'S355J2 · 10 mm': [2, 1.2, 0.7, 58.333] },
    plate: { 'N-1': [0.4, 0.3, 75], 'N-2': [1, 0.6, 60], 'N-3': [0.8, 0.4, 50] },
  });
  // N-2 was finished in April, but first cut in March.
  expect(await read('material', APRIL)).toEqual({
    summary: [1, 0.8, 0.4, 50],
    material: { 'S355J2 · 10 mm': [1, 0.8, 0.4, 50] },
    plate: { 'N-3': [0.8, 0.4, 50] },
  });
});

test('production: jobs cut, good parts, metres, scrap rate', async () => {
  expect(await read('production', BOTH, { workshopId: shop.workshop.id })).toEqual({
    summary: [3, 43, 84, 6.522],
    day: {
      '2026-03-30': [0, 30, 40, 3.226],
      '2026-03-31': [1, 3, 6, 0],
      '2026-04-01': [1, 4, 20, 0],
      '2026-04-07': [1, 6, 18, 25],
    },
    machine: { 'PL-1': [1, 29, 34, 3.333], 'PL-2': [2, 14, 50, 12.5] },
    scrapReason: { plateMoved: [2, 0.1, 66.667], dross: [1, 0.02, 33.333] },
  });
  expect((await read('production', MARCH)).summary).toEqual([1, 33, 46, 2.941]);
  expect(await read('production', BOTH, { workshopId: 'another' })).toEqual({
    summary: [0, 0, 0, null],
  });
});

test('output: tonnes, pieces, value', async () => {
  expect(await read('output', BOTH)).toEqual({
    summary: [1.18, 43, 3000],
    project: { Bridge: [0.4, 4, 1600], Crane: [0.28, 29, 1400], Silo: [0.5, 10, null] },
    subcontractor: { Delta: [0.9, 14, 1600], none: [0.28, 29, 1400] },
    missing: 1,
  });
  const silo = await read('output', MARCH, { projectId: idFor('projects', 'SILO') });
  expect(silo.summary).toEqual([0.2, 4, null]);
});

test('cost: in range, to date, budget, projects over', async () => {
  expect(await read('cost', APRIL)).toEqual({
    summary: [7700.01, 17700.01, 18000, 1],
    project: {
      Crane: [2000, 9000, 10000, 90, 'onBudget'],
      Bridge: [5000, 5000, 5000, 100, 'watch'],
      Silo: [0.01, 3000.01, 3000, 100, 'overBudget'],
      Tank: [700, 700, null, null, 'noBudget'],
    },
    missing: 1,
  });
  expect((await read('cost', MARCH)).summary).toEqual([6000, 10000, 13000, 0]);
});

test('cost: the status filter narrows the summary too, and no budget is neutral', async () => {
  const { summary, project } = await read('cost', APRIL, { costStatuses: ['watch'] });
  expect(Object.keys(project)).toEqual(['Bridge', 'Tank']);
  expect(summary).toEqual([5700, 5700, 5000, 0]);
  expect(await read('cost', APRIL, { costStatuses: [] })).toEqual({ summary: [0, 0, 0, 0] });
});

test('budget: budget, spent, remaining, % used', async () => {
  // The tank's 700 are spent, but come out of no budget.
  expect(await read('budget', APRIL)).toEqual({
    summary: [18000, 17700.01, 999.99, 94.445],
    project: {
      Bridge: [5000, 5000, 0, 100],
      Crane: [10000, 9000, 1000, 90],
      Silo: [3000, 3000.01, -0.01, 100],
      Tank: [null, 700, null, null],
    },
    category: {
      Labour: [2000, 2000, 0, 100],
      Steel: [16000, 15200, 1500, 90.625],
      Transport: [null, 500, -500, null],
      none: [null, 0.01, -0.01, null],
    },
    missing: 1,
  });
});

test('financial: invoiced, received, receivable, margin', async () => {
  expect(await read('financial', APRIL)).toEqual({
    summary: [6000, 7000, 11000, -1700.01],
    project: {
      Bridge: [6000, 0, 6000, 1000],
      Crane: [0, 7000, 5000, -2000],
      Silo: [0, 0, 0, -0.01],
      Tank: [0, 0, 0, -700],
    },
    month: { '2026-04': [6000, 7000, -1000, -1700.01], none: [12000] },
  });
  expect((await read('financial', { from: '2025-01-01', to: '2026-03-30' })).month).toEqual({
    '2026-02': [0, 0, 0, -4000],
    '2026-03': [12000, 0, 12000, 9000],
  });
});

test('finished goods: pieces and tonnes received, pieces and tonnes on hand', async () => {
  expect(await read('finishedGoods', MARCH)).toEqual({
    summary: [15, 0.15, 15, 0.15],
    project: { Crane: [15, 0.15, 15, 0.15] },
  });
  // Of the three flanges from welding, two had been in the store before. So had the yard's gussets.
  expect(await read('finishedGoods', APRIL)).toEqual({
    summary: [5, 0.42, 18, 0.545],
    project: { Bridge: [4, 0.4, 4, 0.4], Crane: [1, 0.02, 14, 0.145] },
  });
});

test("finished goods: a project's detail repeats its figures as the summary", async () => {
  const filters = { projectId: idFor('projects', 'CRANE') };
  expect(await read('finishedGoods', APRIL, filters)).toMatchObject({
    summary: [1, 0.02, 14, 0.145],
    store: { Store: [1, 0.02, 10, 0.125], Yard: [0, 0, 4, 0.02] },
    part: { FL: [5, 0.1], GP: [9, 0.045] },
  });
});

test('project progress: active, % cut, % finished, overdue', async () => {
  // One gusset was scrapped in the store, and the bridge got a web more than it needs.
  expect(await read('progress', APRIL)).toEqual({
    summary: [4, 71.875, 58.125, 1],
    project: {
      Bridge: [0.3, 0.4, 0.4, 100, 100, 'finished'],
      Crane: [0.5, 0.275, 0.165, 55, 33, 'overdue'],
      Silo: [null, 0.5, 0, null, null, 'underWay'],
      Tank: [null, 0, 0, null, null, 'underWay'],
    },
    missing: 2,
  });
  expect((await read('progress', MARCH)).project).toMatchObject({
    Bridge: [0.3, 0, 0, 0, 0, 'overdue'],
    Crane: [0.5, 0.28, 0.15, 56, 30, 'underWay'],
  });
});

test('workforce: headcount, on duty, joined, left', async () => {
  // Ines has not left yet, Kofi has not started, and 王小明 left without clocking out.
  expect(await read('workforce', APRIL)).toEqual({
    summary: [3, 1, 1, 1],
    employee: {
      'Omar Haddad': ['onDuty'],
      'Olga Berg': ['offDuty'],
      王小明: ['left'],
      'Ines Duarte': ['offDuty'],
    },
  });
  expect(await read('workforce', MARCH, { search: '小明' })).toEqual({
    summary: [3, 1, 0, 0],
    employee: { 王小明: ['left'] },
  });
});

test("a report with no range covers the shop's current month, and tells the last clock sync", async () => {
  const firstOfMayBeforeSix = Date.parse('2026-05-01T05:00+08:00');
  const asSupervisor = actAs(shop.users.supervisor, () => firstOfMayBeforeSix);
  expect(await asSupervisor.call('buildReport', { reportType: 'workforce' })).toMatchObject({
    range: APRIL,
    generatedAt: firstOfMayBeforeSix,
    clockSyncAt: NOW,
    currency: { sign: '¥', decimals: 2 },
  });
});

test.each(REPORT_TYPES.filter(type => type !== 'budget' && type !== 'progress'))(
  '%s has no rows before the shop began',
  async type => {
    const table = await read(type, { from: '2015-01-01', to: '2015-12-31' });
    expect(Object.keys(table)).toEqual(['summary']);
  },
);

test('my performance: metres, parts, hours, scrap rate', async () => {
  async function performance(user, month) {
    const { summary, days } = await actAs(user).call('myPerformance', { month });
    const byDay = days.map(({ day, figures }) => [day, values(figures)]);
    return { summary: values(summary), ...Object.fromEntries(byDay) };
  }
  const { operator: omar, operator2: olga, inspector } = shop.users;

  // On the 30th he ran two tables, 08:00–10:00 and 09:00–11:00.
  expect(await performance(omar, '2026-03')).toEqual({
    summary: [46, 33, 10.5, 2.941],
    '2026-03-30': [40, 30, 3, 3.226],
    '2026-03-31': [6, 3, 7.5, 0],
  });
  // Of 05:00–07:00, the first half hour is in March's night shift.
  expect((await performance(omar, '2026-04')).summary).toEqual([20, 4, 1.5, 0]);
  expect((await performance(olga, '2026-04')).summary).toEqual([18, 6, 4, 25]);
  expect(await performance(inspector, '2026-04')).toEqual({ summary: [0, 0, 0, null] });
});
