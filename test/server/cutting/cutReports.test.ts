import { randomUUID } from 'node:crypto';
import { jobParts } from '@core/collections';
import { HOUR, MINUTE } from '@core/shop/time';
import { actAs } from '@dev/actAs';
import { store } from '@functions/store';
import { aJob, aShop, refusal } from '../../support/shop';
import { aCutReport, confirmPlate, deliverProgram, dispatchJob } from '../../support/work';

let shop;
let job;
let flange;
let gusset;

beforeEach(async () => {
  shop = await aShop();
  const created = await aJob(shop, { parts: { 'FL-201': 5, 'GP-042': 2 } });
  job = created.job;
  [flange, gusset] = created.parts;
  await confirmPlate(shop, job);
});

const loadJob = () => store.get('nestingJobs', job.id);
const callAs = (role, name, input) => actAs(shop.users[role]).call(name, input);
const closeJob = input => callAs('supervisor', 'closeJob', { jobId: job.id, ...input });
const reverseReport = ({ id }) =>
  callAs('supervisor', 'reverseCutReport', { reportId: id, reason: 'Wrong job' });

/** Each of `lines` is `[part, doneQty, scrapQty]`. Returns the stored report. */
async function submitReport(lines, overrides) {
  const input = aCutReport(shop, job, lines, overrides);
  await callAs('operator', 'submitCutReport', input);
  return store.get('cutReports', input.id);
}

async function loadStockQuantity(part) {
  const [balance] = await store.list({ from: 'stock', where: [['partId', '==', part.id]] });
  expect(balance.stationId).toBe(shop.stations.cutting.id);
  return balance.qty;
}

describe('submitCutReport', () => {
  test('a partial report keeps the status', async () => {
    await submitReport([[flange, 5]]);
    expect(await loadJob()).toMatchObject({ status: 'data_confirmed', cutQty: 5 });
  });

  test('a second report adds to the first', async () => {
    await submitReport([[flange, 2]]);
    await submitReport([[flange, 1, 1]]);
    expect(await store.get(jobParts(job.id), flange.id)).toMatchObject({ cutQty: 3, scrapQty: 1 });
  });

  test('the job is cut when done plus scrap equals planned for every part', async () => {
    await submitReport([[flange, 4, 1]]);
    await submitReport([[gusset, 2]]);
    expect(await loadJob()).toMatchObject({ status: 'cut', cutQty: 6, scrapQty: 1 });
  });

  test('only good pieces enter the stock of the cutting station', async () => {
    await submitReport([[flange, 3, 2]]);
    expect(await loadStockQuantity(flange)).toBe(3);
  });

  test('the report records its plate and machine', async () => {
    const report = await submitReport([[flange, 1]]);
    expect(report).toMatchObject({ heatNo: '0724518', machineCode: 'PL-1', late: false });
  });

  test('the cumulative quantity cannot exceed the plan', async () => {
    await submitReport([[flange, 4]]);
    await expect(submitReport([[flange, 1, 1]])).rejects.toMatchObject(
      refusal('overPlan', { partNo: 'FL-201', entered: 2, remaining: 1 }),
    );
  });

  test('of two concurrent reports that exceed the plan together, one is refused', async () => {
    const results = await Promise.allSettled([
      submitReport([[flange, 3]]),
      submitReport([[flange, 3]]),
    ]);
    expect(results.map(result => result.status).sort()).toEqual(['fulfilled', 'rejected']);
    expect(await loadJob()).toMatchObject({ cutQty: 3 });
  });

  test.each([
    ['nothingReported', { doneQty: 0, scrapQty: 0 }],
    ['scrapNeedsReason', { doneQty: 0, scrapQty: 1 }],
    ['otherScrapNeedsNote', { doneQty: 0, scrapQty: 1, scrapReason: 'other' }],
    ['notOnJob', { doneQty: 1, scrapQty: 0, partId: 'unknown' }],
    ['badInput', { doneQty: -1, scrapQty: 0 }],
  ])('refuses with %s the line %j', async (reason, line) => {
    const lines = [{ partId: flange.id, ...line }];
    await expect(submitReport([], { lines })).rejects.toMatchObject(refusal(reason));
  });

  test('an end time before the start time is refused', async () => {
    const submission = submitReport([[flange, 1]], { startedAt: Date.now() + HOUR });
    await expect(submission).rejects.toMatchObject(refusal('endsBeforeStart'));
  });

  test('a machine of another type is refused', async () => {
    const submission = submitReport([[flange, 1]], { machineId: shop.machines.laser.id });
    await expect(submission).rejects.toMatchObject(refusal('cutNeedsMachine'));
  });

  test('a job without a confirmed plate is refused', async () => {
    const unconfirmed = await aJob(shop);
    const submission = submitReport([[flange, 1]], { jobId: unconfirmed.job.id });
    await expect(submission).rejects.toMatchObject(refusal('confirmBeforeReporting'));
  });

  test("another workshop's operator is refused", async () => {
    const { operator } = (await aShop()).users;
    const input = aCutReport(shop, job, [[flange, 1]], { authorId: operator.id });
    const submission = actAs(operator).call('submitCutReport', input);
    await expect(submission).rejects.toMatchObject(refusal('notAllowed'));
  });

  test('times in the future are moved back to the receipt time, with their duration', async () => {
    const endedAt = Date.now() + HOUR;
    const report = await submitReport([[flange, 1]], { startedAt: endedAt - 5 * MINUTE, endedAt });
    expect(report.endedAt).toBeLessThanOrEqual(Date.now());
    expect(report.endedAt - report.startedAt).toBe(5 * MINUTE);
  });

  test('a resend with the same id is counted once', async () => {
    const input = aCutReport(shop, job, [[flange, 2]]);
    await callAs('operator', 'submitCutReport', input);
    await callAs('operator', 'submitCutReport', input);
    expect(await loadJob()).toMatchObject({ cutQty: 2 });
    expect(await loadStockQuantity(flange)).toBe(2);
  });

  test('a used id with other quantities is refused', async () => {
    const { id } = await submitReport([[flange, 2]]);
    await expect(submitReport([[flange, 3]], { id })).rejects.toMatchObject(refusal('idReused'));
  });

  test('a report that arrives after the close is accepted and marked late', async () => {
    await closeJob({ reason: 'Re-nested' });
    expect(await submitReport([[flange, 5]])).toMatchObject({ late: true });
    expect(await loadJob()).toMatchObject({ status: 'closed', cutQty: 5 });
  });
});

