import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { idFor, store } from '@functions/store';
import config from '../../../torchside.config.json';

const folder = mkdtempSync(join(tmpdir(), 'torchside-office-'));
afterAll(() => rmSync(folder, { recursive: true }));

function saved(name, content) {
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}

const good = saved('good.csv', 'code,name,Manager\nW1,Plate Shop,Helen');

/** Runs the command with none of this process's Firebase variables. */
const office = (words, variables = {}) =>
  new Promise(resolve => {
    const env = {
      PATH: process.env.PATH,
      HOME: folder,
      METADATA_SERVER_DETECTION: 'none',
      ...variables,
    };
    execFile(
      process.execPath,
      ['--import', 'tsx', 'office/main.ts', ...words],
      { env },
      (error, out, err) => resolve({ code: error?.code ?? 0, out, err }),
    );
  });

const failure = message => ({ code: 1, out: '', err: expect.stringMatching(message) });

test('imports a file into the emulators, or says in one line what is wrong with it', async () => {
  const emulator = ['--emulator', process.env.GOOGLE_CLOUD_PROJECT];
  const [imported, refused] = await Promise.all([
    office([...emulator, 'import', 'workshops', good]),
    office(['import', 'workshops', saved('bad.csv', 'code,name\nW2,'), ...emulator]),
  ]);
  expect(imported).toMatchObject({
    code: 0,
    out: 'workshops: 1 added, 0 changed, 0 unchanged.\nColumns not read: "Manager".\n',
  });
  expect(await store.get('workshops', idFor('workshops', 'W1'))).toMatchObject({
    name: 'Plate Shop',
  });
  expect(refused).toEqual(
    failure(/^.*bad.csv: Line 2, column "name": the cell is empty. Nothing was written.\n$/),
  );
});

test('says so when no emulator answers', async () => {
  const deaf = createServer(socket => socket.resetAndDestroy());
  await new Promise(resolve => deaf.listen(0, '127.0.0.1', resolve));
  const FIRESTORE_EMULATOR_HOST = `127.0.0.1:${deaf.address().port}`;
  const result = await office(['--emulator', 'import', 'workshops', good], {
    FIRESTORE_EMULATOR_HOST,
  });
  deaf.close();
  expect(result).toEqual(failure(/^No emulator answers at 127.*\n$/));
});

test('says so when there is no project, or no credentials for it', async () => {
  const GOOGLE_CLOUD_PROJECT = config.projectId || 'demo-nowhere';
  const [unset, named] = await Promise.all([
    office(['import', 'workshops', good]),
    office(['import', 'workshops', good], { GOOGLE_CLOUD_PROJECT }),
  ]);
  expect(named).toEqual(failure(/^Could not sign in .* application-default login.*\n$/));
  expect(unset).toEqual(
    config.projectId ? named : failure(/^No Firebase project .* --emulator .*\n$/),
  );
});
