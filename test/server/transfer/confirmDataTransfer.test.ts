import { randomUUID } from 'node:crypto';
import { HOUR } from '@core/shop/time';
import { store } from '@functions/store';
import { actAs } from '../../../dev/actAs';
import { aJob, aShop, refusal } from '../../support/shop';

let shop, elsewhere, omar, olga, supervisor, job;

beforeAll(async () => {
  [shop, elsewhere] = [await aShop(), await aShop()];
  ({ operator: omar, operator2: olga, supervisor } = shop.users);
});
beforeEach(async () => ({ job } = await aJob(shop)));

const plateId = () => `P-${job.jobNo}`;
const jobNow = () => store.need('nestingJobs', job.id);
const history = () => store.list({ from: 'dataTransfers', where: [['jobId', '==', job.id]] });

const confirm = (user, entry = {}, clock = Date.now) =>
  actAs(user, clock).call('confirmDataTransfer', {
    id: randomUUID(),
    authorId: user.id,
    jobId: job.id,
    plateId: plateId(),
    heatNo: '0724518',
    actualThickness: 10.2,
    confirmedAt: Date.now(),
    ...entry,
  });

const correct = (user, { id }, entry = {}) =>
  confirm(user, { supersedes: id, reason: 'Misread the stamp', heatNo: '0724519', ...entry });

async function reportCut(doneQty) {
  const id = randomUUID();
  const [{ partId }] = await store.list({ from: `nestingJobs/${job.id}/parts` });
  await actAs(omar).call('submitCutReport', {
    id,
    authorId: omar.id,
    jobId: job.id,
    lines: [{ partId, doneQty, scrapQty: 0 }],
    machineId: shop.machines.plasma.id,
    startedAt: Date.now() - HOUR,
    endedAt: Date.now(),
  });
  return id;
}

describe('a confirmation', () => {
  it('puts the plate on the job and moves it on', async () => {
    const now = Date.now() + HOUR;
    const typed = { plateId: ` ${plateId().toLowerCase()}`, actualThickness: 10.5 };
    const { id } = await confirm(omar, { ...typed, confirmedAt: now - 5 }, () => now);

    const plate = {
      id,
      plateId: plateId(),
      heatNo: '0724518',
      actualThickness: 10.5,
      overrides: [],
      confirmedBy: omar.id,
      confirmedByName: 'Omar Haddad',
      confirmedAt: now - 5,
    };
    expect(await jobNow()).toMatchObject({ status: 'data_confirmed', updatedAt: now, plate });
    expect(await history()).toMatchObject([{ ...plate, kind: 'confirmation', late: false }]);
  });

  it('is stored once, with no time later than its receipt', async () => {
    const now = Date.now();
    const entry = { id: randomUUID(), confirmedAt: now + HOUR };
    const first = await confirm(omar, entry, () => now);

    expect(first.confirmedAt).toBe(now);
    expect(await confirm(omar, entry)).toEqual(first);
    await expect(confirm(omar, { ...entry, heatNo: '1' })).rejects.toMatchObject(
      refusal('idReused'),
    );
    expect(await history()).toHaveLength(1);
  });

  it("is only for the workshop's operators", async () => {
    for (const user of [supervisor, shop.users.receiver, elsewhere.users.operator]) {
      await expect(confirm(user)).rejects.toMatchObject(refusal('notAllowed'));
      await expect(correct(user, { id: randomUUID() })).rejects.toMatchObject(
        refusal('notAllowed'),
      );
    }
  });

  it.each([{ heatNo: ' ' }, { plateId: 'Plate: 1' }, { actualThickness: 0 }])('refuses %j', entry =>
    expect(confirm(omar, entry)).rejects.toMatchObject(refusal('badInput')),
  );

  it('is accepted after the close, and marked as late', async () => {
    await actAs(supervisor).call('closeJob', { jobId: job.id, reason: 'Nested again' });

    expect(await confirm(omar)).toMatchObject({ late: true });
    expect(await jobNow()).toMatchObject({ status: 'closed', plate: { heatNo: '0724518' } });
  });
});

