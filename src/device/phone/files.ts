import { exists, readDir, readFile, unlink, type EncodingT } from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';
import type { FileStore } from '../types';
import { locate, prepareFolder, replaceFile } from './privateFolder';

export function createFileStore(): FileStore {
  let last: Promise<unknown> = Promise.resolve();
  let prepared = false;

  /** A write has several steps, so all work takes turns and none sees another's half done. */
  function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = last.then(async () => {
      if (!prepared) await prepareFolder();
      prepared = true;
      return work();
    });
    last = result.catch(() => {
      prepared = false;
    });
    return result;
  }

  /** Android calls any failure to open ENOENT, so only `exists` can say that a file is missing. */
  function ifPresent<Result>(path: string, work: (place: string) => Promise<Result>) {
    return inTurn(async () => {
      const place = locate(path);
      return (await exists(place)) ? work(place) : null;
    });
  }

  function write(path: string, content: string, encoding: EncodingT) {
    return inTurn(() => replaceFile(path, content, encoding));
  }

  return {
    readText: path => ifPresent(path, place => readFile(place, 'utf8')),
    readBytes: path => ifPresent(path, place => readFile(place, 'base64').then(toByteArray)),
    writeText: (path, text) => write(path, text, 'utf8'),
    writeBytes: (path, bytes) => write(path, fromByteArray(bytes), 'base64'),
    async remove(path) {
      await ifPresent(path, unlink);
    },
    async list(folder) {
      const entries = (await ifPresent(folder, readDir)) ?? [];
      return entries
        .filter(entry => entry.isFile())
        .map(({ name, size, mtime }) => ({ name, size, modifiedAt: mtime?.getTime() ?? 0 }));
    },
  };
}
