import { calls } from '@core/calls';
import { LIMITS } from '@core/fields';
import { actAs } from '@dev/actAs';
import { serve } from '@functions/serve';
import { createRateLimit } from '@functions/shared/rateLimit';
import { putAll } from '@functions/store';
import { aJob, aShop, refusal } from '../../support/shop';
import { aTransfer } from '../../support/work';

const STAFF_ROLES = ['operator', 'receiver', 'inspector', 'supervisor'];
const ALL_ROLES = [...STAFF_ROLES, 'gateway'];

const EXPECTED_ROLES = {
  checkIn: STAFF_ROLES,
  getMedia: ALL_ROLES,
  putPhoto: ['inspector'],
  confirmDataTransfer: ['operator', 'supervisor'],
  dispatchJob: ['operator'],
  expireDispatch: STAFF_ROLES,
  reportLinks: ['gateway'],
  claimDispatch: ['gateway'],
  answerDispatch: ['gateway'],
  submitCutReport: ['operator'],
  reverseCutReport: ['supervisor'],
  closeJob: ['supervisor'],
  issueParts: ['operator', 'receiver'],
  receiveParts: ['receiver'],
  withdrawSlip: ['operator', 'receiver'],
  submitProcessReport: ['receiver'],
  submitInspection: ['inspector'],
  listApprovers: STAFF_ROLES,
  submitRequest: STAFF_ROLES,
  decideApproval: ['supervisor'],
  buildReport: ['supervisor'],
  myPerformance: STAFF_ROLES,
};

let shop;
let disabledUser;

beforeAll(async () => {
  shop = await aShop();
  disabledUser = { ...shop.users.operator, id: 'disabled', roles: STAFF_ROLES, active: false };
  await putAll('users', [disabledUser]);
});

/** Input is parsed after authorization, so `badInput` for a null input means the caller passed. */
async function isAuthorized(user, callName) {
  const error = await actAs(user)
    .call(callName, null)
    .catch(rejection => rejection);
  expect(['badInput', 'notAllowed']).toContain(error.reason);
  return error.reason === 'badInput';
}

test('EXPECTED_ROLES lists every callable function', () => {
  expect(Object.keys(EXPECTED_ROLES).sort()).toEqual(Object.keys(calls).sort());
});

describe.each(Object.entries(EXPECTED_ROLES))('%s', (callName, expectedRoles) => {
  test(`authorizes only ${expectedRoles.join(', ')}`, async () => {
    const authorizedRoles = [];
    for (const role of ALL_ROLES) {
      if (await isAuthorized(shop.users[role], callName)) authorizedRoles.push(role);
    }
    expect(authorizedRoles).toEqual(expectedRoles);
  });

  test('rejects a request without a token', async () => {
    const call = serve(callName, { data: {} }, Date.now);
    await expect(call).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test('refuses a disabled account whose token is still valid', async () => {
    const call = actAs({ ...disabledUser, active: true }).call(callName, {});
    await expect(call).rejects.toMatchObject(refusal('accountDisabled'));
  });

  test('refuses an account without a user record', async () => {
    const call = actAs({ ...shop.users.supervisor, id: 'unknown' }).call(callName, {});
    await expect(call).rejects.toMatchObject(refusal('noUserRecord'));
  });
});

test('a role that only the token claims grants nothing', async () => {
  const demotedUser = { ...shop.users.operator, roles: ['supervisor'] };
  expect(await isAuthorized(demotedUser, 'closeJob')).toBe(false);
});

test('a role that only the user record has requires a new token', async () => {
  const call = actAs({ ...shop.users.supervisor, roles: ['operator'] }).call('closeJob', {});
  await expect(call).rejects.toMatchObject({ code: 'unauthenticated' });
});

test.each(['operator2', 'receiver'])(
  "queued work sent with %s's token is deferred, not refused",
  async otherUser => {
    const { job } = await aJob(shop);
    const input = aTransfer(shop.users.operator, job);
    const call = actAs(shop.users[otherUser]).call('confirmDataTransfer', input);
    await expect(call).rejects.toMatchObject({ code: 'unauthenticated' });
  },
);

test('an id that contains a path separator is refused', async () => {
  const call = actAs(shop.users.supervisor).call('closeJob', { jobId: 'a/parts/b' });
  await expect(call).rejects.toMatchObject(refusal('badInput'));
});

describe('rate limit', () => {
  let now;
  let countCall;

  beforeEach(() => {
    now = 0;
    countCall = createRateLimit(() => now);
    for (let count = 0; count < LIMITS.callsPerMinute; count++) countCall('busy');
  });

  test('rejects the first call over the limit', () => {
    expect(() => countCall('busy')).toThrow('Too many calls');
  });

  test('counts each user separately', () => {
    expect(() => countCall('idle')).not.toThrow();
  });

  test('resets after a minute', () => {
    now = 60_000;
    expect(() => countCall('busy')).not.toThrow();
  });
});
