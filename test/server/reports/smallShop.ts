import { randomUUID } from 'node:crypto';
import { actAs } from '@dev/actAs';
import { idFor, putAll } from '@functions/store';
import { importTable } from '@office/tables/importTable';
import { aJob, aShop } from '../../support/shop';

/** A time of 2026 in Shanghai, where the shop's day starts at 06:00. */
export const at = time => Date.parse(`2026-${time.replace(' ', 'T')}+08:00`);
export const NOW = at('04-10 12:00');

const load = (kind, ...lines) => importTable(kind, Buffer.from(lines.join('\n')), () => NOW);
const act = (user, time, name, input) =>
  actAs(user, () => at(time)).call(name, { id: randomUUID(), authorId: user.id, ...input });

const PARTS = {
  FL: { project: 'CRANE', netWeight: 20, perimeter: 2000 },
  GP: { project: 'CRANE', netWeight: 5, perimeter: 800 },
  RG: { project: 'SILO', netWeight: 50, perimeter: 3000 },
  WB: { project: 'BRIDGE', netWeight: 100, perimeter: 5000 },
};
const projectOf = partNo => idFor('projects', PARTS[partNo].project);
const partId = partNo => idFor('parts', projectOf(partNo), partNo, '');

async function loadOfficeFiles() {
  await load(
    'projects',
    'code,name,short name,subcontractor,due,rate',
    'CRANE,Harbour crane boom,Crane,,2026-04-05,5000',
    'SILO,Grain silo frame,Silo,Delta,2026-06-30,',
    'BRIDGE,River footbridge,Bridge,Delta,2026-03-20,4000',
    'TANK,Water tank,Tank,,,',
  );
  await load(
    'budgets',
    'project,category,amount',
    'CRANE,Steel,8000',
    'CRANE,Labour,2000',
    'BRIDGE,Steel,5000',
    'SILO,Steel,3000',
  );

  // The first file of each pair has mistakes that the second puts right.
  const required = 'project,part no,quantity,net weight';
  await load('required-parts', required, 'CRANE,FL,200,21');
  await load('required-parts', required, 'CRANE,FL,20,20', 'CRANE,GP,20,5', 'BRIDGE,WB,3,100');
  const money = 'reference,project,date,kind,category,amount';
  await load('money-entries', money, 'C2,TANK,2025-12-15,cost,Paint,30000');
  await load(
    'money-entries',
    money,
    'C1,CRANE,2026-02-20,cost,Steel,4000',
    'C2,CRANE,2026-03-15,cost,steel,3000',
    'C3,CRANE,2026-04-02,cost,Labour,2000',
    'C4,BRIDGE,2026-04-01,cost,Steel,4500',
    'C5,BRIDGE,2026-04-08,cost,Transport,500',
    'C6,SILO,2026-03-31,cost,Steel,3000',
    'C7,SILO,2026-04-03,cost,,0.01',
    'C8,TANK,2026-04-05,cost,Steel,700',
    'I1,CRANE,2026-03-20,invoice,,12000',
    'I1,CRANE,2026-04-06,receipt,,7000',
    'I2,BRIDGE,2026-04-09,invoice,,6000',
  );

  await load(
    'employees',
    'employee no,name,department,position,hired,left',
    '001,Omar Haddad,Cutting,Operator,2020-05-01,',
    '002,Olga Berg,Cutting,Operator,2026-04-01,',
    '003,王小明,Welding,Welder,2019-01-07,2026-04-03',
    '004,Ines Duarte,Quality,Inspector,2021-09-13,2026-04-25',
    '005,Kofi Mensah,Stores,Storekeeper,2026-04-20,',
    '006,Pia Lund,Welding,Welder,2018-02-05,2026-02-27',
  );
  await load(
    'attendance',
    'employee no,time,direction',
    '001,2026-04-10 07:55,in',
    '002,2026-04-09 22:00,in',
    '002,2026-04-10 06:05,out',
    '003,2026-04-03 08:00,in',
  );
}

