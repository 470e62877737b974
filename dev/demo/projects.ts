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
    spent: 0.62,
  },
  {
    code: 'P-2604',
    name: 'Grain terminal conveyor gallery',
    shortName: 'Conveyor',
    subcontractor: 'Hengda Fabrication',
    due: 11,
    rate: 13_400,
    budget: 6_000,
    spent: 0.95,
  },
  {
    code: 'P-2607',
    name: 'North Ridge wind tower foundations',
    shortName: 'Wind towers',
    subcontractor: '',
    due: 52,
    rate: 9_800,
    budget: 120_000,
    spent: 0.71,
  },
  {
    code: 'P-2609',
    name: '青川河大桥钢箱梁 Qingchuan River bridge',
    shortName: '青川河大桥',
    subcontractor: '中联钢构',
    due: 75,
    rate: 10_500,
    budget: 150_000,
    spent: 0.48,
  },
  {
    code: 'P-2612',
    name: 'Dairy plant stainless pipe racks',
    shortName: 'Dairy racks',
    subcontractor: 'Hengda Fabrication',
    due: -3,
    rate: 38_000,
    budget: 14_000,
    spent: 1.12,
  },
  {
    code: 'P-2615',
    name: 'Excavator boom prototype',
    shortName: 'Boom trial',
    subcontractor: '',
    due: 38,
    rate: null,
    budget: null,
    spent: 0.5,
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

function moneyEntries({ day }: DemoCalendar) {
  const entries = PROJECTS.flatMap(({ code: project, budget, spent }) =>
    BOOKINGS.flatMap(([fromToday, share]) => {
      const entry = (kind: string, category: string, ofBudget: number) => {
        const amount = ((budget ?? UNBUDGETED) * share * ofBudget).toFixed(2);
        return { project, date: day(fromToday), kind, category, amount };
      };
      const costs = Object.entries(CATEGORIES).map(([category, part]) =>
        entry('cost', category, spent * part),
      );
      const invoiced = Math.min(spent * 1.22, 1.08);
      return budget
        ? [
            ...costs,
            entry('invoice', '', invoiced),
            entry('receipt', '', invoiced * (0.55 + share)),
          ]
        : costs;
    }),
  );
  return entries.map((entry, at) => ({ reference: `V-${7001 + at}`, ...entry }));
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
  await load('money-entries', moneyEntries(calendar), calendar.now);
}
