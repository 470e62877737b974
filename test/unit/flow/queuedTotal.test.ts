import { leftToInspect, leftToReport, withReport } from '@core/flow/steps';
import { heldAt, uncutTotal, withCut } from '@core/flow/stock';
import { withQueuedSteps } from '@/services/queuedTotal';

const total = {
  ...withCut(uncutTotal({ id: 'p', partNo: 'FL-201' }), 'welding', 10),
  updatedAt: 100,
};

const item = (call, input, state = {}) => ({
  call,
  input: { id: call, partId: 'p', step: 'Welding', ...input },
  syncState: 'pending',
  savedAt: 200,
  ...state,
});
const report = (input, state) => item('submitProcessReport', input, state);
const left = (known, ...items) => leftToReport(withQueuedSteps(known, items), 'Welding');

test('a queued report counts until the total shows it, and never twice', () => {
  const pending = report({ qty: 4 });
  const synced = { ...pending, syncState: 'synced' };
  const updated = withReport(total, pending.input);
  for (const known of [total, updated]) {
    expect([left(known, pending), left(known, synced)]).toEqual([6, 6]);
  }
  expect(left({ ...updated, latestWorkIds: [], updatedAt: 300 }, synced)).toBe(6);
});

test('work that failed, will not fit or is another part’s is left out', () => {
  expect(left(total, report({ qty: 4 }, { syncState: 'failed' }))).toBe(10);
  expect(left(total, report({ qty: 11 }))).toBe(10);
  expect(left(total, report({ qty: 4, partId: 'other' }))).toBe(10);
});

test('a queued inspection counts after the queued report that it follows', () => {
  const findings = { passQty: 1, reworkQty: 2, scrapQty: 1, note: 'Cracked' };
  const seen = withQueuedSteps(total, [report({ qty: 4 }), item('submitInspection', findings)]);
  expect(leftToInspect(seen, 'Welding')).toBe(2);
  expect(heldAt(seen, 'welding')).toBe(9);
});