async function cutPlates(shop) {
  const { operator: omar, operator2: olga, supervisor } = shop.users;
  const { plasma, plasma2 } = shop.machines;

  for (const [jobNo, plateMaterial, nominalThickness, plateWeight, netWeight, nested] of [
    ['N-1', 'S355J2', 10, 400, 300, { FL: 10, GP: 20 }],
    ['N-2', 'S235JR', 20, 1000, 600, { RG: 12 }],
    ['N-3', 'S355J2', 10, 800, 400, { WB: 4 }],
    ['N-4', 'S690QL', 10, 500, 200, { FL: 10 }],
  ]) {
    const project = { id: projectOf(Object.keys(nested)[0]) };
    const utilisation = (100 * netWeight) / plateWeight;
    const plan = { jobNo, plateMaterial, nominalThickness, plateWeight, netWeight, utilisation };
    const { job, parts } = await aJob({ ...shop, project }, { ...plan, parts: nested });
    const measured = parts.map(part => ({ ...part, ...PARTS[part.partNo] }));
    await putAll('parts', measured);
    await act(omar, '03-28 08:00', 'confirmDataTransfer', {
      jobId: job.id,
      plateId: `P${jobNo}`,
      heatNo: 'H1',
      actualThickness: nominalThickness,
      confirmedAt: at('03-28 08:00'),
    });
  }

  const cut = (jobNo, machine, start, end, ...lines) => ({
    id: randomUUID(),
    jobId: idFor('nestingJobs', jobNo),
    machineId: machine.id,
    startedAt: at(start),
    endedAt: at(end),
    lines: lines.map(([partNo, doneQty, scrapQty = 0, scrapReason]) => ({
      partId: partId(partNo),
      doneQty,
      scrapQty,
      scrapReason,
    })),
  });
  const mistaken = cut('N-4', plasma, '03-29 08:00', '03-29 09:00', ['FL', 9, 1, 'distortion']);
  const resent = cut(
    'N-1',
    plasma,
    '03-30 08:00',
    '03-30 10:00',
    ['FL', 6, 1, 'dross'],
    ['GP', 20],
  );
  const syncedLate = cut('N-2', plasma2, '03-30 09:00', '03-30 11:00', ['RG', 4]);
  const nightShift = cut('N-1', plasma, '03-31 22:00', '04-01 05:30', ['FL', 3]);
  const intoMorning = cut('N-3', plasma2, '04-01 05:00', '04-01 07:00', ['WB', 4]);
  const olgas = cut('N-2', plasma2, '04-07 08:00', '04-07 12:00', ['RG', 6, 2, 'plateMoved']);

  for (const [user, received, report] of [
    [omar, '03-29 09:00', mistaken],
    [omar, '03-30 10:00', resent],
    [omar, '04-01 05:30', nightShift],
    [omar, '04-01 07:00', intoMorning],
    [omar, '04-02 08:00', resent],
    [omar, '04-03 08:00', syncedLate],
    [olga, '04-07 12:00', olgas],
  ]) {
    await act(user, received, 'submitCutReport', report);
  }
  await act(supervisor, '04-08 08:00', 'reverseCutReport', {
    reportId: mistaken.id,
    reason: 'Wrong job',
  });
}

async function moveParts({ users, stations }) {
  const yard = { ...stations.store, id: idFor('stations', 'YARD'), code: 'YARD', name: 'Yard' };
  const yardHand = { ...users.storekeeper, id: randomUUID(), stationId: yard.id };
  await putAll('stations', [yard, { ...stations.store, name: 'Store' }]);
  await putAll('users', [yardHand]);
  const places = { ...stations, yard };
  const keepers = {
    cutting: users.operator,
    welding: users.receiver,
    store: users.storekeeper,
    yard: yardHand,
  };
  const lines = (pieces, field) =>
    Object.keys(pieces).map(partNo => ({ partId: partId(partNo), [field]: pieces[partNo] }));

  for (const [time, from, to, sent, accepted = sent] of [
    ['03-31 10:00', 'cutting', 'store', { FL: 6, GP: 10 }, { FL: 5, GP: 10 }],
    ['04-02 10:00', 'store', 'welding', { FL: 2 }],
    ['04-02 11:00', 'cutting', 'welding', { FL: 4 }],
    ['04-03 10:00', 'welding', 'store', { FL: 3 }],
    ['04-04 10:00', 'store', 'yard', { GP: 4 }],
    ['04-05 10:00', 'cutting', 'store', { WB: 4 }],
    ['04-06 10:00', 'store', 'welding', { WB: 4 }, { WB: 0 }],
    ['04-07 10:00', 'store', 'welding', { FL: 1 }, null],
  ]) {
    const route = { fromStationId: places[from].id, toStationId: places[to].id };
    const slip = await act(keepers[from], time, 'issueParts', {
      ...route,
      lines: lines(sent, 'qty'),
    });
    if (!accepted) continue;
    const receipt = {
      slipId: slip.id,
      lines: lines(accepted, 'acceptedQty'),
      rejectReason: 'Bent',
    };
    await act(keepers[to], time, 'receiveParts', receipt);
  }

  const ground = { partId: partId('GP'), step: 'Grinding' };
  await act(users.receiver, '04-08 09:00', 'submitProcessReport', {
    ...ground,
    qty: 1,
    reportedAt: at('04-08 09:00'),
  });
  await act(users.inspector, '04-08 10:00', 'submitInspection', {
    ...ground,
    passQty: 0,
    reworkQty: 0,
    scrapQty: 1,
    scrapStationId: stations.store.id,
    note: 'Cracked',
    inspectedAt: at('04-08 10:00'),
  });
}

/** Two weeks of work, done through the real importer and handlers. */
export async function aSmallShop() {
  const shop = await aShop();
  await putAll('projects', [{ ...shop.project, active: false }]);
  await loadOfficeFiles();
  await cutPlates(shop);
  await moveParts(shop);
  return shop;
}
