import { X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import type { MachineSettings } from '../config';
import { messageOf } from '../failure';
import { folderLink } from './folder';
import { ftpLink } from './ftp';
import type { Link } from './link';

export type { Link, MachineStorage } from './link';

function readCertificate(path: string, machineCode: string): Buffer {
  try {
    const bytes = readFileSync(path);
    const certificate = new X509Certificate(bytes);
    // TLS accepts only PEM, and Windows exports DER by default. A PEM file may hold a chain.
    return bytes.includes('-----BEGIN') ? bytes : Buffer.from(certificate.toString());
  } catch (error) {
    throw new Error(`${machineCode}: cannot read certificate ${path} (${messageOf(error)})`);
  }
}

/** Resolves local paths against `baseDirectory`, since a service's working directory is arbitrary. */
export function createLink(machine: MachineSettings, baseDirectory: string): Link {
  if (machine.link === 'folder') return folderLink(resolve(baseDirectory, machine.path));
  if (machine.link === 'ftp' || !machine.certificate) return ftpLink(machine);
  const certificatePath = resolve(baseDirectory, machine.certificate);
  return ftpLink(machine, readCertificate(certificatePath, machine.code));
}
