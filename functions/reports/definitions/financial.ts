import { figures } from '@core/reports/figures';
import { monthOf, toDate } from '@core/reports/range';
import { rowsBy, type Definition } from '../definition';
import { readRange, total, type Entry } from '../entries';
import { perProject, projectRow, readProjects } from '../projects';

type Money = Entry<'moneyRollUps'>[];

const owed = (money: Money) => total(money, 'invoice') - total(money, 'receipt');

const figuresOf = (money: Money, balance: { receivable: number } | { receivableChange: number }) =>
  figures({
    invoiced: total(money, 'invoice'),
    received: total(money, 'receipt'),
    ...balance,
    margin: total(money, 'invoice') - total(money, 'cost'),
  });

/** With what was owed before the range, the months' changes add up to the receivable. */
function monthRows(inRange: Money, untilEnd: Money) {
  const monthFigures = (money: Money) => figuresOf(money, { receivableChange: owed(money) });
  const rows = rowsBy('month', inRange, entry => monthOf(entry.when), monthFigures).reverse();
  const owedBefore = owed(untilEnd) - owed(inRange);
  if (owedBefore !== 0) {
    rows.push({ tab: 'month', id: '', name: null, figures: figures({ receivable: owedBefore }) });
  }
  return rows;
}

export const financial: Definition = async ({ range, filters }) => {
  const [projects, inRange, untilEnd] = await Promise.all([
    readProjects(filters),
    readRange('moneyRollUps', range, filters),
    readRange('moneyRollUps', toDate(range), filters),
  ]);
  const [inRangeOf, untilEndOf] = [inRange, untilEnd].map(perProject);
  const projectRows = projects.flatMap(project => {
    const money = inRangeOf(project);
    const receivable = owed(untilEndOf(project));
    if (money.length === 0 && receivable === 0) return [];
    return [projectRow(project, figuresOf(money, { receivable }))];
  });
  return {
    summary: figuresOf(inRange, { receivable: owed(untilEnd) }),
    rows: [...projectRows, ...monthRows(inRange, untilEnd)],
  };
};
