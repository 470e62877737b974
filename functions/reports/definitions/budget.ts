import { sumBy, sumOfSet } from '@core/reports/amounts';
import { figures, percent } from '@core/reports/figures';
import { rowsBy, type Definition } from '../definition';
import { projectRow } from '../projects';
import { readSpending, withoutBudget, type Spending } from '../spending';

/** A line of a budget, or a cost. */
interface Item {
  category: string | null;
  budget: number | null;
  spent: number;
  /** What it takes from its project's budget. Null where the project has none. */
  drawn: number | null;
}

const itemsOf = (line: Spending): Item[] => [
  ...line.budgets.map(({ category, amount }) => ({ category, budget: amount, spent: 0, drawn: 0 })),
  ...line.costs.map(({ subject, sums: { cost = 0 } }) => ({
    category: subject.category,
    budget: null,
    spent: cost,
    drawn: line.budget === null ? null : cost,
  })),
];

function figuresOf(items: Item[]) {
  const granted = sumOfSet(items, item => item.budget);
  const drawn = sumOfSet(items, item => item.drawn);
  return figures({
    budget: granted,
    spent: sumBy(items, item => item.spent),
    remaining: drawn === null ? null : (granted ?? 0) - drawn,
    used: percent(drawn ?? 0, granted),
  });
}

export const budget: Definition = async question => {
  const lines = await readSpending(question);
  const items = lines.flatMap(itemsOf);
  return {
    summary: figuresOf(items),
    rows: [
      ...lines.map(line => projectRow(line.project, figuresOf(itemsOf(line)))),
      ...rowsBy('category', items, item => item.category, figuresOf),
    ],
    missing: withoutBudget(lines),
  };
};
