import { sumBy, sumOfSet } from '@core/reports/amounts';
import { figures, percent } from '@core/reports/figures';
import type { CostStatus } from '@core/reports/results';
import type { Definition } from '../definition';
import { projectRow } from '../projects';
import { readSpending, withoutBudget, type Spending } from '../spending';

/** In whole numbers, so that exactly 90% still smiles. */
function statusOf({ spent, budget }: Spending): CostStatus {
  if (budget === null) return 'watch';
  if (spent > budget) return 'overBudget';
  return 10 * spent > 9 * budget ? 'watch' : 'onBudget';
}

const amountsOf = (lines: Spending[]) => ({
  costInRange: sumBy(lines, line => line.spentInRange),
  costToDate: sumBy(lines, line => line.spent),
  budget: sumOfSet(lines, line => line.budget),
});

export const cost: Definition = async question => {
  const { costStatuses } = question.filters;
  const lines = (await readSpending(question))
    .filter(line => line.costs.length > 0)
    .filter(line => costStatuses?.includes(statusOf(line)) ?? true);
  const projectsOver = lines.filter(line => statusOf(line) === 'overBudget').length;
  return {
    summary: figures({ ...amountsOf(lines), projectsOver }),
    rows: lines.map(line => {
      const used = percent(line.spent, line.budget);
      return {
        ...projectRow(line.project, figures({ ...amountsOf([line]), used })),
        status: line.budget === null ? 'noBudget' : statusOf(line),
      };
    }),
    missing: withoutBudget(lines),
  };
};
