import { X509Certificate } from 'node:crypto';
import { Readable, Writable } from 'node:stream';
import { checkServerIdentity, type ConnectionOptions } from 'node:tls';
import { Client, FTPError, type AccessOptions } from 'basic-ftp';
import type { Failure } from '@core/dispatch/records';
import type { FtpSettings } from '../config';
import { DeliveryError } from '../failure';
import type { Link, MachineStorage } from './link';

const SILENCE_LIMIT_MS = 20_000;

const FAILURE_BY_REPLY: Record<number, Failure | undefined> = {
  450: 'writeDenied',
  451: 'writeDenied',
  452: 'storageFull',
  532: 'writeDenied',
  550: 'writeDenied',
  552: 'storageFull',
  553: 'writeDenied',
};

function explain(error: Error): never {
  const failure = error instanceof FTPError && FAILURE_BY_REPLY[error.code];
  throw failure ? new DeliveryError(failure, error.message) : error;
}

/** A control's own certificate seldom names its address, so being that very certificate is enough. */
function trusting(certificate: Buffer): ConnectionOptions {
  const { fingerprint256 } = new X509Certificate(certificate);
  return {
    ca: certificate,
    checkServerIdentity: (host, shown) =>
      shown.fingerprint256 === fingerprint256 ? undefined : checkServerIdentity(host, shown),
  };
}

function accessOptions(settings: FtpSettings, certificate?: Buffer): AccessOptions {
  const { host, user, password } = settings;
  const secure = settings.link === 'ftps' && (settings.implicit ? 'implicit' : true);
  const port = settings.port ?? (secure === 'implicit' ? 990 : 21);
  return {
    host,
    port,
    user,
    password,
    secure,
    secureOptions: certificate && trusting(certificate),
  };
}

const storageOn = (client: Client): MachineStorage => ({
  list: async () => (await client.list()).map(({ name }) => name),
  async read(name) {
    const chunks: Buffer[] = [];
    const collector = new Writable({
      write(chunk, _, done) {
        chunks.push(chunk);
        done();
      },
    });
    await client.downloadTo(collector, name);
    return Buffer.concat(chunks);
  },
  async write(name, bytes) {
    await client.uploadFrom(Readable.from([bytes]), name).catch(explain);
  },
  async rename(from, to) {
    await client.rename(from, to).catch(explain);
  },
  async remove(name) {
    await client.remove(name);
  },
});

/** A machine that runs an FTP or FTPS server. Transfers are binary, so line ends stay as they are. */
export function ftpLink(settings: FtpSettings, certificate?: Buffer): Link {
  const access = accessOptions(settings, certificate);
  return {
    async visit(work, signal) {
      const client = new Client(SILENCE_LIMIT_MS);
      const hangUp = () => client.close();
      signal.addEventListener('abort', hangUp);
      try {
        await client.access(access);
        if (settings.path) await client.cd(settings.path);
        return await work(storageOn(client));
      } finally {
        signal.removeEventListener('abort', hangUp);
        hangUp();
      }
    },
  };
}
