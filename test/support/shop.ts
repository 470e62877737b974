import { randomUUID } from 'node:crypto';
import { jobParts } from '@core/collections';
import { assignJob } from '@core/jobs/rules';
import { searchTokens } from '@core/search';
import { COMPANY_ID } from '@core/shop/records';
import { commit, idFor, putAll, putMedia, store } from '@functions/store';

export const COMPANY = {
  id: COMPANY_ID,
  name: 'Test Steel',
  timeZone: 'Asia/Shanghai',
  dayStartHour: 6,
  currency: 'CNY',
  processSteps: ['Grinding', 'Bending', 'Welding', 'Painting'],
};

/** A workshop with its stations, machines, people and project. It shares only the company. */
export async function aShop() {
  const tag = randomUUID().slice(0, 5).toUpperCase();
  const coded = (collection, name) => {
    const code = `${name}-${tag}`;
    return { id: idFor(collection, code), code };
  };
  const workshop = { ...coded('workshops', 'W'), name: `Plate Shop ${tag}` };
  const workshopId = workshop.id;

  const station = (name, kind) => ({
    ...coded('stations', name),
    name: `${name} ${tag}`,
    kind,
    workshopId,
  });
  const stations = {
    cutting: station('Cutting', 'cutting'),
    welding: station('Welding', 'process'),
    store: station('Store', 'store'),
  };

  const machine = (code, type) => ({
    id: idFor('machines', workshopId, code),
    code,
    type,
    control: null,
    workshopId,
    fileExtension: 'NC',
    fileNameLength: 32,
    online: true,
    lastSeenAt: Date.now(),
  });
  const machines = {
    plasma: machine('PL-1', 'plasma'),
    plasma2: machine('PL-2', 'plasma'),
    laser: machine('LS-1', 'laser'),
  };

  const user = (login, name, roles, at = null) => ({
    id: randomUUID(),
    employeeNo: `${tag}-${login}`,
    name,
    email: `${login}.${tag}@torchside.test`.toLowerCase(),
    roles,
    workshopId,
    stationId: at?.id ?? null,
    active: true,
  });
  const users = {
    operator: user('operator', 'Omar Haddad', ['operator']),
    operator2: user('operator2', 'Olga Berg', ['operator']),
    receiver: user('receiver', 'Rosa Lind', ['receiver'], stations.welding),
    storekeeper: user('storekeeper', 'Kofi Mensah', ['receiver'], stations.store),
    inspector: user('inspector', 'Ines Duarte', ['inspector']),
    supervisor: user('supervisor', 'Sun Mei', ['supervisor']),
    gateway: user('gateway', 'Gateway', ['gateway']),
  };

  const project = {
    ...coded('projects', 'P'),
    name: `Harbour crane ${tag}`,
    shortName: `Crane ${tag}`,
    subcontractor: null,
    dueDay: null,
    active: true,
  };

  const existing = await store.get('company', COMPANY_ID);
  await commit(async tx => {
    if (!existing) tx.put('company', COMPANY);
    tx.put('workshops', workshop);
    tx.put('projects', project);
    for (const [collection, records] of Object.entries({ stations, machines, users })) {
      Object.values(records).forEach(record => tx.put(collection, record));
    }
  });
  return { tag, company: existing ?? COMPANY, workshop, stations, machines, users, project };
}

/** An assigned job with no drawing, written straight to the store. `parts` maps number to quantity. */
export async function aJob(shop, { parts = { 'FL-201': 5 }, program = null, ...plan } = {}) {
  const jobNo = plan.jobNo ?? `N-${randomUUID().slice(0, 6).toUpperCase()}`;
  const id = idFor('nestingJobs', jobNo);
  const programFile = Buffer.from(program ?? `(${jobNo})\nG21\nM3\nG1 X100 Y0\nM5\nM2\n`);
  const records = Object.keys(parts).map(partNo => ({
    id: idFor('parts', shop.project.id, partNo, ''),
    partNo,
    revision: null,
    projectId: shop.project.id,
    material: 'S355J2',
    thickness: 10,
    length: 400,
    width: 250,
    perimeter: 1300,
    area: 100_000,
    netWeight: 7.85,
    drawingKey: null,
    search: searchTokens(partNo),
  }));
  const lines = records.map(({ id: partId, partNo }, order) => ({
    id: partId,
    jobId: id,
    partId,
    partNo,
    order,
    plannedQty: parts[partNo],
    cutQty: 0,
    scrapQty: 0,
    reportIds: [],
  }));
  const plannedQty = lines.reduce((sum, line) => sum + line.plannedQty, 0);
  const job = assignJob(
    {
      id,
      jobNo,
      projectId: shop.project.id,
      assignedWorkshopId: shop.workshop.id,
      machineType: 'plasma',
      control: null,
      plateMaterial: 'S355J2',
      nominalThickness: 10,
      plateLength: 3000,
      plateWidth: 1500,
      plateWeight: 353.25,
      utilisation: (plannedQty * 100) / 45,
      plannedQty,
      netWeight: plannedQty * 7.85,
      dueDay: null,
      drawingKey: '0'.repeat(64),
      drawingBytes: 0,
      picture: null,
      thumbnail: null,
      programKey: await putMedia(programFile),
      programBytes: programFile.length,
      ...plan,
    },
    Date.now(),
  );
  await Promise.all([putAll('parts', records), putAll(jobParts(id), lines)]);
  await putAll('nestingJobs', [job]);
  return { job, parts: records, program: programFile };
}

/** For `await expect(call).rejects.toMatchObject(refusal('notAllowed'))`. */
export const refusal = (reason, facts = {}) => ({ reason, facts });
