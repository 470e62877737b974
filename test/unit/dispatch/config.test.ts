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

test('reads UTF-16 with a byte order mark', () => {
  const bytes = Buffer.from(`\ufeff${JSON.stringify(config)}`, 'utf16le');
  expect(readConfig(saved(bytes))).toEqual(config);
});

test('rejects a legacy encoding instead of corrupting a path', () => {
  const bytes = Buffer.from('{ "path": "Größe" }', 'latin1');
  expect(() => readConfig(saved(bytes))).toThrow('is not UTF-8');
});

test('rejects a path whose single backslashes were parsed as JSON escapes', () => {
  const json = JSON.stringify({ ...config, machines: [{ ...plasma, path: 'C:\nc\torch' }] });
  expect(() => readConfig(saved(json))).toThrow('Write each \\ in a path');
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
