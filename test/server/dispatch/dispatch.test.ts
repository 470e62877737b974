import { randomUUID } from 'node:crypto';
import { hasActiveDispatch, isOnline, machinesHolding } from '@core/dispatch/rules';
import { actAs } from '@dev/actAs';
import { failOverdueDispatches } from '@functions/dispatch/sweep';
import { putAll, store } from '@functions/store';
import { aShop, refusal } from '../../support/shop';
import { aReadyJob } from './readyJob';

const OURS = { instanceId: 'pc-1', runId: 'run-1' };
let shop, job, now;
const clock = () => now;

const jobNow = () => store.need('nestingJobs', job.id);
const stored = ({ id }) => store.need('dispatches', id);
const as = user => actAs(user, clock);

const send = ({ by = shop.users.operator, to = shop.machines.plasma, ...input } = {}) =>
  as(by).call('dispatchJob', { id: randomUUID(), jobId: job.id, machineId: to.id, ...input });
const claim = ({ id }, input = {}, by = shop.users.gateway) =>
  as(by).call('claimDispatch', { dispatchId: id, claim: OURS, ...input });
const answer = ({ id }, outcome, held = OURS) =>
  as(shop.users.gateway).call('answerDispatch', { dispatchId: id, claim: held, outcome });

async function deliver(outcome, options = {}) {
  const dispatch = await send(options);
  await claim(dispatch);
  return answer(dispatch, outcome);
}

const refuses = (call, ...why) => expect(call).rejects.toMatchObject(refusal(...why));

beforeEach(async () => {
  shop = await aShop();
  job = await aReadyJob(shop);
  now = Date.now();
});

test('a dispatch goes from queued to sent to acknowledged, and only then moves the job', async () => {
  const { plasma } = shop.machines;
  const fileName = `${job.jobNo}.NC`;
  const dispatch = await send();
  expect(dispatch).toMatchObject({ status: 'queued', fileName, deadline: now + 60_000 });

  now += 1_000;
  expect(await claim(dispatch)).toEqual({ granted: true, msLeft: 59_000 });
  expect(await stored(dispatch)).toMatchObject({ status: 'sent', claimedAt: now });
  expect(await jobNow()).toMatchObject({ status: 'data_confirmed', machine: null });
  expect(hasActiveDispatch(await jobNow(), now)).toBe(true);

  now += 1_000;
  expect(await answer(dispatch, 'acknowledged')).toMatchObject({ status: 'acknowledged' });
  expect(await jobNow()).toMatchObject({
    status: 'dispatched',
    machine: { id: plasma.id, code: 'PL-1' },
    machineFilter: plasma.id,
    openDispatch: null,
    heldFiles: [{ machineId: plasma.id, machineCode: 'PL-1', fileName, verified: true }],
    updatedAt: now,
  });
});

describe('dispatchJob', () => {
  test.each([
    ['confirmBeforeSending', { status: 'assigned' }, {}],
    ['nothingToSend', { status: 'cut' }, {}],
    ['nothingToSend', { status: 'closed' }, {}],
    ['wrongMachineType', { machineType: 'flame' }, {}],
    ['wrongControl', { control: 'EDGE Connect' }, { control: 'F2300' }],
    ['machineOffline', {}, { online: false }],
    ['machineOffline', {}, { lastSeenAt: Date.now() - 91_000 }],
    ['machineElsewhere', {}, { workshopId: 'another' }],
  ])('refuses with %s for job %j and machine %j', async (reason, plan, machine) => {
    job = await aReadyJob(shop, plan);
    await putAll('machines', [{ ...shop.machines.plasma, ...machine }]);
    await refuses(send(), reason);
  });

  test('takes a control typed another way, or named on one side only', async () => {
    await putAll('machines', [{ ...shop.machines.plasma, control: 'edge  connect' }]);
    expect((await send()).status).toBe('queued');
    job = await aReadyJob(shop, { control: 'EDGE Connect' });
    expect((await send()).status).toBe('queued');
  });

  test('gives a resend of the same id its first answer, and allows no second dispatch', async () => {
    const first = await send();
    expect(await send({ id: first.id })).toEqual(first);
    const second = send({ by: shop.users.operator2, to: shop.machines.plasma2 });
    await refuses(second, 'alreadySending', { name: 'Omar Haddad', machine: 'PL-1' });
  });

  test('keeps apart the names of jobs that shorten alike, and keeps each for its retry', async () => {
    await putAll('machines', [{ ...shop.machines.plasma, fileNameLength: 8 }]);
    job = await aReadyJob(shop, { jobNo: `${shop.tag}-CRANE-0412`, program: 'M2' });
    const crane = await send();
    job = await aReadyJob(shop, { jobNo: `${shop.tag}-SILO-0412`, program: 'M2' });
    const silo = await deliver('linkLost');
    expect(silo.fileName).not.toBe(crane.fileName);
    expect((await send()).fileName).toBe(silo.fileName);
  });
});

