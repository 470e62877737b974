import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

export const getCertificatePaths = directory => ({
  certificatePath: join(directory, 'certificate.pem'),
  keyPath: join(directory, 'key.pem'),
});

/** Writes a self-signed certificate and its key. Like a control's, it does not name its host. */
export function createCertificate(directory) {
  const paths = getCertificatePaths(directory);
  const requestArgs = 'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=control'.split(' ');
  const outputArgs = ['-out', paths.certificatePath, '-keyout', paths.keyPath];
  execFileSync('openssl', [...requestArgs, ...outputArgs], { stdio: 'pipe' });
  return paths;
}