describe('a warning', () => {
  it.each([
    ['thicknessOff', { actualThickness: 10.51 }, { measured: 10.51, nominal: 10 }],
    ['thicknessOff', { actualThickness: 9.49 }, { measured: 9.49, nominal: 10 }],
    ['labelGradeDiffers', { label: { grade: 'S235JR', thickness: 10 } }, { grade: 'S235JR' }],
    ['labelThicknessDiffers', { label: { grade: null, thickness: 10.5 } }, { thickness: 10.5 }],
  ])('%s for %j must be accepted, and then stays on the job', async (kind, entry, facts) => {
    const other = { ...entry, accepted: ['plateInUse'] };
    await expect(confirm(omar, other)).rejects.toMatchObject(refusal(kind, facts));
    expect(await jobNow()).toMatchObject({ status: 'assigned', plate: null });

    await confirm(omar, { ...entry, accepted: [kind, 'plateInUse'] });
    const overrides = [{ kind, ...facts, by: omar.id, byName: 'Omar Haddad' }];
    expect((await jobNow()).plate).toMatchObject({ overrides });
    expect(await history()).toMatchObject([{ overrides }]);
  });

  it('names a job in any workshop that has the plate, and the edited entry accepts it', async () => {
    const { job: other } = await aJob(elsewhere);
    await confirm(elsewhere.users.operator, { jobId: other.id, plateId: `p ${job.jobNo}` });
    const id = randomUUID();

    const inUse = { jobNo: other.jobNo };
    await expect(confirm(omar, { id })).rejects.toMatchObject(refusal('plateInUse', inUse));
    await confirm(omar, { id, accepted: ['plateInUse'] });
    expect((await jobNow()).plate.overrides).toMatchObject([{ kind: 'plateInUse', ...inUse }]);
    expect(await confirm(olga)).toMatchObject({ kind: 'agreement', overrides: [] });
  });

  it('is not given for the remnant of a job that is cut', async () => {
    await confirm(omar);
    await reportCut(5);
    const { job: next } = await aJob(shop);

    expect(await confirm(omar, { jobId: next.id })).toMatchObject({ overrides: [] });
  });
});

describe("a second operator's entry", () => {
  it('agrees when plate and heat are the same, and adds what it overrode', async () => {
    const first = await confirm(omar);
    const second = await confirm(olga, { actualThickness: 10.6, accepted: ['thicknessOff'] });

    expect(second).toMatchObject({ kind: 'agreement', supersedes: null });
    expect((await jobNow()).plate).toMatchObject({
      id: first.id,
      actualThickness: 10.2,
      overrides: [{ measured: 10.6, byName: 'Olga Berg' }],
    });
  });

  it.each([{ heatNo: '724518' }, { plateId: 'P-2' }])('is refused with %j', async entry => {
    await confirm(omar);
    const theirs = { name: 'Omar Haddad', plateId: plateId(), heatNo: '0724518' };

    await expect(confirm(olga, entry)).rejects.toMatchObject(refusal('plateConflict', theirs));
    expect(await history()).toHaveLength(1);
  });

  it('loses to the first when both come at once', async () => {
    const results = await Promise.allSettled([confirm(omar), confirm(olga, { heatNo: '9' })]);

    const refused = results.filter(({ status }) => status === 'rejected');
    expect(refused).toMatchObject([{ reason: refusal('plateConflict') }]);
    expect(await history()).toMatchObject([(await jobNow()).plate]);
  });
});

describe('a correction', () => {
  it('needs a reason, replaces the plate, and leaves the first record as it was', async () => {
    const first = await confirm(omar, { actualThickness: 12, accepted: ['thicknessOff'] });
    const unexplained = correct(olga, first, { reason: ' ' });
    await expect(unexplained).rejects.toMatchObject(refusal('correctionNeedsReason'));

    const second = await correct(olga, first);
    expect(second).toMatchObject({ kind: 'correction', supersedes: first.id });
    expect((await jobNow()).plate).toMatchObject({
      id: second.id,
      heatNo: '0724519',
      overrides: [],
    });
    expect(await store.get('dataTransfers', first.id)).toEqual(first);
  });

  it("is a supervisor's once a cut is reported, and reaches the report", async () => {
    const first = await confirm(omar);
    const reportId = await reportCut(5);
    await expect(correct(omar, first)).rejects.toMatchObject(refusal('supervisorCorrects'));

    await correct(elsewhere.users.supervisor, first);
    expect(await jobNow()).toMatchObject({ status: 'cut', plate: { heatNo: '0724519' } });
    const report = await store.get('cutReports', reportId);
    expect(report).toMatchObject({ heatNo: '0724519', heatKey: '0724519' });
  });

  it('that was overtaken agrees or conflicts, and overwrites nothing', async () => {
    const first = await confirm(omar);
    const olgas = await correct(olga, first);

    expect(await correct(omar, first)).toMatchObject({ kind: 'agreement' });
    const differing = correct(omar, first, { heatNo: '5' });
    await expect(differing).rejects.toMatchObject(refusal('plateConflict', { name: 'Olga Berg' }));
    expect((await jobNow()).plate.id).toBe(olgas.id);
  });

  it('of an entry that turned out to be an agreement corrects the one that stands', async () => {
    const first = await confirm(omar);
    const agreement = await confirm(olga);

    expect(await correct(olga, agreement)).toMatchObject({
      kind: 'correction',
      supersedes: first.id,
    });
  });

  it('of an entry that never arrived is the first confirmation', async () => {
    const entry = await correct(omar, { id: randomUUID() });
    expect(entry).toMatchObject({ kind: 'confirmation', supersedes: null });
  });
});
