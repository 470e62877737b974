import {
  DocumentDirectoryPath,
  exists,
  LibraryDirectoryPath,
  mkdir,
  moveFile,
  readDir,
  unlink,
  writeFile,
  type EncodingT,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';

/** Library on iOS and the app's files on Android: private, and never emptied by the system. */
const HOME = `${LibraryDirectoryPath ?? DocumentDirectoryPath}/Torchside`;
const FILES = `${HOME}/files`;
const SET_ASIDE = `${HOME}/set-aside`;
const DRAFT = `${HOME}/draft`;

/** Where a path of the FileStore is on the phone. */
export function locate(path: string): string {
  if (path.split('/').includes('..')) throw new Error(`"${path}" leads out of the app's files.`);
  return `${FILES}/${path}`;
}

/** Makes the folder, and clears up after a write that failed or was cut off. */
export async function prepareFolder(): Promise<void> {
  if (await exists(DRAFT)) await unlink(DRAFT);
  if (!(await exists(SET_ASIDE))) {
    // Android's backups are turned off in its manifest.
    await mkdir(HOME, { NSURLIsExcludedFromBackupKey: true });
    await mkdir(SET_ASIDE);
  }
  for (const old of await readDir(SET_ASIDE)) {
    const place = locate(decodeURIComponent(old.name));
    if (await exists(place)) await unlink(old.path);
    else await moveFile(old.path, place);
  }
}

/** Leaves the old content or the new, wherever it is cut off. Only one may run at a time. */
export async function replaceFile(path: string, content: string, encoding: EncodingT) {
  const place = locate(path);
  await mkdir(place.slice(0, place.lastIndexOf('/')));
  await writeFile(DRAFT, content, encoding);

  // Android moves a file onto another in one step. iOS refuses to.
  if (Platform.OS === 'android' || !(await exists(place))) return moveFile(DRAFT, place);

  const aside = `${SET_ASIDE}/${encodeURIComponent(path)}`;
  await moveFile(place, aside);
  await moveFile(DRAFT, place);
  await unlink(aside);
}
