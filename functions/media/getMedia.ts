import type { MediaPlace } from '@core/media/calls';
import { Refusal } from '@core/refusal';
import { isPerson } from '@core/shop/access';
import type { User } from '@core/shop/records';
import { loadJob, type Handler } from '../shared';
import { readMedia, store } from '../store';

async function keyAt(place: MediaPlace, caller: User): Promise<string | null> {
  switch (place.record) {
    case 'nestingJobs':
      return (await loadJob(store, place.id, caller))[place.field];
    case 'parts':
      return (await store.need('parts', place.id)).drawingKey;
    case 'inspections':
      return (await store.need('inspections', place.id)).photoKey;
  }
}

export const getMedia: Handler<'getMedia'> = async (input, { caller }) => {
  if (!isPerson(caller) && input.field !== 'programKey') throw new Refusal('notAllowed');
  const key = await keyAt(input, caller);
  const bytes = key ? await readMedia(key) : null;
  if (!bytes) throw new Refusal('notFound');
  return { base64: bytes.toString('base64') };
};
