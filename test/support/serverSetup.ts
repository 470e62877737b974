import { emulatorEnv, wipeProject } from '@dev/emulatorEnv';
import { firestore } from '@functions/store/admin';
import { findMissingIndexes } from './indexes';

// Each worker has a project of its own, apart from the demo shop's, and each file starts empty.
const projectId = `demo-test-${process.env.JEST_WORKER_ID}`;
Object.assign(process.env, emulatorEnv(projectId));

beforeAll(() => wipeProject(projectId));
afterAll(() => firestore().terminate());
afterAll(async () => expect(await findMissingIndexes(projectId)).toEqual([]));
