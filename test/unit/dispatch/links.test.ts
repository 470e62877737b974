import { randomBytes, randomUUID, X509Certificate } from 'node:crypto';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Writable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { failureOf } from '@gateway/failure';
import { hashOf } from '@gateway/hash';
import { createLink } from '@gateway/links';
import { MachineLine } from '@gateway/machineLine';
import { timeLimit } from '@gateway/patience';
import { createCertificate } from '../../support/certificate';
import { startFtpSrv, startVsftpd } from '../../support/ftpServers';

const root = fs.mkdtempSync(join(tmpdir(), 'torchside-links-'));
const { certificatePath } = createCertificate(root);
afterAll(() => fs.rmSync(root, { recursive: true }));
// ftp-srv leaves a 1 s timer for each closed connection, which Jest would report as a leak.
afterAll(() => sleep(1_000));

const bytes = Buffer.concat([Buffer.from('G21\r\nM3\nM5\r\x1a'), randomBytes(300_000)]);
const program = { fileName: 'N-0412.NC', programKey: hashOf(bytes), bytes };

const lines = [];
afterEach(() => lines.splice(0).forEach(line => line.close()));

/** An empty folder behind the link. `meddle` replaces steps of the machine's storage. */
function aMachine(server, settings, meddle = () => ({})) {
  const name = randomUUID();
  const folder = join(root, name);
  fs.mkdirSync(folder);
  const link = createLink({ ...server.login, path: server.getRemotePath(name), ...settings }, root);
  const visit = (work, signal) => link.visit(real => work({ ...real, ...meddle(real) }), signal);
  const line = new MachineLine('PL-1', { ...link, visit }, 'instance');
  lines.push(line);

  const hashOfFile = file => [file, hashOf(fs.readFileSync(join(folder, file)))];
  return {
    line,
    folder,
    put: (file, content) => fs.writeFileSync(join(folder, file), content),
    files: () => Object.fromEntries(fs.readdirSync(folder).map(hashOfFile)),
    send: (limit = timeLimit(30_000)) => line.deliver(program, limit).then(() => 'ok', failureOf),
  };
}

const localFolder = () => ({ getRemotePath: name => name, stop() {} });
const ftps = { link: 'ftps', certificate: certificatePath };
const onVsftpd = [
  ['FTP on vsftpd', startVsftpd, { link: 'ftp' }],
  ['FTPS on vsftpd', startVsftpd, ftps],
  ['implicit FTPS on vsftpd', startVsftpd, { ...ftps, implicit: true }],
];

describe.each([
  ['a folder', localFolder, { link: 'folder' }],
  ['FTP', startFtpSrv, { link: 'ftp' }],
  ['FTPS', startFtpSrv, ftps],
  ...(process.env.VSFTPD ? onVsftpd : []),
])('delivery over %s', (_, start, settings) => {
  let server;
  beforeAll(async () => (server = await start(root, settings)));
  afterAll(() => server.stop());

  test('stores every byte, and gives the final name last', async () => {
    let beforeRename;
    const machine = aMachine(server, settings, real => ({
      rename(from, to) {
        beforeRename = Object.keys(machine.files());
        return real.rename(from, to);
      },
    }));
    expect(await machine.send()).toBe('ok');
    expect(beforeRename).toEqual([expect.stringMatching(/^\w{8}\.TMP$/)]);
    expect(machine.files()).toEqual({ 'N-0412.NC': program.programKey });
  });

  test('finds the same file already there, and writes nothing', async () => {
    const write = jest.fn();
    const machine = aMachine(server, settings, () => ({ write }));
    machine.put('N-0412.NC', bytes);
    expect(await machine.send()).toBe('ok');
    expect(write).not.toHaveBeenCalled();
  });

  test('leaves a different file alone, whatever its letter case', async () => {
    const machine = aMachine(server, settings);
    machine.put('n-0412.nc', 'edited at the control');
    expect(await machine.send()).toBe('nameTaken');
    expect(machine.files()).toEqual({ 'n-0412.nc': hashOf('edited at the control') });
  });

  test('leaves alone a file that takes the name during the transfer', async () => {
    const machine = aMachine(server, settings, real => ({
      write: (...file) => real.write(...file).then(() => machine.put('N-0412.NC', 'from a stick')),
    }));
    expect(await machine.send()).toBe('nameTaken');
    expect(machine.files()).toEqual({ 'N-0412.NC': hashOf('from a stick') });
  });

  test('removes a copy that reads back wrong', async () => {
    const machine = aMachine(server, settings, real => ({
      write: (name, whole) => real.write(name, whole.subarray(0, -1)),
    }));
    expect(await machine.send()).toBe('corrupted');
    expect(machine.files()).toEqual({});
  });

  test('gives no final name once the PC has slept past the deadline', async () => {
    const machine = aMachine(server, settings);
    const longAgo = jest.spyOn(Date, 'now').mockReturnValue(0);
    const limit = timeLimit(30_000);
    longAgo.mockRestore();
    expect(await machine.send(limit)).toBe('noAnswer');
    expect(machine.files()).toEqual({});
  });

  test('clears away its own half file when the link is back', async () => {
    let cut = true;
    const dropped = () => Promise.reject(new Error('The link was cut.'));
    const machine = aMachine(server, settings, real => ({
      write: (name, whole) => real.write(name, whole.subarray(0, 1000)).then(dropped),
      remove: cut ? dropped : real.remove,
    }));
    machine.put('T0000000.TMP', 'not ours');
    expect(await machine.send()).toBe('linkLost');
    expect(Object.keys(machine.files())).toHaveLength(2);
    cut = false;
    await machine.line.check();
    expect(Object.keys(machine.files())).toEqual(['T0000000.TMP']);
  });

  test('never creates the folder', async () => {
    const machine = aMachine(server, settings);
    fs.rmdirSync(machine.folder);
    await expect(machine.line.check()).rejects.toThrow();
    expect(await machine.send()).toBe('linkLost');
    expect(fs.existsSync(machine.folder)).toBe(false);
  });

  test('a rehearsal leaves nothing behind', async () => {
    const machine = aMachine(server, settings);
    await machine.line.rehearse();
    expect(machine.files()).toEqual({});
  });
});

