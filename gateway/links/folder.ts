import { join } from 'node:path';
import type { Failure } from '@core/dispatch/records';
import { DeliveryError } from '../failure';
import { startFileThread } from './fileThread';
import type { Link, MachineStorage } from './link';

const FAILURE_BY_CODE: Record<string, Failure | undefined> = {
  ENOSPC: 'storageFull',
  EDQUOT: 'storageFull',
  EROFS: 'writeDenied',
  EACCES: 'writeDenied',
  EPERM: 'writeDenied',
};

function explain(error: NodeJS.ErrnoException): never {
  const failure = FAILURE_BY_CODE[error.code ?? ''];
  throw failure ? new DeliveryError(failure, error.message) : error;
}

/** A machine whose storage is a folder on this PC, usually a mounted share. */
export function folderLink(folder: string): Link {
  const { call, stop } = startFileThread();
  const pathOf = (name: string) => join(folder, name);
  const storage: MachineStorage = {
    list: () => call('readdirSync', folder),
    read: name => call('readFileSync', pathOf(name)),
    write: (name, bytes) =>
      call('writeFileSync', pathOf(name), bytes, { flag: 'wx', flush: true }).catch(explain),
    rename: (from, to) => call('renameSync', pathOf(from), pathOf(to)).catch(explain),
    remove: name => call('unlinkSync', pathOf(name)),
  };
  return { visit: work => work(storage), close: stop };
}
