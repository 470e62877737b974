import { figures, percent } from '@core/reports/figures';
import type { Workshop } from '@core/shop/records';
import { store } from '../../store';
import { byName, rowsBy, type Definition } from '../definition';
import { readDays, readRange, total, type Entry } from '../entries';

type Work = Entry<'machineRollUps'>;

function figuresOf(work: Work[]) {
  const done = total(work, 'doneQty');
  const scrap = total(work, 'scrapQty');
  return figures({
    jobsCut: total(work, 'jobsCut'),
    goodParts: done,
    cutLength: total(work, 'cutLength'),
    scrapRate: percent(scrap, done + scrap),
  });
}

/** A machine's code is unique only in its workshop. */
function machineRows(workshop: Workshop, work: Work[]) {
  const there = work.filter(({ subject }) => subject.workshopId === workshop.id);
  const rows = rowsBy('machine', there, ({ subject }) => subject.machineCode, figuresOf);
  return rows.map(row => ({ ...row, id: `${workshop.id} ${row.id}`, details: [workshop.name] }));
}

function reasonRows(scrap: Entry<'scrapRollUps'>[]) {
  const scrapFigures = (entries: typeof scrap) =>
    figures({
      scrapped: total(entries, 'scrapQty'),
      weight: total(entries, 'scrapWeight'),
      scrapShare: percent(total(entries, 'scrapQty'), total(scrap, 'scrapQty')),
    });
  const rows = rowsBy('scrapReason', scrap, ({ subject }) => subject.reason, scrapFigures);
  return rows.sort((a, b) => Number(b.figures[0].value) - Number(a.figures[0].value));
}

export const production: Definition = async ({ range, filters }) => {
  const [work, scrap, workshops] = await Promise.all([
    readDays('machineRollUps', range, filters),
    readRange('scrapRollUps', range, filters),
    store.list({ from: 'workshops' }),
  ]);
  return {
    summary: figuresOf(work),
    rows: [
      ...rowsBy('day', work, entry => entry.when, figuresOf).reverse(),
      ...workshops.sort(byName).flatMap(workshop => machineRows(workshop, work)),
      ...reasonRows(scrap),
    ],
  };
};
