import { randomUUID } from 'node:crypto';
import { store } from '@functions/store';
import { aFlow } from '../../support/flow';
import { aJob, aShop, refusal } from '../../support/shop';
import { whereabouts } from './whereabouts';

let shop, users, stations, parts, flow, cutId;

const where = (index = 0) => whereabouts(shop, parts[index]);
const refuses = (call, ...why) => expect(call).rejects.toMatchObject(refusal(...why));

beforeEach(async () => {
  shop = await aShop();
  ({ users, stations } = shop);
  const plan = await aJob(shop, { parts: { 'FL-201': 20, 'GP-042': 4, 'LG-077': 1 } });
  ({ parts } = plan);
  flow = await aFlow(shop, plan);
  cutId = randomUUID();
  await flow.cut([10, 4], { id: cutId });
});

describe('slips', () => {
  test('an issue creates a numbered slip and puts its pieces in transit', async () => {
    const slip = await flow.issue([7, 4]);
    expect(slip).toMatchObject({ status: 'issued', slipNo: expect.stringMatching(/^TS-\d{4,}$/) });
    expect(await where()).toEqual({ cutting: 3, inTransit: 7 });
  });

  test('an issue above the station’s balance is refused with the remaining quantity', async () => {
    await flow.issue([7, 4]);
    await expect(flow.issue([4])).rejects.toThrow('Only 3 left to issue');
    await refuses(flow.issue([1, 1]), 'tooManyToIssue', { partNo: 'GP-042', left: 0 });
    const uncutLines = [{ partId: parts[2].id, qty: 1 }];
    await refuses(flow.issue([], { lines: uncutLines }), 'tooManyToIssue', { partNo: 'LG-077' });
    expect(await where()).toEqual({ cutting: 3, inTransit: 7 });
  });

  test('a slip needs the issuer’s own station, another destination, and each part once', async () => {
    const stranger = (await aShop()).users.operator;
    await refuses(flow.issue([1], { by: stranger }), 'notYourStation');
    await refuses(flow.issue([1], { by: users.receiver }), 'notYourStation');
    await refuses(flow.issue([1], { to: stations.cutting }), 'sameStation');
    await refuses(flow.issue([1], { to: { id: 'nowhere' } }), 'notFound');
    const line = { partId: parts[0].id, qty: 6 };
    for (const lines of [[line, line], [{ ...line, qty: 0 }], []]) {
      await refuses(flow.issue([], { lines }), 'badInput');
    }
    expect(await where()).toEqual({ cutting: 10 });
  });

  test('what is not accepted returns to the sender, and a station can issue onward', async () => {
    const slip = await flow.issue([10, 4]);
    await refuses(flow.receive(slip, [11, 4]), 'tooManyToAccept', { qty: 10 });
    await refuses(flow.receive(slip, [10]), 'slipLinesDiffer');
    await refuses(flow.receive(slip, [10, 4, 1]), 'slipLinesDiffer');

    await flow.receive(slip, [8, 4]);
    expect(await store.need('transferSlips', slip.id)).toMatchObject({
      status: 'partially_received',
      receivedBy: users.receiver.id,
      lines: [{ acceptedQty: 8 }, { acceptedQty: 4 }],
    });
    expect([await where(0), await where(1)]).toEqual([{ cutting: 2, welding: 8 }, { welding: 4 }]);

    const onward = await flow.issue([5], {
      by: users.receiver,
      from: stations.welding,
      to: stations.store,
    });
    expect(await flow.receive(onward, [5], { by: users.storekeeper })).toMatchObject({
      status: 'received',
    });
    expect(await where()).toEqual({ cutting: 2, welding: 3, store: 5 });
  });

  test('only the addressed station signs, once, and a rejection needs a reason', async () => {
    const slip = await flow.issue([10]);
    await refuses(flow.receive(slip, [10], { by: users.storekeeper }), 'slipForOtherStation');
    await refuses(flow.receive(slip, [0], { rejectReason: ' ' }), 'slipRejectNeedsReason');
    expect(await flow.receive(slip, [0], { rejectReason: 'Dross' })).toMatchObject({
      status: 'rejected',
    });

    await refuses(flow.receive(slip, [10]), 'slipAlreadySigned', { name: users.receiver.name });
    await refuses(flow.withdraw(slip), 'slipAlreadySigned');
    expect(await where()).toEqual({ cutting: 10 });
  });

  test('only its issuer withdraws a slip, and then nobody can sign it', async () => {
    const slip = await flow.issue([6]);
    await refuses(flow.withdraw(slip, { by: users.operator2 }), 'notYourSlip');
    expect(await flow.withdraw(slip)).toMatchObject({ status: 'withdrawn' });
    await refuses(flow.receive(slip, [6]), 'slipWithdrawn');
    await refuses(flow.withdraw(slip), 'slipWithdrawn');
    expect(await where()).toEqual({ cutting: 10 });
  });
});

describe('steps', () => {
  test('each step is reported up to the good cut quantity, and never in the future', async () => {
    const { id } = await flow.report(7, { reportedAt: Date.now() + 3_600_000 });
    expect((await store.need('processReports', id)).reportedAt).toBeLessThanOrEqual(Date.now());
    await refuses(flow.report(4), 'tooManyForStep', { step: 'Welding', left: 3 });
    await flow.report(10, { step: 'Grinding' });
    await refuses(flow.report(1, { step: 'Gilding' }), 'unknownStep');
  });

  test('passes and scrap use up what was reported, and rework is inspected again', async () => {
    await refuses(flow.inspect({ passQty: 1 }), 'tooManyToInspect', { left: 0 });
    await flow.report(8);
    await refuses(flow.inspect({}), 'nothingInspected');
    await refuses(flow.inspect({ scrapQty: 1 }), 'inspectionScrapNeedsNote');
    await flow.inspect({ passQty: 5, reworkQty: 2, scrapQty: 1, note: 'Cracked' });
    expect(await where()).toEqual({ cutting: 9, scrapped: 1 });
    expect((await store.need('partTotals', parts[0].id)).awaitsInspection).toBe(true);

    await refuses(flow.inspect({ passQty: 2, reworkQty: 1 }), 'tooManyToInspect', { left: 2 });
    await flow.inspect({ passQty: 2 });
    expect((await store.need('partTotals', parts[0].id)).awaitsInspection).toBe(false);
  });

  test('scrap of a part in several places leaves the station named, up to its balance', async () => {
    await flow.receive(await flow.issue([2]), [2]);
    await flow.report(10);
    const scrap = { scrapQty: 3, note: 'Undercut' };
    await refuses(flow.inspect(scrap), 'scrapStationNeeded');
    const atWelding = { ...scrap, scrapStationId: stations.welding.id };
    await refuses(flow.inspect(atWelding), 'tooManyToScrap', { left: 2 });
    await flow.inspect({ ...atWelding, scrapQty: 2 });
    expect(await where()).toEqual({ cutting: 8, scrapped: 2 });
  });
});

test('a cut is reversed only while its pieces are neither issued nor worked on', async () => {
  const id = randomUUID();
  await flow.cut([5], { id });
  const slip = await flow.issue([11]);
  await refuses(flow.reverse(id), 'cutAlreadyIssued', { qty: 5, left: 4 });
  await flow.withdraw(slip);
  await flow.report(6);
  await refuses(flow.reverse(cutId), 'cutAlreadyWorked', { reported: 6, left: 5 });
  await flow.reverse(id);
  expect(await where()).toEqual({ cutting: 10 });
});
