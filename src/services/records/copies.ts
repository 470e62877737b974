import { v5 as nameBasedUuid } from 'uuid';
import { create } from 'zustand';
import { DAY } from '@core/shop/time';
import { runtime } from '@/lib';
import type { Source } from './sources';

const FORMAT = 1;
/** Far longer than a session may stay offline. */
const KEPT_FOR = 30 * DAY;

type Named = Pick<Source<unknown>, 'from' | 'key'>;

/** The signed-in user's copies of server answers: their folder, and the files in it, oldest first. */
export const useCopies = create(() => ({ folder: '', names: new Set<string>() }));

const prefixOf = (from: string) => `${from.replace(/\/.*\//, '.')}-`;
export const copyName = ({ from, key }: Named) =>
  `${prefixOf(from)}${nameBasedUuid(key, nameBasedUuid.URL)}.json`;

export async function openCopies(userId: string): Promise<void> {
  const { files } = runtime().device;
  const directory = `users/${userId}/copies`;
  const names = new Set<string>();
  // Copies are a cache, so a file error must not block the session or its queue.
  const storedFiles = await files.list(directory).catch(() => []);
  for (const file of storedFiles.sort((a, b) => a.modifiedAt - b.modifiedAt)) {
    if (Date.now() - file.modifiedAt < KEPT_FOR) names.add(file.name);
    else await files.remove(`${directory}/${file.name}`).catch(() => {});
  }
  useCopies.setState({ folder: directory, names });
}

/** A copy that cannot be read is as good as none: the server has the original. */
async function readFile(name: string): Promise<unknown> {
  const { folder, names } = useCopies.getState();
  if (!names.has(name)) return undefined;
  try {
    const stored = JSON.parse((await runtime().device.files.readText(`${folder}/${name}`)) ?? '');
    return stored.format === FORMAT ? stored.value : undefined;
  } catch {
    return undefined;
  }
}

/** Works a source's value out from these copies, taking each record as it was last seen. */
async function workOut<Value>(source: Source<Value>, names: string[]) {
  // A subcollection's other copies belong to other parents.
  if (source.from.includes('/')) return undefined;
  const ofCollection = names.filter(name => name.startsWith(prefixOf(source.from)));
  const records = (await Promise.all(ofCollection.map(readFile))).flat().filter(Boolean);
  const byId = new Map((records as { id: string }[]).map(record => [record.id, record]));
  return source.among([...byId.values()]);
}

/** A source's own copy, with what later copies know of the same records. */
export async function readCopy<Value>(source: Source<Value>): Promise<Value | undefined> {
  const name = copyName(source);
  const own = (await readFile(name)) as Value | undefined;
  if (own === undefined) return undefined;
  const names = [...useCopies.getState().names];
  return (await workOut(source, names.slice(names.indexOf(name)))) ?? own;
}

/** For a source that has no copy of its own, such as a search. */
export const readFromOtherCopies = <Value>(source: Source<Value>) =>
  workOut(source, [...useCopies.getState().names]);

// Writes go one at a time, so that an older answer never lands on top of a newer one.
let lastWrite: Promise<unknown> = Promise.resolve();

export async function saveCopy<Value>(source: Source<Value>, value: Value): Promise<void> {
  if (!source.kept) return;
  const { folder } = useCopies.getState();
  const name = copyName(source);
  const write = () =>
    runtime().device.files.writeText(
      `${folder}/${name}`,
      JSON.stringify({ format: FORMAT, value }),
    );
  await (lastWrite = lastWrite.then(write, write));

  useCopies.setState(copies => {
    if (copies.folder !== folder) return copies;
    const names = new Set(copies.names);
    names.delete(name);
    return { names: names.add(name) };
  });
}
