import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { Refusal } from '@core/refusal';
import { aFlow } from '../../support/flow';
import { aJob, aShop } from '../../support/shop';
import { whereabouts } from './whereabouts';

const KINDS = [
  'cut',
  'reverse',
  'issue',
  'onward',
  'receive',
  'withdraw',
  'report',
  'inspect',
  'resend',
];

const moves = fc.array(
  fc.record({
    kind: fc.constantFrom(...KINDS, 'issue', 'receive', 'receive'),
    qty: fc.integer({ min: 1, max: 4 }),
    pick: fc.nat(11),
  }),
  { minLength: 30, maxLength: 30 },
);

/** Gives each kind of move as a call that can be sent again unchanged. */
function callsOf({ users, stations }, flow) {
  const places = [
    { station: stations.cutting, keeper: users.operator },
    { station: stations.welding, keeper: users.receiver },
    { station: stations.store, keeper: users.storekeeper },
  ];
  const cutIds = [];
  const slips = [];

  return ({ kind, qty, pick }) => {
    const id = randomUUID();
    const at = Date.now();
    const recent = list => list.at(-1 - (pick % 2)) ?? list.at(-1);
    const slip = recent(slips);
    const issue = (from, to) => async () => {
      const result = await flow.issue([qty], {
        id,
        by: from.keeper,
        from: from.station,
        to: to.station,
      });
      slips.push({ id, qty, from, to });
      return result;
    };
    const scrap = {
      scrapQty: Math.ceil(qty / 2),
      scrapStationId: places[pick % 2].station.id,
      note: 'Cracked',
    };
    return {
      cut: () =>
        cutIds.push(id) && flow.cut([2 * qty], { id, startedAt: at - 60_000, endedAt: at }),
      reverse: () => flow.reverse(recent(cutIds)),
      issue: issue(places[0], places[1 + (pick % 2)]),
      onward: issue(places[1 + (pick % 2)], places[2 - (pick % 2)]),
      receive:
        slip &&
        (() =>
          flow.receive(slip, [pick % (slip.qty + 1)], {
            id,
            by: slip.to.keeper,
            rejectReason: 'Bent',
          })),
      withdraw: slip && (() => flow.withdraw(slip, { id, by: slip.from.keeper })),
      report: () => flow.report(qty, { id, reportedAt: at }),
      inspect: () => flow.inspect({ id, inspectedAt: at, passQty: pick % 2, ...scrap }),
    }[kind];
  };
}

test('after any order of moves, good cut = at stations + in transit + scrapped', async () => {
  const taken = new Set();

  async function play(sequence) {
    const shop = await aShop();
    const plan = await aJob(shop, { parts: { 'FL-201': 500 } });
    const callFor = callsOf(shop, await aFlow(shop, plan));
    const sent = [];
    let places = {};

    for (const move of [{ kind: 'cut', qty: 4, pick: 0 }, ...sequence]) {
      if (move.kind === 'resend') {
        const { call, result } = sent[move.pick % sent.length];
        expect(await call()).toEqual(result);
        expect(await whereabouts(shop, plan.parts[0])).toEqual(places);
        taken.add(move.kind);
        continue;
      }
      const call = callFor(move);
      if (!call) continue;
      try {
        const result = await call();
        if (move.kind !== 'reverse') sent.push({ call, result });
        taken.add(move.kind);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
      }
      places = await whereabouts(shop, plan.parts[0]);
    }
  }

  await fc.assert(fc.asyncProperty(moves, play), { seed: 6, numRuns: 5, unbiased: true });
  // Moves that were all refused would prove nothing.
  expect(taken).toEqual(new Set(KINDS));
});
