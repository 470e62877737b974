import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pino from 'pino';
import { Unanswered } from '@api/unanswered';
import { actAs } from '@dev/actAs';
import { putAll, store } from '@functions/store';
import { firestore } from '@functions/store/admin';
import { checkSetup } from '@gateway/check';
import { startGateway } from '@gateway/gateway';
import { folderLink } from '@gateway/links/folder';
import { eventually } from '../../support/eventually';
import { aShop } from '../../support/shop';
import { aReadyJob } from './readyJob';

let shop, root;
const running = [];

beforeEach(async () => {
  shop = await aShop();
  root = fs.mkdtempSync(join(tmpdir(), 'torchside-gateway-'));
});

afterEach(async () => {
  await Promise.all(running.splice(0).map(gateway => gateway.stop()));
  fs.rmSync(root, { recursive: true });
});

/** The real handlers and a real listener. The browser tests cover signing in and HTTP. */
const aCloud = (changes = {}) => ({
  api: actAs(shop.users.gateway),
  signIn: async () => {},
  close: async () => {},
  watch: onActive =>
    firestore()
      .collection('dispatches')
      .where('workshopId', '==', shop.workshop.id)
      .where('status', 'in', ['queued', 'sent'])
      .onSnapshot(({ docs }) => onActive(docs.map(dispatch => dispatch.data()))),
  ...changes,
});

function aMachine(code, meddle = () => ({})) {
  fs.mkdirSync(join(root, code), { recursive: true });
  const link = folderLink(join(root, code));
  const visit = (work, signal) => link.visit(real => work({ ...real, ...meddle(real) }), signal);
  return { code, link: { ...link, visit } };
}

function aGateway(options = {}) {
  const { machines = [aMachine('PL-1')], cloud = aCloud(), instanceId = 'pc-1' } = options;
  running.push(startGateway({ cloud, machines, instanceId, log: pino({ enabled: false }) }));
  return running.at(-1);
}

async function send(machine = shop.machines.plasma) {
  const { id: jobId, program } = await aReadyJob(shop);
  const input = { id: randomUUID(), jobId, machineId: machine.id };
  const { id, fileName } = await actAs(shop.users.operator).call('dispatchJob', input);
  const becomes = fields =>
    eventually(async () => expect(await store.need('dispatches', id)).toMatchObject(fields));
  return { id, program, becomes, path: join(root, machine.code, fileName) };
}

const plasmaIsOnline = async () => (await store.need('machines', shop.machines.plasma.id)).online;

test('delivers what was queued before it started, and what comes after', async () => {
  const early = await send();
  aGateway();
  for (const { becomes, path, program } of [early, await send()]) {
    await becomes({ status: 'acknowledged' });
    expect(fs.readFileSync(path)).toEqual(program);
  }
});

test('a lost folder fails the dispatch and takes the machine offline until it is back', async () => {
  const gateway = aGateway();
  await gateway.checkLinks();
  fs.rmdirSync(join(root, 'PL-1'));
  await (await send()).becomes({ status: 'failed', failure: 'linkLost' });
  await eventually(async () => expect(await plasmaIsOnline()).toBe(false));

  fs.mkdirSync(join(root, 'PL-1'));
  await gateway.checkLinks();
  expect(await plasmaIsOnline()).toBe(true);
});

test('a program that is missing on the server fails the dispatch', async () => {
  const job = await aReadyJob(shop, { programKey: 'f'.repeat(64) });
  const input = { id: randomUUID(), jobId: job.id, machineId: shop.machines.plasma.id };
  await actAs(shop.users.operator).call('dispatchJob', input);

  aGateway();

  await eventually(async () => {
    expect((await store.need('dispatches', input.id)).failure).toBe('programUnavailable');
  });
  expect(fs.readdirSync(join(root, 'PL-1'))).toEqual([]);
});

