import { once } from 'node:events';
import { get } from 'node:http';
import { setTimeout as delay } from 'node:timers/promises';
import firebase from '../firebase.json';
import config from '../torchside.config.json';
import { InputError } from './csv/InputError';

export const LOCAL_PROJECT = 'demo-torchside';
const LOCAL_HOST = '127.0.0.1';
const PATIENCE_MS = 15_000;

const { env } = process;

/** Left to itself, the Admin SDK would go on retrying for minutes. */
async function succeedsInTime(attempt: Promise<unknown>) {
  const done = new AbortController();
  const timeUp = delay(PATIENCE_MS, false, { signal: done.signal });
  return Promise.race([attempt.then(() => true), timeUp])
    .catch(() => false)
    .finally(() => done.abort());
}

function chooseProject(onEmulators: boolean) {
  const named = env.GOOGLE_CLOUD_PROJECT;
  if (named && config.projectId && named !== config.projectId && !onEmulators) {
    throw new InputError(
      `GOOGLE_CLOUD_PROJECT is ${named}, but torchside.config.json names ${config.projectId}. Clear one.`,
    );
  }
  if (!named && !config.projectId) {
    throw new InputError(
      'No Firebase project is set. Put its id in torchside.config.json, or add --emulator beside "npm run dev".',
    );
  }
  return named || config.projectId;
}

/** Sets both addresses, so that an import never lands half on the emulators and half in the cloud. */
async function reachEmulators(host: string) {
  env.FIRESTORE_EMULATOR_HOST ||= `${host}:${firebase.emulators.firestore.port}`;
  env.FIREBASE_AUTH_EMULATOR_HOST ||= `${host}:${firebase.emulators.auth.port}`;
  // Without it the Admin SDK probes a cloud metadata address.
  env.METADATA_SERVER_DETECTION = 'none';

  for (const address of [env.FIRESTORE_EMULATOR_HOST, env.FIREBASE_AUTH_EMULATOR_HOST]) {
    const request = get(`http://${address}/`, response => response.resume());
    if (!(await succeedsInTime(once(request, 'response')))) {
      throw new InputError(
        `No emulator answers at ${address}. Start "npm run dev" or "firebase emulators:start" first.`,
      );
    }
  }
}

async function reachCloud() {
  const { checkCredentials } = await import('@functions/store/accounts');
  if (!(await succeedsInTime(checkCredentials()))) {
    throw new InputError(
      `Could not sign in to ${env.GOOGLE_CLOUD_PROJECT} as its administrator. Check the network, ` +
        'and run "gcloud auth application-default login" or set GOOGLE_APPLICATION_CREDENTIALS.',
    );
  }
}

/** Points the Admin SDK, which must not be loaded yet, at the shop's project. */
export async function reachProject(localProject: string | undefined): Promise<void> {
  const address = env.FIRESTORE_EMULATOR_HOST || env.FIREBASE_AUTH_EMULATOR_HOST;
  const host = localProject ? LOCAL_HOST : address?.replace(/:\d+$/, '') || config.emulatorHost;
  env.GOOGLE_CLOUD_PROJECT = localProject ?? chooseProject(Boolean(host));
  await (host ? reachEmulators(host) : reachCloud());
}
