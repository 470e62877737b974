import { emulatorEnv } from '@dev/emulatorEnv';
import indexConfig from '../../firestore.indexes.json';

/** Lists the composite indexes that the project's queries have needed, from an undocumented emulator endpoint. */
export async function fetchUsedIndexes(projectId) {
  const host = emulatorEnv().FIRESTORE_EMULATOR_HOST;
  const database = `projects/${projectId}/databases/(default)`;
  const response = await fetch(
    `http://${host}/emulator/v1/projects/${projectId}:indexUsage?database=${database}`,
  );
  const { reports = [] } = await response.json();
  return reports.map(({ index }) => ({
    collectionGroup: index.name.match(/collectionGroups\/(\w+)/)[1],
    queryScope: index.queryScope,
    fields: index.fields.filter(field => field.fieldPath !== '__name__'),
  }));
}

/** The emulator enforces no index. Each result is a JSON entry to add to firestore.indexes.json. */
export async function findMissingIndexes(projectId) {
  const declaredIndexes = indexConfig.indexes.map(index => JSON.stringify(index));
  const usedIndexes = (await fetchUsedIndexes(projectId)).map(index => JSON.stringify(index));
  return usedIndexes.filter(index => !declaredIndexes.includes(index));
}
