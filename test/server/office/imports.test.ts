import { readFileSync } from 'node:fs';
import { getAuth } from 'firebase-admin/auth';
import { commit, idFor, putAll, store } from '@functions/store';
import { firestore } from '@functions/store/admin';
import { newPasswordLink } from '@office/tables/accounts';
import { importTable } from '@office/tables/importTable';
import { KINDS } from '@office/tables/kinds';

/** 10:00 in Shanghai. */
const NOW = Date.parse('2027-01-07T02:00Z');
const load = (kind, file, now = NOW) => importTable(kind, Buffer.from(file), () => now);

const sections = readFileSync('docs/imports.md', 'utf8').matchAll(
  /^### ([\w-]+)$.*?```csv\n(.*?)```/gms,
);
const examples = Object.fromEntries([...sections].map(([, kind, file]) => [kind, file]));

const workshopId = idFor('workshops', 'W1');
const projectId = idFor('projects', 'P-101');
const operatorId = idFor('employees', '0042');
const USERS = 'employee no,name,email,roles,workshop,station,active';

/** When each record was last written, and every account. */
async function everything() {
  const collections = await firestore().listCollections();
  const snapshots = await Promise.all(collections.map(collection => collection.get()));
  return {
    written: snapshots.flatMap(({ docs }) => docs.map(doc => [doc.ref.path, doc.updateTime])),
    accounts: (await getAuth().listUsers()).users.map(user => user.toJSON()),
  };
}

const first = {};
beforeAll(async () => {
  for (const kind of KINDS) first[kind] = await load(kind, examples[kind]);
});

describe("the manual's examples", () => {
  test('set up a shop, with every column read', async () => {
    expect(KINDS.flatMap(kind => first[kind].ignored)).toEqual([]);
    expect(await store.get('company', 'main')).toMatchObject({
      timeZone: 'Asia/Shanghai',
      dayStartHour: 6,
    });
    expect(await store.get('employees', operatorId)).toMatchObject({
      employeeNo: '0042',
      onDuty: true,
    });
    expect(await store.get('users', operatorId)).toMatchObject({ roles: ['operator'], workshopId });
    expect(await store.get('machines', idFor('machines', workshopId, 'PL-1'))).toMatchObject({
      type: 'plasma',
      online: false,
    });
  });

  test('keep money in minor units, and off the project', async () => {
    expect(await store.get('rates', projectId)).toEqual({ id: projectId, perTonne: 1_260_000 });
    expect(JSON.stringify(await store.get('projects', projectId))).not.toContain('12600');
    const entry = await store.get('moneyEntries', idFor('moneyEntries', 'cost', 'V-7001'));
    expect(entry).toMatchObject({ projectId, day: '2027-01-04', amount: 1_284_050 });
  });

  test('change nothing the second time', async () => {
    const before = await everything();
    for (const kind of KINDS) {
      expect(await load(kind, examples[kind], NOW + 60_000)).toMatchObject({
        added: 0,
        changed: 0,
      });
    }
    expect(await everything()).toEqual(before);
  });
});

test('a bad row is named by line and column, and the good row above it is not written', async () => {
  const stations = 'code,name,kind,workshop\nNEW,New,process,W1';
  const users = `${USERS}\n0900,New,new@shop.example,operator,W1,,`;
  const cases = [
    ['workshops', 'code,name\nW7,A\nw7,B', 'column "code": "w7" is also on line 2'],
    [
      'stations',
      `${stations}\nS,S,store,W9`,
      'column "workshop": "W9" is not among the imported workshops',
    ],
    ['stations', `${stations}\nC2,C,cutting,W1`, 'column "kind": W1 needs one cutting station'],
    [
      'machines',
      'code,type,workshop\nA,laser,W1\nB,waterjet,W1',
      'column "type": "waterjet" is not one of',
    ],
    [
      'machines',
      'code,type,workshop,extension\nA,laser,W1,\nB,laser,W1,../x',
      'column "extension"',
    ],
    [
      'users',
      `${users}\n0901,B,NEW@shop.example,operator,W1,,`,
      'column "email": new@shop.example is also on line 2',
    ],
    [
      'users',
      `${users}\n0901,B,li@shop.example,operator,W1,,`,
      'column "email": li@shop.example belongs to another',
    ],
    ['users', `${users}\n0901,B,b@shop.example,gateway+operator,W1,,`, 'column "roles"'],
    [
      'users',
      `${users}\n0901,B,b@shop.example,receiver,W1,,`,
      'column "station": a receiver needs',
    ],
    [
      'users',
      `${users}\n42,B,b@shop.example,operator,W1,,`,
      'column "employee no": 42 is stored as 0042',
    ],
    [
      'projects',
      'code,name,rate\nP-8,A,100\nP-9,B,$100',
      'column "rate": "$100" is not a number in CNY',
    ],
    [
      'budgets',
      'project,category,amount\nP-101,Paint,5\nP-101,Gas,0.1234',
      'column "amount": 0.1234 has more than 2',
    ],
    [
      'attendance',
      'employee no,time,state\n0042,2027-01-07 09:00,out\n0042,2027-01-07 11:00,in',
      'column "time": this time has not come',
    ],
  ];
  const before = await everything();
  for (const [kind, file, message] of cases) {
    await expect(load(kind, file)).rejects.toThrow(`Line 3, ${message}`);
  }
  expect(await everything()).toEqual(before);
});

