import { spawn } from 'node:child_process';
import { randomInt, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import { join } from 'node:path';
import { FtpSrv } from 'ftp-srv';
import pino from 'pino';
import { getCertificatePaths } from './certificate';
import { eventually } from './eventually';

const HOST = '127.0.0.1';

async function freePort() {
  const server = createServer().listen(0, HOST);
  await once(server, 'listening');
  const { port } = server.address();
  await new Promise(closed => server.close(closed));
  return port;
}

// Each server serves `root` on loopback, with the certificate from `createCertificate(root)`.
// `getRemotePath` maps a subdirectory of `root` to its path on the server.

export async function startFtpSrv(root) {
  const login = { host: HOST, port: await freePort(), user: 'cnc', password: randomUUID() };
  const { certificatePath, keyPath } = getCertificatePaths(root);
  const server = new FtpSrv({
    url: `ftp://${HOST}:${login.port}`,
    pasv_url: HOST,
    pasv_min: randomInt(20_000, 30_000),
    tls: { key: readFileSync(keyPath), cert: readFileSync(certificatePath) },
    log: pino({ enabled: false }),
  });
  server.on('login', ({ password }, resolve, reject) =>
    password === login.password ? resolve({ root }) : reject(new Error('Login incorrect.')),
  );
  await server.listen();
  return { login, server, getRemotePath: directory => `/${directory}`, stop: () => server.close() };
}

export async function startVsftpd(root, { implicit = false } = {}) {
  const login = { host: HOST, port: await freePort(), user: 'anonymous', password: randomUUID() };
  const { certificatePath, keyPath } = getCertificatePaths(root);
  const settings = {
    listen: 'YES',
    listen_address: HOST,
    listen_port: login.port,
    run_as_launching_user: 'YES',
    // The only kind of login with a password that needs no account on this computer.
    anonymous_enable: 'YES',
    secure_email_list_enable: 'YES',
    email_password_file: join(root, `passwords-${login.port}`),
    anon_root: root,
    write_enable: 'YES',
    anon_upload_enable: 'YES',
    anon_other_write_enable: 'YES',
    anon_world_readable_only: 'NO',
    // A client that forgot binary mode would have its line ends changed.
    ascii_upload_enable: 'YES',
    ssl_enable: 'YES',
    implicit_ssl: implicit ? 'YES' : 'NO',
    allow_anon_ssl: 'YES',
    rsa_cert_file: certificatePath,
    rsa_private_key_file: keyPath,
  };
  const configFile = join(root, `vsftpd-${login.port}.conf`);
  const lines = Object.entries(settings).map(([name, value]) => `${name}=${value}\n`);
  writeFileSync(configFile, lines.join(''));
  writeFileSync(settings.email_password_file, `${login.password}\n`);

  const vsftpd = spawn(process.env.VSFTPD, [configFile], { stdio: 'ignore' });
  await eventually(async () => {
    const probe = connect(login.port, HOST);
    await once(probe, 'connect').finally(() => probe.destroy());
  });
  return {
    login,
    getRemotePath: directory => join(root, directory),
    stop: () => vsftpd.kill('SIGKILL'),
  };
}
