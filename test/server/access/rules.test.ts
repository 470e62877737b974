import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

const buildUser = (role, overrides = {}) => ({
  roles: [role],
  active: true,
  workshopId: 'w1',
  ...overrides,
});

const STAFF_RECORDS = {
  owner: buildUser('operator'),
  operator: buildUser('operator'),
  receiver: buildUser('receiver'),
  inspector: buildUser('inspector'),
  approver: buildUser('supervisor'),
  supervisor: buildUser('supervisor', { workshopId: 'w2' }),
  otherWorkshop: buildUser('operator', { workshopId: 'w2' }),
  demoted: buildUser('operator', { workshopId: 'w2' }),
  transferred: buildUser('operator', { workshopId: 'w2' }),
};

const USER_RECORDS = {
  ...STAFF_RECORDS,
  gateway: buildUser('gateway'),
  otherGateway: buildUser('gateway', { workshopId: 'w2' }),
  disabled: buildUser('supervisor', { active: false }),
};

/** Token claims by uid. The last four are stale: they grant more than the `users` record does. */
const TOKEN_CLAIMS = {
  ...USER_RECORDS,
  demoted: buildUser('supervisor', { workshopId: 'w2' }),
  transferred: buildUser('operator'),
  disabled: buildUser('supervisor'),
  noUserRecord: buildUser('supervisor'),
};

const ALL_STAFF = Object.keys(STAFF_RECORDS);
const SUPERVISORS = ['approver', 'supervisor'];
const WORKSHOP_READERS = ['owner', 'operator', 'receiver', 'inspector', ...SUPERVISORS];

/** Each collection path, with the uids expected to read a document that `owner` owns in `w1`. */
const EXPECTED_READERS = {
  company: ALL_STAFF,
  workshops: ALL_STAFF,
  stations: ALL_STAFF,
  projects: ALL_STAFF,
  employees: ALL_STAFF,
  parts: ALL_STAFF,
  stock: ALL_STAFF,
  partTotals: ALL_STAFF,
  transferSlips: ALL_STAFF,
  dataTransfers: ALL_STAFF,
  cutReports: ALL_STAFF,
  processReports: ALL_STAFF,
  inspections: ALL_STAFF,
  users: ['owner', ...SUPERVISORS],
  approvalDocs: ['owner', 'approver'],
  nestingJobs: WORKSHOP_READERS,
  'nestingJobs/owner/parts': WORKSHOP_READERS,
  machines: [...WORKSHOP_READERS, 'gateway'],
  dispatches: [...WORKSHOP_READERS, 'gateway'],
  budgets: [],
  rates: [],
  moneyEntries: [],
  requiredParts: [],
  requiredWeights: [],
  finishedAway: [],
  plateRollUps: [],
  machineRollUps: [],
  scrapRollUps: [],
  projectRollUps: [],
  storeRollUps: [],
  costRollUps: [],
  moneyRollUps: [],
  personRollUps: [],
  spanRollUps: [],
  timeClock: [],
  counters: [],
  submissions: [],
  media: [],
  'media/owner/chunks': [],
  undeclaredCollection: [],
};

/** One document that carries the owner and workshop fields of every collection. */
const OWNED_DOCUMENT = {
  ...USER_RECORDS.owner,
  assignedWorkshopId: 'w1',
  submitterId: 'owner',
  approverId: 'approver',
  confirmedBy: 'owner',
  reportedBy: 'owner',
  inspectorId: 'owner',
  issuedBy: 'owner',
};

const CONTACT = { id: 'owner', phone: '+44 20 7946 0000', visibleTo: 'supervisors' };

let environment;
let clients;

const seedDocuments = documents =>
  environment.withSecurityRulesDisabled(async context => {
    const db = context.firestore();
    await Promise.all(documents.map(([path, data]) => db.doc(path).set(data)));
  });

async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    return false;
  }
}