describe('an FTP server that', () => {
  let ftp;
  beforeEach(async () => (ftp = await startFtpSrv(root)));
  afterEach(() => ftp.stop());

  test('refuses the password fails the check', async () => {
    const { line } = aMachine(ftp, { link: 'ftp', password: 'wrong' });
    await expect(line.check()).rejects.toThrow('530');
  });

  test('shows an unknown certificate is not given the password', async () => {
    const onLogin = jest.fn();
    ftp.server.on('login', onLogin);
    await expect(aMachine(ftp, { link: 'ftps' }).line.check()).rejects.toThrow(/self.signed/);
    expect(onLogin).not.toHaveBeenCalled();
  });

  test('has its certificate configured in DER format passes the check', async () => {
    const derPath = join(root, 'certificate.cer');
    fs.writeFileSync(derPath, new X509Certificate(fs.readFileSync(certificatePath)).raw);
    const { line } = aMachine(ftp, { link: 'ftps', certificate: derPath });
    await expect(line.check()).resolves.toBeUndefined();
  });

  test('hangs up in the middle of the file loses the link', async () => {
    ftp.server.prependListener('login', ({ connection }) =>
      setImmediate(() => {
        connection.fs.write = () =>
          new Writable({ write: () => connection.commandSocket.destroy() });
      }),
    );
    expect(await aMachine(ftp, { link: 'ftp' }).send()).toBe('linkLost');
  });

  test.each([
    [552, 'storageFull'],
    [550, 'writeDenied'],
  ])('answers an upload with %i gives %s', async (reply, failure) => {
    ftp.server.on('connect', ({ connection }) => {
      const handle = connection.commands.handle.bind(connection.commands);
      connection.commands.handle = line =>
        line.startsWith('STOR') ? connection.reply(reply) : handle(line);
    });
    expect(await aMachine(ftp, { link: 'ftp' }).send()).toBe(failure);
  });
});

test('an invalid certificate is reported with its machine and path', () => {
  fs.writeFileSync(join(root, 'invalid.pem'), 'not a certificate');
  const settings = { code: 'LS-1', link: 'ftps', certificate: 'invalid.pem' };
  expect(() => createLink(settings, root)).toThrow(/^LS-1: cannot read certificate .*invalid\.pem/);
});

test('a name with a path in it is never written', async () => {
  const { line, files } = aMachine(localFolder(), { link: 'folder' });
  const stray = { ...program, fileName: '../N-0412.NC' };
  await expect(line.deliver(stray, timeLimit(30_000))).rejects.toThrow('not a plain file name');
  expect(files()).toEqual({});
});
