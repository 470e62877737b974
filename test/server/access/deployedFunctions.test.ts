import { randomUUID } from 'node:crypto';
import { actAs } from '@dev/actAs';
import { store } from '@functions/store';
import { aJob, aShop } from '../../support/shop';
import { confirmPlate } from '../../support/work';

const deployedFunctions = require('@functions/index');

test('a refusal reaches the client with its reason and facts', async () => {
  const shop = await aShop();
  const { job } = await aJob(shop, { parts: { 'FL-201': 5 } });
  const { supervisor } = shop.users;

  const call = deployedFunctions.closeJob.run({
    auth: { uid: supervisor.id, token: supervisor },
    data: { jobId: job.id },
  });

  await expect(call).rejects.toMatchObject({
    code: 'failed-precondition',
    details: { reason: 'closeNeedsReason', facts: { uncut: 5 } },
  });
});

test('the scheduled sweep fails a dispatch that is past its deadline', async () => {
  const shop = await aShop();
  const { job } = await aJob(shop);
  await confirmPlate(shop, job);
  const input = { id: randomUUID(), jobId: job.id, machineId: shop.machines.plasma.id };
  await actAs(shop.users.operator, () => Date.now() - 61_000).call('dispatchJob', input);

  await deployedFunctions.sweepDispatches.run({});

  expect(await store.get('dispatches', input.id)).toMatchObject({
    status: 'failed',
    error: 'machine did not acknowledge',
  });
});
