import { store } from '@functions/store';

const sum = (items, amount) => items.reduce((total, item) => total + amount(item), 0);

/**
 * Where a part's pieces are, by the stock records, the open slips and the inspections. It fails
 * unless they add up to the cut reports, and the part's total says the same.
 */
export async function whereabouts(shop, { id: partId }) {
  const naming = from => store.list({ from, where: [['partId', '==', partId]] });
  const listing = from => store.list({ from, where: [['partIds', 'array-contains', partId]] });
  const lineOf = record => record.lines.find(line => line.partId === partId);
  const [stock, inspections, cuts, slips, total] = await Promise.all([
    naming('stock'),
    naming('inspections'),
    listing('cutReports'),
    listing('transferSlips'),
    store.get('partTotals', partId),
  ]);

  const good = sum(cuts, cut => (cut.reversal ? 0 : lineOf(cut).doneQty));
  const inTransit = sum(slips, slip => (slip.status === 'issued' ? lineOf(slip).qty : 0));
  const scrapped = sum(inspections, inspection => inspection.scrapQty);
  expect(sum(stock, ({ qty }) => qty) + inTransit + scrapped).toBe(good);
  for (const { qty, held } of stock) expect(Math.sign(qty)).toBe(Number(held));

  const byStation = balances =>
    Object.fromEntries(
      Object.entries(shop.stations).map(([name, { id }]) => [
        name,
        balances.find(({ stationId }) => stationId === id)?.qty ?? 0,
      ]),
    );
  if (total) {
    expect(total).toMatchObject({ goodQty: good, inTransitQty: inTransit, scrappedQty: scrapped });
    expect(byStation(total.balances)).toEqual(byStation(stock));
  }
  for (const { reportedQty, passQty, scrapQty } of total?.steps ?? []) {
    expect(reportedQty).toBeLessThanOrEqual(good);
    expect(passQty + scrapQty).toBeLessThanOrEqual(reportedQty);
  }

  const places = Object.entries({ ...byStation(stock), inTransit, scrapped });
  return Object.fromEntries(places.filter(([, qty]) => qty !== 0));
}
