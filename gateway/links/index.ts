import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import type { MachineSettings } from '../config';
import { folderLink } from './folder';
import { ftpLink } from './ftp';
import type { Link } from './link';

export type { Link, MachineStorage } from './link';

/** Paths on this PC are taken from `base`, since a service starts in any folder. */
export function linkTo(machine: MachineSettings, base: string): Link {
  if (machine.link === 'folder') return folderLink(resolve(base, machine.path));
  if (machine.link === 'ftp' || !machine.certificate) return ftpLink(machine);
  return ftpLink(machine, readFileSync(resolve(base, machine.certificate)));
}
