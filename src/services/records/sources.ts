import * as firestore from 'firebase/firestore';
import type { Collection, Collections } from '@core/collections';
import type { Query } from '@core/query';
import { runtime } from '@/lib';
import { runLocally } from './runLocally';

type Stop = () => void;

/** Something that a screen reads from Firestore, and of which the phone keeps a copy. */
export interface Source<Value> {
  from: Collection;
  key: string;
  /** False for a search, whose copy nobody would ask for again. */
  kept: boolean;
  /** Gives each answer of the server. After `onError` it gives no more. */
  listen(
    onAnswer: (value: Value) => void,
    onError: (error: firestore.FirestoreError) => void,
  ): Stop;
  /** Works the value out from records that were saved for other reasons, if any of them fit. */
  among(records: { id: string }[]): Value | undefined;
}

// Offline, the SDK "succeeds" with an empty result from its cache. Only metadata tells them apart.
const WITH_METADATA = { includeMetadataChanges: true };

export function recordSource<C extends Collection>(
  from: C,
  id: string,
): Source<Collections[C] | null> {
  return {
    from,
    key: `${from}/${id}`,
    kept: true,
    listen: (onAnswer, onError) =>
      firestore.onSnapshot(
        firestore.doc(runtime().db, from, id),
        WITH_METADATA,
        snapshot => {
          if (!snapshot.metadata.fromCache) onAnswer((snapshot.data() as Collections[C]) ?? null);
        },
        onError,
      ),
    among: records => records.find(record => record.id === id) as Collections[C] | undefined,
  };
}

/** The limit of a list's first page. */
export const PAGE_SIZE = 20;

/** No screen reads without a bound. */
type BoundedQuery<C extends Collection> = Query<C> & { limit: number };

export function listSource<C extends Collection>(query: BoundedQuery<C>): Source<Collections[C][]> {
  const { from, where = [], orderBy = [], limit } = query;
  return {
    from,
    key: JSON.stringify([from, where, orderBy, limit]),
    kept: !where.some(([field]) => field === 'search'),
    listen: (onAnswer, onError) =>
      firestore.onSnapshot(
        compile(query),
        WITH_METADATA,
        ({ metadata, docs }) => {
          if (!metadata.fromCache) onAnswer(docs.map(record => record.data() as Collections[C]));
        },
        onError,
      ),
    among(records) {
      const found = runLocally(query, records as Collections[C][]);
      // That none was saved does not mean that there are none.
      return found.length > 0 ? found : undefined;
    },
  };
}

/** The most values that Firestore takes in one `in` condition. */
const IDS_PER_QUERY = 30;

/** Any number of records by id, in no set order. A `key` lets their copy be found without the ids. */
export function recordsSource<C extends Collection>(
  from: C,
  ids: string[],
  {
    where = [],
    key = JSON.stringify([from, ids, where]),
  }: Pick<Query<C>, 'where'> & { key?: string } = {},
): Source<Collections[C][]> {
  const batches = Array.from({ length: Math.ceil(ids.length / IDS_PER_QUERY) }, (_, index) => {
    const some = ids.slice(index * IDS_PER_QUERY, (index + 1) * IDS_PER_QUERY);
    return listSource({ from, where: [['id', 'in', some], ...where], limit: IDS_PER_QUERY });
  });
  return {
    from,
    key,
    kept: ids.length > 0,
    listen(onAnswer, onError) {
      const answers = new Map<number, Collections[C][]>();
      const answerIfWhole = () => {
        if (answers.size === batches.length) onAnswer([...answers.values()].flat());
      };
      const stops = batches.map((batch, index) =>
        batch.listen(records => {
          answers.set(index, records);
          answerIfWhole();
        }, onError),
      );
      answerIfWhole();
      return () => stops.forEach(stop => stop());
    },
    among(records) {
      const found = records.filter(record => ids.includes(record.id)) as Collections[C][];
      return found.length === ids.length ? found : undefined;
    },
  };
}

export function compile<C extends Collection>({ from, where, orderBy, limit }: Query<C>) {
  return firestore.query(
    firestore.collection(runtime().db, from),
    ...(where ?? []).map(condition => firestore.where(...condition)),
    ...(orderBy ?? []).map(order => firestore.orderBy(...order)),
    ...(limit ? [firestore.limit(limit)] : []),
  );
}
