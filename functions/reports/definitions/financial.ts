import { figures } from '@core/reports/figures';
import { monthOf, toDate } from '@core/reports/range';
import { rowsBy, type Definition } from '../definition';
import { readRanges, total, type Entry } from '../entries';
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

/** The opening receivable plus each month's change equals the summary's receivable. */
function buildMonthRows(inRange: Money, untilEnd: Money) {
  const getMonthFigures = (money: Money) => figuresOf(money, { receivableChange: owed(money) });
  const rows = rowsBy('month', inRange, entry => monthOf(entry.when), getMonthFigures).reverse();
  const openingReceivable = owed(untilEnd) - owed(inRange);
  if (openingReceivable !== 0) {
    rows.push({ tab: 'month', id: '', name: null, figures: figures({ openingReceivable }) });
  }
  return rows;
}

export const financial: Definition = async ({ range, filters }) => {
  const [projects, [inRange, untilEnd]] = await Promise.all([
    readProjects(filters),
    readRanges('moneyRollUps', [range, toDate(range)], filters),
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
    rows: [...projectRows, ...buildMonthRows(inRange, untilEnd)],
  };
};
