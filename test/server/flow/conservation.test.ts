import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { Refusal } from '@core/refusal';
import { aFlow } from '../../support/flow';
import { aJob, aShop } from '../../support/shop';
import { whereabouts } from './whereabouts';

/** Receipts are frequent so that pieces reach welding, where onward issues and scrap can succeed. */
const OPERATION_WEIGHTS = {
  cut: 1,
  reverse: 1,
  issue: 3,
  issueOnward: 2,
  receive: 4,
  withdraw: 1,
  report: 2,
  inspect: 2,
  resend: 2,
};

const operationArbitrary = fc.record({
  type: fc.oneof(
    ...Object.entries(OPERATION_WEIGHTS).map(([type, weight]) => ({
      arbitrary: fc.constant(type),
      weight,
    })),
  ),
  qty: fc.integer({ min: 1, max: 4 }),
  /** Selects the slip, station or earlier request that the operation applies to. */
  selector: fc.nat(59),
});

const INITIAL_CUT = { type: 'cut', qty: 4, selector: 0 };

/** One of the last two items. Older slips are mostly settled, and would only be refused. */
const selectRecent = (items, selector) => items.at(-1 - (selector % 2)) ?? items.at(-1);

/**
 * Each builder returns a request: a function that sends the same input every time that it is called.
 * It returns undefined if the operation needs a slip and none has been issued.
 */
function createRequestBuilders({ users, stations }, flow) {
  const cutting = { station: stations.cutting, user: users.operator };
  const welding = { station: stations.welding, user: users.receiver };
  const store = { station: stations.store, user: users.storekeeper };
  const cutReportIds = [];
  const slips = [];

  function buildIssue({ id, qty }, sender, recipient) {
    return async () => {
      const route = { by: sender.user, from: sender.station, to: recipient.station };
      const result = await flow.issue([qty], { id, ...route });
      if (!slips.some(slip => slip.id === id)) slips.push({ id, qty, sender, recipient });
      return result;
    };
  }

  return {
    cut({ id, qty, timestamp }) {
      cutReportIds.push(id);
      return () => flow.cut([3 * qty], { id, startedAt: timestamp - 60_000, endedAt: timestamp });
    },
    reverse({ selector }) {
      const reportId = selectRecent(cutReportIds, selector);
      return () => flow.reverse(reportId);
    },
    issue: operation => buildIssue(operation, cutting, welding),
    issueOnward: operation => buildIssue(operation, welding, store),
    receive({ id, qty, selector }) {
      const slip = selectRecent(slips, selector);
      if (!slip) return undefined;
      const acceptedQty = Math.min(qty - 1, slip.qty);
      const input = { id, by: slip.recipient.user, rejectReason: 'Bent' };
      return () => flow.receive(slip, [acceptedQty], input);
    },
    withdraw({ id, selector }) {
      const slip = selectRecent(slips, selector);
      if (!slip) return undefined;
      return () => flow.withdraw(slip, { id, by: slip.sender.user });
    },
    report({ id, qty, timestamp }) {
      return () => flow.report(qty, { id, reportedAt: timestamp });
    },
    inspect({ id, qty, selector, timestamp }) {
      const scrapQty = Math.ceil(qty / 2);
      const scrapStationId = [cutting, welding][selector % 2].station.id;
      const findings = { passQty: qty - scrapQty, scrapQty, scrapStationId, note: 'Cracked' };
      return () => flow.inspect({ id, inspectedAt: timestamp, ...findings });
    },
  };
}

/** Resolves with null if the server refuses the request. Any other error fails the test. */
async function sendRequest(request) {
  try {
    return { request, result: await request() };
  } catch (error) {
    if (error instanceof Refusal) return null;
    throw error;
  }
}

/** Asserts the invariant after each operation, and returns the types that the server accepted. */
async function runOperations(operations) {
  const shop = await aShop();
  const plan = await aJob(shop, { parts: { 'FL-201': 500 } });
  const builders = createRequestBuilders(shop, await aFlow(shop, plan));
  const assertInvariant = () => whereabouts(shop, plan.parts[0]);
  const acceptedRequests = [];
  const acceptedTypes = [];
  let locations;

  for (const operation of [INITIAL_CUT, ...operations]) {
    if (operation.type === 'resend') {
      const { request, result } = acceptedRequests[operation.selector % acceptedRequests.length];
      expect(await request()).toEqual(result);
      expect(await assertInvariant()).toEqual(locations);
      acceptedTypes.push(operation.type);
      continue;
    }

    const buildRequest = builders[operation.type];
    const request = buildRequest({ ...operation, id: randomUUID(), timestamp: Date.now() });
    if (!request) continue;
    const accepted = await sendRequest(request);
    if (accepted) {
      acceptedRequests.push(accepted);
      acceptedTypes.push(operation.type);
    }
    locations = await assertInvariant();
  }
  return acceptedTypes;
}

test('after any sequence of operations, good cut = at stations + in transit + scrapped', async () => {
  const acceptedTypes = [];
  const sequenceArbitrary = fc.array(operationArbitrary, { minLength: 30, maxLength: 30 });

  await fc.assert(
    fc.asyncProperty(sequenceArbitrary, async operations => {
      acceptedTypes.push(...(await runOperations(operations)));
    }),
    { seed: 6, numRuns: 5, unbiased: true },
  );

  // An operation type that was refused every time has not been tested.
  expect(new Set(acceptedTypes)).toEqual(new Set(Object.keys(OPERATION_WEIGHTS)));
});
