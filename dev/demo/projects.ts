import type { DemoCalendar } from './calendar';
import { load } from './load';

/** `due` is days from today. `spent` is the share of the budget, which gives the cost report's face. */
const PROJECTS = [
  {
    code: 'P-2601',
    name: 'Harbour gantry crane, berth 7',
    shortName: 'Harbour crane',
    subcontractor: '',
    due: 24,
    rate: 12_600,
    budget: 46_000,
    spent: 0.6237,
  },
  {
    code: 'P-2604',
    name: 'Grain terminal conveyor gallery',
    shortName: 'Conveyor',
    subcontractor: 'Hengda Fabrication',
    due: 11,
    rate: 13_400,
    budget: 6_000,
    spent: 0.9481,
  },
  {
    code: 'P-2607',
    name: 'North Ridge wind tower foundations',
    shortName: 'Wind towers',
    subcontractor: '',
    due: 52,
    rate: 9_800,
    budget: 120_000,
    spent: 0.7143,
  },
  {
    code: 'P-2609',
    name: '青川河大桥钢箱梁 Qingchuan River bridge',
    shortName: '青川河大桥',
    subcontractor: '中联钢构',
    due: 75,
    rate: 10_500,
    budget: 150_000,
    spent: 0.4769,
  },
  {
    code: 'P-2612',
    name: 'Dairy plant stainless pipe racks',
    shortName: 'Dairy racks',
    subcontractor: 'Hengda Fabrication',
    due: -3,
    rate: 38_000,
    budget: 14_000,
    spent: 1.1183,
  },
  {
    code: 'P-2615',
    name: 'Excavator boom prototype',
    shortName: 'Boom trial',
    subcontractor: '',
    due: 38,
    rate: null,
    budget: null,
    spent: 0.2914,
  },
];

/** What the project with no budget is costed against. */
const UNBUDGETED = 40_000;

/** Each category's share of a project's money. */
const CATEGORIES = { Steel: 0.58, Labour: 0.24, Consumables: 0.11, Transport: 0.07 };

/** Days from today, and the share that is booked on each. Today's keep a month's first day filled. */
const BOOKINGS = [
  [-31, 0.4],
  [-16, 0.3],
  [-5, 0.2],
  [0, 0.1],
];

/** Each category's share of the costs. It differs from the budget's shares, as in a real shop. */
const COST_SHARES = { Steel: 0.634, Labour: 0.207, Consumables: 0.126, Transport: 0.033 };

function buildMoneyEntries({ day }: DemoCalendar) {
  const entries = PROJECTS.flatMap(({ code: project, budget, spent }) =>
    BOOKINGS.flatMap(([dayOffset, share]) => {
      const fields = { project, date: day(dayOffset), category: '' };
      const bookedBudget = (budget ?? UNBUDGETED) * share;
      const costs = Object.entries(COST_SHARES).map(([category, costShare]) => {
        const amount = Number((bookedBudget * spent * costShare).toFixed(2));
        return { ...fields, kind: 'cost', category, amount };
      });
      if (!budget) return costs;

      const invoiced = Math.round(bookedBudget * Math.min(spent * 1.22, 1.08));
      const received = 100 * Math.round((invoiced * (0.55 + share)) / 100);
      return [
        ...costs,
        { ...fields, kind: 'invoice', amount: invoiced },
        { ...fields, kind: 'receipt', amount: received },
      ];
    }),
  );
  return entries.map((entry, index) => ({ reference: `V-${7001 + index}`, ...entry }));
}

export const loadProjects = ({ now, day }: DemoCalendar) =>
  load(
    'projects',
    PROJECTS.map(project => ({ ...project, due: day(project.due) })),
    now,
  );

export async function loadMoney(calendar: DemoCalendar) {
  const budgets = PROJECTS.flatMap(({ code: project, budget }) =>
    Object.entries(CATEGORIES).flatMap(([category, share]) =>
      budget ? { project, category, amount: Math.round(budget * share) } : [],
    ),
  );
  await load('budgets', budgets, calendar.now);
  await load('money-entries', buildMoneyEntries(calendar), calendar.now);
}