test('recovers what it held when it died, and leaves what another gateway holds', async () => {
  const [theirs, ours] = [await send(), await send()];
  const claimFor = ({ id }, instanceId) =>
    aCloud().api.call('claimDispatch', { dispatchId: id, claim: { instanceId, runId: 'dead' } });
  await claimFor(theirs, 'pc-2');
  await claimFor(ours, 'pc-1');
  aGateway();
  await ours.becomes({ status: 'acknowledged' });
  expect(fs.existsSync(theirs.path)).toBe(false);
});

test('asks again when the answer to a call is lost', async () => {
  const { api } = aCloud();
  const toLose = new Set(['claimDispatch', 'getMedia']);
  async function call(name, input) {
    const result = await api.call(name, input);
    if (toLose.delete(name)) throw new Unanswered('timeout');
    return result;
  }
  aGateway({ cloud: aCloud({ api: { call } }) });
  await (await send()).becomes({ status: 'acknowledged' });
  expect(toLose.size).toBe(0);
});

test('finds by its heartbeat what a dead listener missed, and listens anew', async () => {
  const watch = jest.fn(() => () => {});
  const gateway = aGateway({ cloud: aCloud({ watch }) });
  await gateway.checkLinks();
  const { becomes } = await send();
  await gateway.checkLinks();
  await becomes({ status: 'acknowledged' });
  expect(watch).toHaveBeenCalledTimes(2);
});

test('two gateways deliver once', async () => {
  const written = jest.fn();
  const counted = real => ({ write: (...file) => real.write(...file).then(written) });
  for (const instanceId of ['pc-1', 'pc-2']) {
    await aGateway({ instanceId, machines: [aMachine('PL-1', counted)] }).checkLinks();
  }
  await (await send()).becomes({ status: 'acknowledged' });
  expect(written).toHaveBeenCalledTimes(1);
});

const withPipes = process.platform === 'win32' ? test.skip : test;

withPipes('five hung shares delay no other machine', async () => {
  const hung = [1, 2, 3, 4, 5].map(number => ({
    ...shop.machines.plasma,
    id: randomUUID(),
    code: `HUNG-${number}`,
  }));
  await putAll('machines', hung);
  const machines = ['PL-1', ...hung.map(({ code }) => code)].map(code => aMachine(code));
  const stuck = [];
  for (const machine of hung) stuck.push(await send(machine));
  // Reading a named pipe blocks in the kernel, as reading from a dead share does.
  execFileSync(
    'mkfifo',
    stuck.map(({ path }) => path),
  );

  aGateway({ machines });
  await Promise.all(stuck.map(({ becomes }) => becomes({ status: 'sent' })));
  const { becomes, path, program } = await send();
  await becomes({ status: 'acknowledged' });
  expect(fs.readFileSync(path)).toEqual(program);
  stuck.forEach(pipe => fs.writeFileSync(pipe.path, 'released'));
});

test('a stop takes its machines offline, and finishes the delivery in hand', async () => {
  let release;
  const released = new Promise(resolve => (release = resolve));
  const slow = real => ({ write: (...file) => released.then(() => real.write(...file)) });
  aGateway({ machines: [aMachine('PL-1', slow)] });
  const { id, becomes } = await send();
  await becomes({ status: 'sent' });

  const stopped = running.pop().stop();
  await eventually(async () => expect(await plasmaIsOnline()).toBe(false));
  release();
  await stopped;
  expect((await store.need('dispatches', id)).status).toBe('acknowledged');
});

test('the check tries every link, and names a code that the workshop lacks', async () => {
  const machines = ['PL-1', 'PL-2', 'PL-9'].map(code => aMachine(code));
  fs.rmdirSync(join(root, 'PL-2'));
  const findings = await checkSetup({ cloud: aCloud(), machines });
  machines.forEach(({ link }) => link.close());
  expect(findings).toMatchObject([
    { subject: 'Server', passed: true, text: expect.stringContaining('LS-1, PL-1, PL-2') },
    { subject: 'PL-1', passed: true },
    { subject: 'PL-2', passed: false, text: expect.stringContaining('no such file or directory') },
    { subject: 'PL-9', passed: false, text: 'The workshop has no machine with this code.' },
  ]);
});
