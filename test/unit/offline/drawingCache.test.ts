import { createMemoryFileStore } from '@dev/memoryStorage';
import { createDrawingCache } from '@/services/drawingCache';
import { createLocalMediaStore } from '../../support/localMediaStore';

const DRAWING_BYTES = 100;

const buildKey = name => ({ record: 'nestingJobs', id: name, field: 'drawingKey', content: name });

let remoteStore;
let files;
let limitBytes;
let cache;

const openCache = () => createDrawingCache(remoteStore, files, () => limitBytes);
const listCachedNames = async () => (await files.list('drawings')).map(file => file.name).sort();

async function downloadInOrder(...names) {
  for (const name of names) await cache.download(buildKey(name));
}

beforeEach(async () => {
  remoteStore = createLocalMediaStore(createMemoryFileStore());
  for (const name of ['a', 'b', 'c']) {
    await remoteStore.put(buildKey(name), Buffer.alloc(DRAWING_BYTES, name));
  }
  files = createMemoryFileStore();
  limitBytes = 2 * DRAWING_BYTES;
  cache = openCache();
});

test('a cached drawing is read without the remote store', async () => {
  await downloadInOrder('a');
  await remoteStore.evict(buildKey('a'));
  expect(await cache.get(buildKey('a'))).toEqual(Buffer.alloc(DRAWING_BYTES, 'a'));
});

test('the least recently used drawing is evicted first', async () => {
  await downloadInOrder('a', 'b', 'a', 'c');
  expect(await listCachedNames()).toEqual(['a', 'c']);
});

test('the usage order survives a restart', async () => {
  await downloadInOrder('a', 'b', 'a');
  cache = openCache();
  await downloadInOrder('c');
  expect(await listCachedNames()).toEqual(['a', 'c']);
});

test('lowering the limit evicts at once', async () => {
  await downloadInOrder('a', 'b');
  limitBytes = DRAWING_BYTES;
  await cache.trim();
  expect(await listCachedNames()).toEqual(['b']);
});

test('a drawing larger than the limit evicts nothing', async () => {
  await remoteStore.put(buildKey('large'), Buffer.alloc(limitBytes + 1));
  await downloadInOrder('a', 'large');
  expect(await listCachedNames()).toEqual(['a']);
});

test('eviction never removes a queued photo', async () => {
  await files.writeText('users/u1/photos/p1', 'photo');
  limitBytes = 0;
  await cache.trim();
  expect(await files.readText('users/u1/photos/p1')).toBe('photo');
});

test('evict removes only the local copy', async () => {
  await downloadInOrder('a');
  await cache.evict(buildKey('a'));
  expect(await listCachedNames()).toEqual([]);
  expect(await remoteStore.get(buildKey('a'))).toHaveLength(DRAWING_BYTES);
});

describe('on a full disk', () => {
  beforeEach(() => {
    files.writeBytes = () => Promise.reject(new Error('ENOSPC'));
  });

  test('get still returns the drawing', async () => {
    expect(await cache.get(buildKey('a'))).toHaveLength(DRAWING_BYTES);
  });

  test('download rejects', async () => {
    await expect(cache.download(buildKey('a'))).rejects.toThrow('ENOSPC');
  });
});