/** Runs `sendRequest` as every account, and returns the set of uids that the rules allowed. */
async function findAllowedAccounts(sendRequest) {
  const uids = Object.keys(clients);
  const results = await Promise.all(uids.map(uid => isAllowed(sendRequest(clients[uid]))));
  return new Set(uids.filter((_, index) => results[index]));
}

beforeAll(async () => {
  // The SDK logs a warning for each denied write.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: process.env.GOOGLE_CLOUD_PROJECT,
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
  clients = { anonymous: environment.unauthenticatedContext().firestore() };
  for (const [uid, claims] of Object.entries(TOKEN_CLAIMS)) {
    clients[uid] = environment.authenticatedContext(uid, claims).firestore();
  }
  await seedDocuments(Object.entries(USER_RECORDS).map(([uid, user]) => [`users/${uid}`, user]));
  await seedDocuments(Object.keys(EXPECTED_READERS).map(path => [`${path}/owner`, OWNED_DOCUMENT]));
});

afterAll(() => environment.cleanup());

describe.each(Object.entries(EXPECTED_READERS))('%s', (path, expectedReaders) => {
  test('is readable only by its readers', async () => {
    const readers = await findAllowedAccounts(db => db.doc(`${path}/owner`).get());
    expect(readers).toEqual(new Set(expectedReaders));
  });

  test.each([
    ['create', db => db.doc(`${path}/new`).set(OWNED_DOCUMENT)],
    ['update', db => db.doc(`${path}/owner`).update({ roles: ['supervisor'] })],
    ['delete', db => db.doc(`${path}/owner`).delete()],
  ])('denies a direct %s to every account', async (_, write) => {
    expect(await findAllowedAccounts(write)).toEqual(new Set());
  });
});

describe('queries', () => {
  test.each(['nestingJobs', 'machines', 'dispatches', 'users'])(
    'only supervisors can list %s without a filter',
    async path => {
      const readers = await findAllowedAccounts(db => db.collection(path).get());
      expect(readers).toEqual(new Set(SUPERVISORS));
    },
  );

  test('no account can list all approval documents', async () => {
    expect(await findAllowedAccounts(db => db.collection('approvalDocs').get())).toEqual(new Set());
  });

  test('a collection group query cannot reach the part lists of jobs', async () => {
    expect(await findAllowedAccounts(db => db.collectionGroup('parts').get())).toEqual(new Set());
  });
});

describe('contacts', () => {
  const readContact = db => db.doc('contacts/owner').get();

  beforeEach(() => seedDocuments([['contacts/owner', CONTACT]]));

  test('a hidden number is readable only by its owner and supervisors', async () => {
    expect(await findAllowedAccounts(readContact)).toEqual(new Set(['owner', ...SUPERVISORS]));
  });

  test('a shared number is readable by all staff', async () => {
    await seedDocuments([['contacts/owner', { ...CONTACT, visibleTo: 'colleagues' }]]);
    expect(await findAllowedAccounts(readContact)).toEqual(new Set(ALL_STAFF));
  });

  test('only supervisors can list contacts without the visibleTo filter', async () => {
    const readers = await findAllowedAccounts(db => db.collection('contacts').get());
    expect(readers).toEqual(new Set(SUPERVISORS));
  });

  test('only the owner can write a contact', async () => {
    const writers = await findAllowedAccounts(db => db.doc('contacts/owner').set(CONTACT));
    expect(writers).toEqual(new Set(['owner']));
  });

  test('only the owner can delete a contact', async () => {
    const writers = await findAllowedAccounts(db => db.doc('contacts/owner').delete());
    expect(writers).toEqual(new Set(['owner']));
  });

  test.each([
    ['an extra field', { roles: ['supervisor'] }],
    ["another user's id", { id: 'operator' }],
    ['letters in phone', { phone: 'call me' }],
    ['a phone of 31 characters', { phone: '1'.repeat(31) }],
    ['an unknown visibleTo', { visibleTo: 'anyone' }],
  ])('a contact with %s is denied', async (_, overrides) => {
    const write = clients.owner.doc('contacts/owner').set({ ...CONTACT, ...overrides });
    expect(await isAllowed(write)).toBe(false);
  });
});