test('a column that the file leaves out keeps what is stored, and an empty cell clears it', async () => {
  await load('projects', 'code,name,subcontractor,rate\nP-5,Silo,Hengda,900');
  const id = idFor('projects', 'P-5');

  await load('projects', 'code,name\np-5,Grain silo');
  expect(await store.get('projects', id)).toMatchObject({
    name: 'Grain silo',
    subcontractor: 'Hengda',
  });
  expect(await store.get('rates', id)).toMatchObject({ perTonne: 90_000 });

  expect(await load('projects', 'code,name,rate\np-5,Grain silo,')).toMatchObject({ changed: 1 });
  expect(await store.get('rates', id)).toBeNull();
});

describe('the limit on lists that phones load whole', () => {
  const createFile = (header, cells) =>
    [header, ...Array.from({ length: 501 }, (_, index) => `X${index},${cells}`)].join('\n');

  test.each([
    ['workshops', 'code,name', 'Shop'],
    ['stations', 'code,name,kind,workshop', 'Bay,process,W1'],
    ['machines', 'code,type,workshop', 'laser,W1'],
    ['projects', 'code,name', 'Silo'],
  ])('rejects more than 500 %s', async (kind, header, cells) => {
    await expect(load(kind, createFile(header, cells))).rejects.toThrow('at most 500');
  });

  test('does not count inactive projects', async () => {
    const file = createFile('code,name,active', 'Silo,no');
    expect(await load('projects', file)).toMatchObject({ added: 501 });
  });
});

test('a machine stays online through an import', async () => {
  const id = idFor('machines', workshopId, 'PL-1');
  await commit(async tx => tx.update('machines', id, { online: true, lastSeenAt: NOW }));
  await load('machines', 'code,type,workshop,extension\nPL-1,等离子,W1,.tap');
  expect(await store.get('machines', id)).toMatchObject({
    fileExtension: 'tap',
    online: true,
    lastSeenAt: NOW,
  });
});

test('stored figures keep their meaning', async () => {
  await expect(load('company', examples.company.replace('CNY', 'JPY'))).rejects.toThrow(
    'already stored in CNY',
  );
  await expect(load('company', examples.company.replace('Asia/Shanghai', 'CST'))).rejects.toThrow(
    'not a time zone',
  );

  await putAll('stock', [
    { id: 'held', partId: 'part', stationId: idFor('stations', 'STORE'), qty: 3 },
  ]);
  await expect(load('stations', 'code,name,kind,workshop\nSTORE,Store,process,W1')).rejects.toThrow(
    'has held parts',
  );
});

describe('accounts', () => {
  test('a new one has its claims and no password, and gets a link to set one', async () => {
    const account = await getAuth().getUser(operatorId);
    expect(account.customClaims).toEqual({ roles: ['operator'], active: true, workshopId });
    expect(account.passwordHash).toBeUndefined();
    expect(first.users.links).toContainEqual({
      email: 'li@shop.example',
      link: expect.stringContaining('mode=resetPassword'),
    });
    expect(await newPasswordLink('Li@shop.example')).toContain('oobCode=');
  });

  test('disabling reaches record, account and claims, and lasts until a file says otherwise', async () => {
    const id = idFor('employees', '0777');
    const row = '0777,Tom,tom@shop.example';
    await load('users', `${USERS}\n${row},operator,W1,,`);
    await load('users', `${USERS}\n${row},inspector,W1,,no`);
    await load('users', `employee no,name,email,roles,workshop\n${row},inspector,W1`);

    const claims = { roles: ['inspector'], active: false };
    expect(await store.get('users', id)).toMatchObject(claims);
    expect(await getAuth().getUser(id)).toMatchObject({ disabled: true, customClaims: claims });
    await expect(newPasswordLink('tom@shop.example')).rejects.toThrow('No active user');
  });
});

test("attendance follows each person's latest punch, in the shop's time zone", async () => {
  const state = async () => [
    (await store.get('employees', operatorId)).onDuty,
    (await store.get('timeClock', 'main')).syncedAt,
  ];
  await load(
    'attendance',
    '工号,日期,时间,状态\n0042,2027/1/7,9:30,签退\n0042,2027/1/7,9:00,签到',
    NOW + 1,
  );
  expect(await state()).toEqual([false, NOW + 1]);

  const inUtc = time => `AC-No.,Time,State\n0042,2027-01-07T${time}Z,C/In`;
  await load('attendance', inUtc('01:29'), NOW + 2);
  expect(await state()).toEqual([false, NOW + 1]);
  await load('attendance', inUtc('01:31'), NOW + 3);
  expect(await state()).toEqual([true, NOW + 3]);
});
