import { getAuth } from 'firebase-admin/auth';
import { JOB_STATUSES } from '@core/jobs/records';
import { REPORT_TYPES } from '@core/reports/records';
import { MINUTE } from '@core/shop/time';
import { readLabel } from '@core/transfer/label';
import { seedDemoShop } from '@dev/demo';
import { LABELS, LOGINS } from '@dev/demo/cast';
import { loadCasting } from '@dev/demo/story';
import { idFor, store } from '@functions/store';

/** The hardest moment: a new month's first shift is five minutes old. */
const NOW = new Date(2027, 2, 1, 6).getTime() + 5 * MINUTE;

const statusesIn = async from => new Set((await store.list({ from })).map(({ status }) => status));
const label = title => LABELS.find(candidate => candidate.title === title).text;

beforeAll(() => seedDemoShop(() => NOW));

test('it has work in every state', async () => {
  expect(await statusesIn('nestingJobs')).toEqual(new Set(JOB_STATUSES));
  expect(await statusesIn('dispatches')).toEqual(new Set(['acknowledged', 'failed']));
  expect(await statusesIn('approvalDocs')).toEqual(new Set(['pending', 'approved', 'rejected']));
  expect(await statusesIn('transferSlips')).toEqual(
    new Set(['issued', 'received', 'partially_received', 'rejected', 'withdrawn']),
  );
});

test('every report has something to show for the current month', async () => {
  const as = await loadCasting();
  for (const reportType of REPORT_TYPES) {
    const { rows } = await as('supervisor', NOW).call('buildReport', { reportType });
    expect([reportType, rows.length > 0]).toEqual([reportType, true]);
  }
  const { days } = await as('operator', NOW).call('myPerformance', { month: '2027-03' });
  expect(days.map(({ day }) => day)).toEqual(['2027-03-01']);
});

test("the panel's logins and labels are the shop's", async () => {
  for (const { role, name, email } of LOGINS) {
    expect(await getAuth().getUserByEmail(email)).toMatchObject({
      displayName: name,
      disabled: role === 'Disabled',
    });
  }

  const job = await store.need('nestingJobs', idFor('nestingJobs', label('Job number')));
  for (const title of ['English fields', 'Chinese fields', 'JSON']) {
    expect(readLabel(label(title))).toMatchObject({
      grade: job.plateMaterial,
      thickness: job.nominalThickness,
    });
  }
  expect(readLabel(label('GS1 batch and serial'))).toMatchObject({
    plateId: 'PL-240875',
    heatNo: '0732011',
  });

  const slips = await store.list({
    from: 'transferSlips',
    where: [['slipNo', '==', label('Slip for welding')]],
  });
  expect(slips).toMatchObject([{ status: 'issued', toStationId: idFor('stations', 'WELD-1') }]);
});
