import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { NativeModules, Platform } from 'react-native';

/** The native half of react-native-fs on a real folder, with each platform's way of moving. */
export const disk = {
  root: fs.mkdtempSync(path.join(os.tmpdir(), 'torchside-phone-')),
  notBackedUp: [] as string[],
  full: false,
  /** Counts down the changes that the disk still takes before the app is killed. */
  changesLeft: Infinity,
  everyFile: () =>
    fs
      .readdirSync(disk.root, { recursive: true, withFileTypes: true })
      .filter(entry => entry.isFile())
      .map(entry => path.join(entry.parentPath, entry.name)),
};

function change() {
  if (disk.changesLeft-- <= 0) throw new Error('killed');
}

NativeModules.ReactNativeFs = {
  getConstants: () => ({ DocumentDirectoryPath: disk.root, FileTypeRegular: 'file' }),
  exists: async place => fs.existsSync(place),
  readFile: async place => fs.readFileSync(place, 'base64'),
  readDir: async folder =>
    fs.readdirSync(folder).map(name => {
      const place = path.join(folder, name);
      const stats = fs.statSync(place);
      const type = stats.isFile() ? 'file' : 'folder';
      return { name, path: place, size: stats.size, mtime: stats.mtimeMs / 1000, type };
    }),
  async mkdir(folder, options) {
    change();
    fs.mkdirSync(folder, { recursive: true });
    if (options.NSURLIsExcludedFromBackupKey) disk.notBackedUp.push(folder);
  },
  async writeFile(place, base64) {
    change();
    fs.writeFileSync(place, base64.slice(0, 4), 'base64');
    if (disk.full) throw new Error('ENOSPC (No space left on device)');
    change();
    fs.writeFileSync(place, base64, 'base64');
  },
  async moveFile(from, to) {
    change();
    if (Platform.OS === 'ios' && fs.existsSync(to)) throw new Error('An item already exists.');
    fs.renameSync(from, to);
  },
  async unlink(place) {
    change();
    fs.rmSync(place, { recursive: true });
  },
};

afterEach(() => {
  fs.rmSync(disk.root, { recursive: true });
  fs.mkdirSync(disk.root);
  Object.assign(disk, { notBackedUp: [], full: false, changesLeft: Infinity });
});

afterAll(() => fs.rmSync(disk.root, { recursive: true }));