describe('reverseCutReport', () => {
  test('subtracts the pieces from the job and the stock', async () => {
    await submitReport([[flange, 1]]);
    await reverseReport(await submitReport([[flange, 3, 1]]));
    expect(await loadJob()).toMatchObject({ cutQty: 1, scrapQty: 0 });
    expect(await loadStockQuantity(flange)).toBe(1);
  });

  test('does not move the status back', async () => {
    await submitReport([[flange, 5]]);
    await reverseReport(await submitReport([[gusset, 2]]));
    expect(await loadJob()).toMatchObject({ status: 'cut' });
  });

  test('lets the pieces be reported again', async () => {
    await reverseReport(await submitReport([[flange, 5]]));
    await submitReport([[flange, 5]]);
    expect(await loadJob()).toMatchObject({ cutQty: 5 });
  });

  test('a retry subtracts nothing more', async () => {
    await submitReport([[flange, 3]]);
    const report = await submitReport([[flange, 2]]);
    await reverseReport(report);
    await reverseReport(report);
    expect(await loadStockQuantity(flange)).toBe(3);
  });

  test('changes nothing once the pieces are issued', async () => {
    const report = await submitReport([[flange, 2]]);
    await callAs('operator', 'issueParts', {
      id: randomUUID(),
      fromStationId: shop.stations.cutting.id,
      toStationId: shop.stations.welding.id,
      lines: [{ partId: flange.id, qty: 1 }],
    });
    await expect(reverseReport(report)).rejects.toMatchObject({ name: 'Refusal' });
    expect(await loadJob()).toMatchObject({ cutQty: 2 });
  });
});

describe('closeJob', () => {
  test('a cut job closes without a reason', async () => {
    await submitReport([[flange, 5]]);
    await submitReport([[gusset, 2]]);
    await closeJob();
    expect(await loadJob()).toMatchObject({ status: 'closed', closed: { byName: 'Sun Mei' } });
  });

  test('a job with uncut pieces requires a reason', async () => {
    await expect(closeJob()).rejects.toMatchObject(refusal('closeNeedsReason', { uncut: 7 }));
  });

  test('is refused while a dispatch is active', async () => {
    await dispatchJob(shop, job);
    const closing = closeJob({ reason: 'Re-nested' });
    await expect(closing).rejects.toMatchObject(refusal('closeWaitsForDispatch'));
  });

  test('is refused until the machine that holds the program is confirmed', async () => {
    await deliverProgram(shop, job);
    const closing = closeJob({ reason: 'Re-nested' });
    await expect(closing).rejects.toMatchObject(refusal('closeUnconfirmed', { machine: 'PL-1' }));

    await closeJob({ reason: 'Re-nested', confirmedMachineIds: [shop.machines.plasma.id] });
    expect(await loadJob()).toMatchObject({ status: 'closed' });
  });
});
