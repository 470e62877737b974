import { DeliveryError } from './failure';
import { hashOf } from './hash';
import type { MachineStorage } from './links';
import type { TimeLimit } from './patience';

export interface Program {
  fileName: string;
  /** The job's SHA-256 of it. */
  programKey: string;
  bytes: Uint8Array;
}

const PLAIN_NAME = /^\w[\w-]*\.[A-Za-z0-9]+$/;

/** Refuses where the name is another file's. Most controls take no heed of letter case. */
async function isThere(storage: MachineStorage, { fileName, programKey }: Program) {
  const names = await storage.list();
  for (const name of names.filter(listed => listed.toUpperCase() === fileName.toUpperCase())) {
    if (hashOf(await storage.read(name)) !== programKey) {
      throw new DeliveryError('nameTaken', `A different ${name} is already there.`);
    }
  }
  return names.includes(fileName);
}

/** Stores a program so that its final name never holds anything but the whole, verified file. */
export async function deliver(
  storage: MachineStorage,
  program: Program,
  temporaryName: string,
  limit: TimeLimit,
): Promise<void> {
  const { fileName, programKey, bytes } = program;
  if (!PLAIN_NAME.test(fileName)) {
    throw new DeliveryError('writeDenied', `${fileName} is not a plain file name.`);
  }
  if (await isThere(storage, program)) return;

  let renamed = false;
  try {
    await storage.write(temporaryName, bytes);
    if (hashOf(await storage.read(temporaryName)) !== programKey) {
      throw new DeliveryError('corrupted', 'The file read back is not the file that was written.');
    }
    // A rename replaces what is there, and someone may have used the name during the transfer.
    if (await isThere(storage, program)) return;
    limit.check();
    await storage.rename(temporaryName, fileName);
    renamed = true;
  } finally {
    // If the link is gone, the first check that passes clears the file away.
    if (!renamed) await storage.remove(temporaryName).catch(() => {});
  }
}
