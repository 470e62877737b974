import { randomUUID } from 'node:crypto';
import { putAll } from '@functions/store';
import { aFlow } from '../../support/flow';
import { aJob, aShop, refusal } from '../../support/shop';
import { whereabouts } from './whereabouts';

/** A shop whose cutting station holds 10 pieces of one part. */
async function createScenario() {
  const shop = await aShop();
  const plan = await aJob(shop, { parts: { 'FL-201': 10 } });
  const flow = await aFlow(shop, plan);
  await flow.cut([10]);
  return { flow, users: shop.users, getLocations: () => whereabouts(shop, plan.parts[0]) };
}

async function collectOutcomes(...requests) {
  const outcomes = await Promise.allSettled(requests);
  return {
    results: outcomes.filter(({ status }) => status === 'fulfilled').map(({ value }) => value),
    errors: outcomes.filter(({ status }) => status === 'rejected').map(({ reason }) => reason),
  };
}

test('two operators who issue concurrently cannot exceed the balance', async () => {
  const { flow, users, getLocations } = await createScenario();

  const { errors } = await collectOutcomes(
    flow.issue([7]),
    flow.issue([7], { by: users.operator2 }),
  );

  expect(errors).toMatchObject([refusal('tooManyToIssue', { left: 3 })]);
  expect(await getLocations()).toEqual({ cutting: 3, inTransit: 7 });
});

test('concurrent issues that fit the balance get different slip numbers', async () => {
  const { flow, users, getLocations } = await createScenario();

  const [first, second] = await Promise.all([
    flow.issue([4]),
    flow.issue([6], { by: users.operator2 }),
  ]);

  expect(first.slipNo).not.toBe(second.slipNo);
  expect(await getLocations()).toEqual({ inTransit: 10 });
});

test('a slip that two receivers sign concurrently is counted once', async () => {
  const { flow, users, getLocations } = await createScenario();
  const secondReceiver = { ...users.receiver, id: randomUUID(), name: 'Ravi Nair' };
  await putAll('users', [secondReceiver]);
  const slip = await flow.issue([7]);

  const { errors } = await collectOutcomes(
    flow.receive(slip, [6]),
    flow.receive(slip, [6], { by: secondReceiver }),
  );

  expect(errors).toMatchObject([refusal('slipAlreadySigned')]);
  expect(await getLocations()).toEqual({ cutting: 4, welding: 6 });
});

test('of a concurrent receipt and withdrawal, exactly one takes effect', async () => {
  const { flow, getLocations } = await createScenario();
  const slip = await flow.issue([7]);

  const { results } = await collectOutcomes(flow.receive(slip, [7]), flow.withdraw(slip));

  const expectedByStatus = { received: { cutting: 3, welding: 7 }, withdrawn: { cutting: 10 } };
  expect(results).toHaveLength(1);
  expect(await getLocations()).toEqual(expectedByStatus[results[0].status]);
});
