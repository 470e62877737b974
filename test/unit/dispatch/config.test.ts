import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { instanceIdOf, readConfig } from '@gateway/config';

const folder = mkdtempSync(join(tmpdir(), 'torchside-config-'));
afterAll(() => rmSync(folder, { recursive: true }));

const plasma = { code: 'PL-1', link: 'folder', path: '\\\\pl1\\programs' };
const laser = { code: 'LS-1', link: 'ftp', host: 'laser.invalid' };
const config = {
  project: { apiKey: 'key', projectId: 'steel', region: 'us-central1' },
  login: { email: 'gateway@steel.test', password: 'hunter2' },
  machines: [plasma, laser],
};

function saved(text, name = 'gateway.json') {
  writeFileSync(join(folder, name), text);
  return join(folder, name);
}

test('reads a file as Notepad saves it', () => {
  const text = `\ufeff${JSON.stringify(config, null, 2).replaceAll('\n', '\r\n')}`;
  expect(readConfig(saved(text))).toEqual(config);
});

test.each([
  ['a misspelt key', [{ ...laser, pasword: 'x' }], /"pasword"[^]*machines\[0]/],
  ['an unknown link', [{ ...laser, link: 'sftp' }], /machines\[0]\.link/],
  ['an address for a host', [{ ...laser, host: 'ftp://laser.invalid/nc' }], /without ftp:/],
  ['a machine listed twice', [plasma, { ...laser, code: 'pl-1' }], /pl-1 is listed twice/],
  ['no machines', [], /machines/],
])('names the place of %s', (_, machines, message) => {
  expect(() => readConfig(saved(JSON.stringify({ ...config, machines })))).toThrow(message);
});

test('names the line of a lone backslash, and never quotes a password', () => {
  expect(() => readConfig(saved('{\n"path": "C:\\programs"\n}'))).toThrow(/JSON at line 2/);
  expect(() => readConfig(saved('{ "password": hunter2 }'))).toThrow(/^(?!.*hunter2).*not valid/);
});

test('a gateway keeps its id over restarts, and a copy of its file gets another', () => {
  const id = instanceIdOf(saved('{}'));
  expect(instanceIdOf(saved('{ "edited": true }'))).toBe(id);
  expect(instanceIdOf(saved('{}', 'copy.json'))).not.toBe(id);
});
