import { sumBy } from '@core/reports/amounts';
import { toDate } from '@core/reports/range';
import type { Budget } from '@core/reports/records';
import type { Findings } from '@core/reports/results';
import type { Project } from '@core/shop/records';
import { store } from '../store';
import type { Question } from './definition';
import { readRanges, total, type Entry } from './entries';
import { perProject, readProjects } from './projects';

/** A project's costs, up to the range's last day, beside its budget. */
export interface Spending {
  project: Project;
  budgets: Budget[];
  budget: number | null;
  costs: Entry<'costRollUps'>[];
  spent: number;
  spentInRange: number;
}

/** The projects with a cost in the range, and the active ones with a budget or an earlier cost. */
export async function readSpending({ range, filters }: Question): Promise<Spending[]> {
  const [projects, allBudgets, costEntries] = await Promise.all([
    readProjects(filters),
    store.list({ from: 'budgets' }),
    readRanges('costRollUps', [range, toDate(range)], filters),
  ]);
  const [getCostsInRange, getCostsToDate] = costEntries.map(perProject);
  return projects.flatMap(project => {
    const spentInRange = total(getCostsInRange(project), 'cost');
    if (spentInRange === 0 && !project.active) return [];

    const costs = getCostsToDate(project);
    const budgets = allBudgets.filter(({ projectId }) => projectId === project.id);
    if (costs.length + budgets.length === 0) return [];

    const budget = budgets.length > 0 ? sumBy(budgets, ({ amount }) => amount) : null;
    return [{ project, budgets, budget, costs, spent: total(costs, 'cost'), spentInRange }];
  });
}

export const withoutBudget = (lines: Spending[]): Findings['missing'] => ({
  what: 'budget',
  projects: lines.filter(line => line.budget === null).length,
});
