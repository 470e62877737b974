import type { TransferSlip } from '@core/flow/records';
import { cutPostings, type CountedCut } from '@core/reports/postings';
import { gather, reversed, type Posting } from '@core/reports/rollUps';
import { followFinished, stockPostings, type StockChange } from '@core/reports/stockPostings';
import { shopDay, type Instant } from '@core/shop/time';
import { loadCompany } from '../shared';
import { store, type Commit } from '../store';

/** Adds to the roll-ups without reading them, so that commits that share one do not collide. */
export function post(tx: Commit, postings: Posting[]): void {
  for (const { kind, rollUp } of gather(postings)) {
    const { sums, ...fixed } = rollUp;
    tx.add(kind, fixed, { sums });
  }
}

/** Only writes. The sign is -1 for a report that is reversed. */
export function rollUpCut(tx: Commit, cut: CountedCut, sign: 1 | -1): void {
  const postings = cutPostings(cut);
  post(tx, sign === 1 ? postings : reversed(postings));
}

/** Marks the pieces that a slip brings to a store for the first time. */
async function withFinished(tx: Commit, slip: TransferSlip, changes: StockChange[]) {
  const [[from, to], followed] = await Promise.all([
    store.needAll('stations', [slip.fromStationId, slip.toStationId]),
    tx.getAll(
      'finishedAway',
      slip.lines.map(line => line.partId),
    ),
  ]);
  return slip.lines.map(({ partId, acceptedQty }, index): StockChange => {
    const before = followed[index] ?? { id: partId, byStation: {} };
    const delivery = { from, to, acceptedQty: acceptedQty ?? 0 };
    const { finishedQty, away } = followFinished(before, delivery);
    if (away) tx.put('finishedAway', away);
    return { ...changes[index], finished: { stationId: to.id, qty: finishedQty } };
  });
}

interface StockMove {
  changes: StockChange[];
  at: Instant;
  /** The slip that is being settled. It has one line for each change, in order. */
  slip?: TransferSlip;
}

/** With a slip it reads and then writes, so it goes between a commit's own reads and writes. */
export async function rollUpStock(tx: Commit, { changes, at, slip }: StockMove): Promise<void> {
  const balances = changes.flatMap(({ before, after }) => [...before.balances, ...after.balances]);
  const [company, stations] = await Promise.all([
    loadCompany(store),
    store.needAll('stations', [...new Set(balances.map(balance => balance.stationId))]),
  ]);
  const day = shopDay(at, company);
  const moved = slip ? await withFinished(tx, slip, changes) : changes;
  const postings = moved.flatMap(change => stockPostings(change, stations, day));
  post(tx, postings);
}
