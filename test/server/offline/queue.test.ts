import { Unanswered } from '@api/unanswered';
import { actAs } from '@dev/actAs';
import { createMemoryEntryStorage, createMemoryFileStore } from '@dev/memoryStorage';
import { store } from '@functions/store';
import { openQueue } from '@/services/queue';
import { aJob, aShop } from '../../support/shop';
import { aCutReport, aTransfer, confirmPlate } from '../../support/work';

let shop;
let job;
let part;
let storage;
let queue;
/** `online`, `dropRequests` or `dropResponses`. */
let networkMode;

function createFaultyApi(user) {
  return {
    async call(name, input) {
      if (networkMode === 'dropRequests') throw new Unanswered('timeout');
      const result = await actAs(user).call(name, input);
      if (networkMode === 'dropResponses') throw new Unanswered('timeout');
      return result;
    },
  };
}

/** Opens the queue from `storage`, as an app start does. It sends only on `queue.sync()`. */
async function restartQueue(user = shop.users.operator, overrides = {}) {
  queue?.stop();
  queue = await openQueue({
    userId: user.id,
    storage,
    files: createMemoryFileStore(),
    clock: Date.now,
    api: createFaultyApi(user),
    worthTrying: () => false,
    onStalled() {},
    ...overrides,
  });
}

async function saveWork(call, input) {
  await queue.save({ call, input, subject: job.jobNo });
  return input.id;
}

const saveTransfer = () => saveWork('confirmDataTransfer', aTransfer(shop.users.operator, job));
const saveReport = (doneQty, overrides) =>
  saveWork('submitCutReport', aCutReport(shop, job, [[part, doneQty]], overrides));

const getItems = () => queue.state.getState().items;
const getSyncStates = () => getItems().map(item => item.syncState);
const loadCutQty = async () => (await store.get('nestingJobs', job.id)).cutQty;

beforeAll(async () => {
  shop = await aShop();
});

beforeEach(async () => {
  const created = await aJob(shop, { parts: { 'FL-201': 5 } });
  job = created.job;
  [part] = created.parts;
  storage = createMemoryEntryStorage();
  networkMode = 'online';
  await restartQueue();
});

afterEach(() => {
  queue.stop();
  jest.useRealTimers();
});

test('items saved before a restart are sent in their saved order', async () => {
  await saveTransfer();
  await saveReport(2);
  await saveReport(3);
  await restartQueue();
  await queue.sync();

  expect(getSyncStates()).toEqual(['synced', 'synced', 'synced']);
  expect(await loadCutQty()).toBe(5);
});

test('retries use exponential back-off, capped at 60 s', async () => {
  jest.useFakeTimers({ now: 0 });
  const attemptSeconds = [];
  const onStalled = () => attemptSeconds.push(Date.now() / 1000);
  networkMode = 'dropRequests';
  await restartQueue(shop.users.operator, { worthTrying: () => true, onStalled });

  await saveTransfer();
  await jest.advanceTimersByTimeAsync(200_000);

  expect(attemptSeconds).toEqual([0, 2, 6, 14, 30, 62, 122, 182]);
});

describe('with a confirmed plate', () => {
  beforeEach(() => confirmPlate(shop, job));

  test('a report whose response was lost is counted once', async () => {
    await saveReport(2);
    networkMode = 'dropResponses';
    await queue.sync();
    expect(getSyncStates()).toEqual(['pending']);

    networkMode = 'online';
    await queue.sync();
    expect(getSyncStates()).toEqual(['synced']);
    expect(await loadCutQty()).toBe(2);
  });

  test('an item that timed out cannot be edited, even after a restart', async () => {
    const id = await saveReport(2);
    networkMode = 'dropResponses';
    await queue.sync();
    await restartQueue();
    await expect(saveReport(3, { id })).rejects.toMatchObject({ why: 'alreadySent' });
  });

  test('a refused item does not block the next one', async () => {
    await saveReport(6);
    await saveReport(1);
    await queue.sync();
    expect(getSyncStates()).toEqual(['failed', 'synced']);
    expect(getItems()[0].refusal.reason).toBe('overPlan');
  });

  test('a refused item can be edited and resent', async () => {
    const id = await saveReport(6);
    await queue.sync();
    await saveReport(4, { id });
    await queue.sync();
    expect(getSyncStates()).toEqual(['synced']);
    expect(await loadCutQty()).toBe(4);
  });

  test("an item stays pending while the token is another user's", async () => {
    await restartQueue(shop.users.operator, { api: createFaultyApi(shop.users.operator2) });
    await saveReport(2);
    await queue.sync();
    expect(getSyncStates()).toEqual(['pending']);
    expect(await loadCutQty()).toBe(0);
  });

  test('the next user of the phone sees only which jobs have unsent work', async () => {
    await saveReport(2);
    await restartQueue(shop.users.operator2);
    expect(queue.state.getState()).toEqual({ items: [], damagedKeys: [], othersJobIds: [job.id] });
  });

  test('a save on a full disk rejects and keeps the earlier items', async () => {
    await saveReport(1);
    storage.setItem = () => Promise.reject(new Error('ENOSPC'));
    await expect(saveReport(2)).rejects.toMatchObject({ why: 'notSaved' });
    expect(getSyncStates()).toEqual(['pending']);
  });

  test('a corrupted entry is reported, and the other entries are sent', async () => {
    await saveReport(1);
    const [corruptedKey] = await storage.getAllKeys();
    await saveReport(2);
    await storage.setItem(corruptedKey, '{"format":1,"call":"submitCu');
    await restartQueue();
    await queue.sync();

    expect(queue.state.getState().damagedKeys).toEqual([corruptedKey]);
    expect(await loadCutQty()).toBe(2);
  });

  // This literal is the released format. A later version must still read it.
  test('an entry stored in format 1 is sent', async () => {
    const authorId = shop.users.operator.id;
    const id = '3f0c7a52-6a0e-4c0b-9d53-0e5b8f4f1a11';
    const entry = `{"format":1,"call":"submitCutReport","subject":"N-0412","order":1,
      "savedAt":1700000000000,"syncState":"pending","inDoubt":false,"hasPhoto":false,"refusal":null,
      "input":{"id":"${id}","authorId":"${authorId}","jobId":"${job.id}",
        "machineId":"${shop.machines.plasma.id}","startedAt":1699999000000,"endedAt":1700000000000,
        "remnantNote":"","lines":[{"partId":"${part.id}","doneQty":3,"scrapQty":1,
          "scrapReason":"dross","scrapNote":null}]}}`;
    await storage.setItem(`queue/${authorId}/${id}`, entry);
    await restartQueue();
    await queue.sync();

    expect(await loadCutQty()).toBe(3);
  });
});

describe('when a colleague confirmed a different plate first', () => {
  let transferId;

  beforeEach(async () => {
    transferId = await saveTransfer();
    await saveReport(2);
    const { operator2 } = shop.users;
    const otherTransfer = aTransfer(operator2, job, { heatNo: '0999999' });
    await actAs(operator2).call('confirmDataTransfer', otherTransfer);
    await queue.sync();
  });

  test('the refused transfer blocks the reports of its job', () => {
    expect(getSyncStates()).toEqual(['failed', 'pending']);
  });

  test('discarding the transfer releases the reports', async () => {
    await queue.discard(transferId);
    await queue.sync();
    expect(await loadCutQty()).toBe(2);
  });
});
