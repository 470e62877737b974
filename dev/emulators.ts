import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream, mkdirSync, writeFileSync } from 'node:fs';
import { calls, type CallName } from '@core/calls';
import firebase from '../firebase.json';
import { buildFunctions } from './buildFunctions';
import { DEMO_PROJECT, HOST } from './emulatorEnv';
import { findFirebase, isFree, needFreePort } from './prerequisites';

const LOG = '.dev/emulators.log';
const ALL = ['auth', 'firestore', 'functions'] as const;

interface Options {
  only?: readonly (typeof ALL)[number][];
  /** Listen on the network too, for a real phone. */
  lan?: boolean;
}

/** The CLI takes an emulator's host only from its config file. */
function writeLanConfig(): string {
  const open = ALL.map(name => [name, { ...firebase.emulators[name], host: '0.0.0.0' }]);
  const emulators = { ...firebase.emulators, ...Object.fromEntries(open) };
  writeFileSync('firebase.lan.json', JSON.stringify({ ...firebase, emulators }));
  return 'firebase.lan.json';
}

/** Starts Firebase's emulators, empty. They stop with this process at the latest. */
export async function startEmulators({ only = ALL, lan }: Options = {}) {
  const cli = findFirebase();
  for (const name of only)
    await needFreePort(firebase.emulators[name].port, `the ${name} emulator`);
  if (only.includes('functions')) await buildFunctions();

  const config = lan ? writeLanConfig() : 'firebase.json';
  const child = spawn(
    cli,
    [
      'emulators:start',
      '--only',
      only.join(),
      '--project',
      DEMO_PROJECT.projectId,
      '--config',
      config,
    ],
    // In a group of its own, so that Ctrl-C reaches it once: a second signal would orphan Java.
    { detached: true, env: { ...process.env, METADATA_SERVER_DETECTION: 'none' } },
  );
  const exited = once(child, 'exit');
  const interrupt = () => child.killed || child.kill('SIGINT');
  process.once('exit', interrupt);

  mkdirSync('.dev', { recursive: true });
  const log = createWriteStream(LOG);
  child.stdout.pipe(log, { end: false });
  child.stderr.pipe(log, { end: false });
  await new Promise((resolve, reject) => {
    child.stdout.on('data', text => String(text).includes('All emulators ready') && resolve(true));
    void exited.then(() => reject(new Error(`The emulators did not start. See ${LOG}.`)));
  });

  return {
    async stop() {
      interrupt();
      await exited;
    },
  };
}

/** Uses the emulators of `npm run dev` if they are running, and else starts them. */
export async function ensureEmulators(options?: Options) {
  const running = !(await isFree(firebase.emulators.firestore.port));
  return running ? { stop: async () => {} } : startEmulators(options);
}

/** The emulator starts a worker at a function's first call, which takes a second or two. */
export async function warmFunctions(names = Object.keys(calls) as CallName[]): Promise<void> {
  const { projectId, region } = DEMO_PROJECT;
  for (const name of names) {
    await fetch(
      `http://${HOST}:${firebase.emulators.functions.port}/${projectId}/${region}/${name}`,
      {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: '{"data":{}}',
      },
    );
  }
}
