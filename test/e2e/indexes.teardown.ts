import { DEMO_PROJECT } from '@dev/emulatorEnv';
import { fetchUsedIndexes, findMissingIndexes } from '../support/indexes';
import { expect, test } from './fixtures';

test('firestore.indexes.json has an index for every query that the app ran', async () => {
  expect(await fetchUsedIndexes(DEMO_PROJECT.projectId)).not.toEqual([]);
  expect(await findMissingIndexes(DEMO_PROJECT.projectId)).toEqual([]);
});
