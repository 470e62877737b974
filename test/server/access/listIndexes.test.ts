import { JOB_STATUSES } from '@core/jobs/records';
import { store } from '@functions/store';
import { fetchUsedIndexes, findMissingIndexes } from '../../support/indexes';

// The query builders do not use AsyncStorage, which cannot load under Node.
jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage() {} }));

// esbuild does not hoist `jest.mock` above imports, so these modules are required after it.
const { APPROVAL_TABS, approvalsQuery } = require('@/services/approvals');
const flow = require('@/services/flowSources');
const { jobsQuery } = require('@/services/jobSources');
const { employeesQuery } = require('@/services/people');

const MACHINE = { id: 'machine', type: 'plasma' };
const OPERATOR = { id: 'user', roles: ['operator'], stationId: 'station' };
const SUPERVISOR = { ...OPERATOR, roles: ['supervisor'] };

/** Each combination of filters, tabs and search. The browser tests reach only some of them. */
const LIST_QUERIES = ['', 'text'].flatMap(search => [
  ...['open', ...JOB_STATUSES].flatMap(status => [
    jobsQuery('workshop', { status, search, machine: null }),
    jobsQuery('workshop', { status, search, machine: MACHINE }),
  ]),
  ...APPROVAL_TABS.flatMap(tab => [approvalsQuery(OPERATOR, tab), approvalsQuery(SUPERVISOR, tab)]),
  employeesQuery(search),
  flow.partsQuery(search),
  flow.partsQuery(search, 'project'),
  flow.heldStockQuery('station', search),
  flow.cutPartsQuery(search),
  flow.cutsOfHeatQuery('heat'),
  flow.projectsQuery,
  flow.ownReportsQuery(OPERATOR),
  flow.ownInspectionsQuery(OPERATOR),
]);

test("firestore.indexes.json has an index for every variant of the app's lists", async () => {
  await Promise.all(LIST_QUERIES.map(query => store.list(query)));

  const projectId = process.env.GOOGLE_CLOUD_PROJECT;
  expect(await fetchUsedIndexes(projectId)).not.toEqual([]);
  expect(await findMissingIndexes(projectId)).toEqual([]);
});
