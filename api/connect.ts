import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Persistence } from 'firebase/auth';
import {
  connectFirestoreEmulator,
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
} from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { z } from 'zod';
import firebase from '../firebase.json';
import { createApi } from './client';

export const projectSettings = z.object({
  apiKey: z.string().min(1),
  projectId: z.string().min(1),
  region: z.string().min(1),
  /** The computer that runs the emulators. Leave it out for a real project. */
  emulatorHost: z.string().nullish(),
});

export type ProjectSettings = z.infer<typeof projectSettings>;
export type Backend = ReturnType<typeof connect>;

/** Opens the company's Firebase project. `name` tells apart several clients in one process. */
export function connect(settings: ProjectSettings, persistence: Persistence, name?: string) {
  const { apiKey, projectId, region, emulatorHost } = settings;
  const app = initializeApp({ apiKey, projectId }, name);
  const auth = initializeAuth(app, { persistence });
  // The SDK has no lasting cache on React Native, so no platform gets one: the app keeps its own.
  // The default LRU collector would hold up to 40 MB of documents that no screen shows.
  const localCache = memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() });
  const db = initializeFirestore(app, { localCache });
  const functions = getFunctions(app, region);

  if (emulatorHost) {
    const { emulators } = firebase;
    const authUrl = `http://${emulatorHost}:${emulators.auth.port}`;
    connectAuthEmulator(auth, authUrl, { disableWarnings: true });
    connectFirestoreEmulator(db, emulatorHost, emulators.firestore.port);
    connectFunctionsEmulator(functions, emulatorHost, emulators.functions.port);
  }
  return { app, auth, db, api: createApi(functions) };
}