describe('after a dispatch that may have left its file', () => {
  test('a retry needs no confirmation, and another machine does', async () => {
    const { plasma, plasma2 } = shop.machines;
    const failed = await deliver('storageFull');
    expect(failed).toMatchObject({ status: 'failed', error: "the machine's storage is full" });
    await deliver('linkLost');

    const facts = { machine: 'PL-1', fileName: failed.fileName };
    await refuses(send({ to: plasma2 }), 'resendUnconfirmed', facts);
    const resend = await deliver('acknowledged', { to: plasma2, confirmedMachineIds: [plasma.id] });
    expect(resend.confirmedFiles).toMatchObject([{ machineCode: 'PL-1' }]);
    expect(machinesHolding(await jobNow())).toMatchObject([
      { machineCode: 'PL-1', verified: false },
      { machineCode: 'PL-2', verified: true },
    ]);
  });

  test('a dispatched job takes only a confirmed resend, and never goes back', async () => {
    await deliver('acknowledged');
    await refuses(send(), 'resendUnconfirmed');
    await deliver('linkLost', { confirmedMachineIds: [shop.machines.plasma.id] });
    expect(await jobNow()).toMatchObject({ status: 'dispatched', machine: { code: 'PL-1' } });
  });
});

describe('the deadline', () => {
  const expire = ({ id }) => as(shop.users.operator2).call('expireDispatch', { dispatchId: id });

  test.each([
    ['a countdown', expire],
    ['the sweep', () => failOverdueDispatches(clock)],
    ['a claim', dispatch => claim(dispatch)],
    ['a late answer', dispatch => answer(dispatch, 'acknowledged')],
    ['a retry', () => send()],
  ])('is enforced by %s', async (_, touch) => {
    const dispatch = await send();
    await claim(dispatch);
    now += 60_000;
    await touch(dispatch);
    const error = 'machine did not acknowledge';
    expect(await stored(dispatch)).toMatchObject({ status: 'failed', error });
    expect((await jobNow()).status).toBe('data_confirmed');
    expect((await jobNow()).openDispatch?.id).not.toBe(dispatch.id);
  });

  test('is not brought forward by a phone whose clock is fast', async () => {
    const dispatch = await send();
    now += 59_999;
    await failOverdueDispatches(clock);
    expect((await expire(dispatch)).status).toBe('queued');
  });

  test('of a dispatch never claimed leaves the job free for any machine', async () => {
    const unclaimed = await send();
    now += 60_000;
    const next = await send({ to: shop.machines.plasma2 });
    expect(await claim(unclaimed)).toMatchObject({ granted: false });
    expect(await jobNow()).toMatchObject({ openDispatch: { id: next.id }, heldFiles: [] });
  });
});

describe('a gateway', () => {
  test('keeps its claim from all but its own next run', async () => {
    const dispatch = await send();
    const granted = async input => (await claim(dispatch, input)).granted;
    const nextRun = { ...OURS, runId: 'run-2' };
    const otherPc = { instanceId: 'pc-2', runId: 'run-3' };
    await refuses(answer(dispatch, 'acknowledged'), 'notAllowed');

    expect([await granted(), await granted()]).toEqual([true, true]);
    expect(await granted({ claim: otherPc, recovering: true })).toBe(false);
    expect(await granted({ claim: nextRun })).toBe(false);
    expect(await granted({ claim: nextRun, recovering: true })).toBe(true);
    await refuses(answer(dispatch, 'linkLost'), 'notAllowed');
    expect((await answer(dispatch, 'acknowledged', nextRun)).status).toBe('acknowledged');
  });

  test('reports its links by their age, and an offline machine keeps its last time', async () => {
    const { plasma, plasma2 } = shop.machines;
    const checks = [
      { machineCode: 'pl-1', passedMsAgo: 10_000 },
      { machineCode: 'PL-2', passedMsAgo: null },
    ];
    await as(shop.users.gateway).call('reportLinks', { checks });
    const [up, down] = await store.needAll('machines', [plasma.id, plasma2.id]);
    expect([isOnline(up, now + 80_000), isOnline(up, now + 80_001)]).toEqual([true, false]);
    expect(down).toMatchObject({ online: false, lastSeenAt: plasma2.lastSeenAt });
  });
});

test("another workshop's operator and gateway can touch nothing here", async () => {
  const { operator, gateway } = (await aShop()).users;
  await refuses(send({ by: operator }), 'notAllowed');
  const dispatch = await send();
  const dispatchId = dispatch.id;
  await refuses(claim(dispatch, {}, gateway), 'notAllowed');
  await claim(dispatch);
  const acknowledged = { dispatchId, claim: OURS, outcome: 'acknowledged' };
  await refuses(as(gateway).call('answerDispatch', acknowledged), 'notAllowed');
  await refuses(as(shop.users.operator).call('answerDispatch', acknowledged), 'notAllowed');
  await refuses(as(operator).call('expireDispatch', { dispatchId }), 'notAllowed');
  await as(gateway).call('reportLinks', { checks: [{ machineCode: 'PL-1', passedMsAgo: null }] });
  expect((await store.need('machines', shop.machines.plasma.id)).online).toBe(true);
});
