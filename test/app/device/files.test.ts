import { disk } from './native/disk';
import { Platform } from 'react-native';
import { createFileStore } from '@/device/phone/files';

describe.each(['android', 'ios'] as const)('files on %s', platform => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  test('text and bytes come back whole after a restart', async () => {
    const everyByte = Uint8Array.from({ length: 256 }, (_, index) => index);
    await createFileStore().writeText('ann/queue/1.json', '余料 400×300 🔥');
    await createFileStore().writeBytes('drawings/ab12', everyByte);

    const files = createFileStore();
    expect(await files.readText('ann/queue/1.json')).toBe('余料 400×300 🔥');
    expect(await files.readBytes('drawings/ab12')).toEqual(everyByte);
  });

  test('what is missing reads as null, lists as empty and can be removed', async () => {
    const files = createFileStore();
    expect(await files.readText('no/file')).toBeNull();
    expect(await files.readBytes('no/file')).toBeNull();
    expect(await files.list('no')).toEqual([]);
    await expect(files.remove('no/file')).resolves.toBeUndefined();
  });

  test('a folder lists its own files, and is removed whole', async () => {
    const files = createFileStore();
    await files.writeText('ann/job', '12345');
    await files.writeText('ann/queue/1', 'deeper');

    const listed = await files.list('ann');
    expect(listed).toEqual([{ name: 'job', size: 5, modifiedAt: expect.closeTo(Date.now(), -6) }]);
    await files.remove('ann');
    expect(disk.everyFile()).toEqual([]);
  });

  test('every file is in a folder that backups skip', async () => {
    await createFileStore().writeText('ann/job', 'N-0412');
    expect(disk.notBackedUp).toHaveLength(1);
    expect(disk.everyFile()).toEqual([expect.stringContaining(`${disk.notBackedUp[0]}/`)]);
  });

  test('a full disk rejects, keeps the old content and wastes no space', async () => {
    const files = createFileStore();
    await files.writeText('job', 'old content');
    disk.full = true;

    await expect(files.writeText('job', 'new content')).rejects.toThrow('ENOSPC');
    expect(await files.readText('job')).toBe('old content');
    expect(disk.everyFile()).toHaveLength(1);
    await files.remove('job');
    expect(disk.everyFile()).toEqual([]);
  });

  test.each([0, 1, 2, 3, 4, 5, 6])('a write cut off at step %i leaves a whole file', async step => {
    const path = 'ann/100% 钢板.json';
    const files = createFileStore();
    await files.writeText(path, 'old content');
    disk.changesLeft = step;
    const possible = await files.writeText(path, 'new content').then(
      () => ['new content'],
      () => ['old content', 'new content'],
    );

    disk.changesLeft = Infinity;
    expect(possible).toContain(await createFileStore().readText(path));
    expect(disk.everyFile()).toHaveLength(1);
  });

  test('work started together happens in the order asked', async () => {
    const files = createFileStore();
    const results = await Promise.all([
      files.writeText('job', 'first'),
      files.writeText('other', 'unrelated'),
      files.writeText('job', 'second'),
      files.readText('job'),
      files.remove('job'),
      files.readText('job'),
      files.readText('other'),
    ]);
    expect(results.slice(3)).toEqual(['second', undefined, null, 'unrelated']);
  });

  test('a path cannot lead out of the store', async () => {
    await expect(createFileStore().writeText('ann/../../x', 'text')).rejects.toThrow('leads out');
    expect(disk.everyFile()).toEqual([]);
  });
});
