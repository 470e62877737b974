import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import { delimiter, join } from 'node:path';
import { HOST } from './emulatorEnv';

const onPath = (program: string) =>
  (process.env.PATH ?? '').split(delimiter).map(folder => join(folder, program));

function need(places: string[], advice: string): string {
  const found = places.find(existsSync);
  if (!found) throw new Error(advice);
  return found;
}

export function findFirebase(): string {
  need(onPath('java'), "Java is not on PATH. Firebase's emulators need it.");
  return need(onPath('firebase'), 'The Firebase CLI is not on PATH: npm install -g firebase-tools');
}

/** The headless shell comes first, because it opens a page with much less CPU time. */
const CHROMIUM_PROGRAMS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

export const findChromium = () =>
  need(
    process.env.CHROMIUM ? [process.env.CHROMIUM] : CHROMIUM_PROGRAMS.flatMap(onPath),
    'Chromium was not found. Put it on PATH, or set CHROMIUM to its program.',
  );

export const isFree = (port: number) =>
  new Promise<boolean>(resolve => {
    const server = createServer().once('error', () => resolve(false));
    server.listen(port, HOST, () => server.close(() => resolve(true)));
  });

export async function needFreePort(port: number, user: string): Promise<void> {
  if (await isFree(port)) return;
  throw new Error(`Port ${port}, which ${user} needs, is busy. Is \`npm run dev\` running?`);
}
