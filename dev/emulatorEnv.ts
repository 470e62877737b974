import type { ProjectSettings } from '@api/connect';
import firebase from '../firebase.json';
import config from '../torchside.config.json';

export const HOST = '127.0.0.1';
export const APP_PORT = 5173;

/** A `demo-` project exists only in the emulators, so nothing here can reach a real one. */
export const DEMO_PROJECT = {
  apiKey: 'demo',
  projectId: 'demo-torchside',
  region: config.region,
  emulatorHost: HOST,
} satisfies ProjectSettings;

/** The variables that point the Admin SDK at the emulators. */
export const emulatorEnv = (projectId: string = DEMO_PROJECT.projectId) => ({
  GOOGLE_CLOUD_PROJECT: projectId,
  FIRESTORE_EMULATOR_HOST: `${HOST}:${firebase.emulators.firestore.port}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${firebase.emulators.auth.port}`,
  // Without it the Admin SDK probes a cloud metadata address.
  METADATA_SERVER_DETECTION: 'none',
});

/** Empties a project's Firestore and accounts. */
export async function wipeProject(projectId: string): Promise<void> {
  const { FIRESTORE_EMULATOR_HOST, FIREBASE_AUTH_EMULATOR_HOST } = emulatorEnv();
  const project = `emulator/v1/projects/${projectId}`;
  await Promise.all(
    [
      `http://${FIRESTORE_EMULATOR_HOST}/${project}/databases/(default)/documents`,
      `http://${FIREBASE_AUTH_EMULATOR_HOST}/${project}/accounts`,
    ].map(url => fetch(url, { method: 'DELETE' })),
  );
}
