import type { PartTotal } from '@core/flow/records';
import { heldAt } from '@core/flow/stock';
import { milligrams, sumBy } from '@core/reports/amounts';
import { figures } from '@core/reports/figures';
import { toDate } from '@core/reports/range';
import type { ReportRow } from '@core/reports/results';
import type { Station } from '@core/shop/records';
import { store } from '../../store';
import { byName, type Definition, type Question } from '../definition';
import { readRanges, total, type Entry } from '../entries';
import { readPage } from '../page';
import { perProject, projectRow, readProjects } from '../projects';

type Moves = Entry<'storeRollUps'>[];

const figuresOf = (inRange: Moves, untilEnd: Moves) =>
  figures({
    piecesReceived: total(inRange, 'finishedQty'),
    weightReceived: total(inRange, 'finishedWeight'),
    piecesOnHand: total(untilEnd, 'heldQty'),
    weightOnHand: total(untilEnd, 'heldWeight'),
  });

const hasGoods = (row: ReportRow) => row.figures.some(figure => figure.value !== 0);

async function partsInStores(stores: Station[], projectId: string, { after }: Question) {
  const inStores = (part: PartTotal) => sumBy(stores, ({ id }) => heldAt(part, id));
  const { records, next } = await readPage(
    {
      from: 'partTotals',
      where: [['projectId', '==', projectId]],
      order: ['partNo', 'id'],
      keep: part => inStores(part) > 0,
    },
    after,
  );
  const rows = records.map<ReportRow>(part => ({
    tab: 'part',
    id: part.id,
    name: part.revision ? `${part.partNo} (${part.revision})` : part.partNo,
    figures: figures({
      pieces: inStores(part),
      weight: milligrams(part.netWeight, inStores(part)),
    }),
  }));
  return { rows, next };
}

export const finishedGoods: Definition = async question => {
  const { range, filters } = question;
  const [projects, [inRange, untilEnd]] = await Promise.all([
    readProjects(filters),
    readRanges('storeRollUps', [range, toDate(range)], filters),
  ]);
  const summary = figuresOf(inRange, untilEnd);

  if (!filters.projectId) {
    const [inRangeOf, untilEndOf] = [inRange, untilEnd].map(perProject);
    const rows = projects.map(project =>
      projectRow(project, figuresOf(inRangeOf(project), untilEndOf(project))),
    );
    return { summary, rows: rows.filter(hasGoods) };
  }

  const stores = await store.list({ from: 'stations', where: [['kind', '==', 'store']] });
  const storeRows = stores.sort(byName).map<ReportRow>(({ id, name }) => {
    const there = (moves: Moves) => moves.filter(({ subject }) => subject.stationId === id);
    return { tab: 'store', id, name, figures: figuresOf(there(inRange), there(untilEnd)) };
  });
  const parts = await partsInStores(stores, filters.projectId, question);
  return { summary, rows: [...storeRows.filter(hasGoods), ...parts.rows], next: parts.next };
};
