import { skipToken, useQuery } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import { useState } from 'react';
import { decodeDrawing } from '@core/drawing/codec';
import type { Drawing } from '@core/drawing/types';
import type { NestingJob, Part } from '@core/jobs/records';
import type { MediaKey } from '@core/media/calls';
import { drawings, jobDrawingKey } from '@/services/drawings';
import type { Loadable } from './useSource';

export interface Picture {
  uri: string;
  width: number;
  height: number;
}

/** What the viewer shows. A picture comes as a drawing that has its extent and nothing else. */
export interface Artwork extends Drawing {
  picture?: Picture;
}

export interface ArtworkLoad extends Loadable<Artwork> {
  /** For a picture, whose damage shows only when the system decodes it. */
  onDamaged(): void;
}

export class DamagedDrawing extends Error {}

/** A picture has no scale. This one stops its zoom where a pixel is a few points wide. */
const MM_PER_PIXEL = 0.1;

function pictureFrom(bytes: Uint8Array, facts: NonNullable<NestingJob['picture']>): Artwork {
  const { type, width, height } = facts;
  return {
    picture: { uri: `data:image/${type};base64,${fromByteArray(bytes)}`, width, height },
    bounds: { minX: 0, minY: 0, maxX: width * MM_PER_PIXEL, maxY: height * MM_PER_PIXEL },
    plate: null,
    ...{ partNos: [], shapes: [], pieces: [] },
    ...{ paths: [], marks: [], bends: [], strays: [], cuts: [], cutLength: 0 },
  };
}

async function load(key: MediaKey, picture: NestingJob['picture']): Promise<Artwork> {
  const bytes = await drawings().get(key);
  try {
    return picture ? pictureFrom(bytes, picture) : decodeDrawing(bytes);
  } catch {
    throw new DamagedDrawing();
  }
}

function useArtwork(key: MediaKey | null, picture: NestingJob['picture']): ArtworkLoad {
  const query = useQuery({
    queryKey: ['artwork', key?.content],
    queryFn: key ? () => load(key, picture) : skipToken,
    staleTime: Infinity,
    // Each opening reads the device's copy again, which is what marks it as recently used.
    gcTime: 0,
    structuralSharing: false,
  });
  const [undecodable, setUndecodable] = useState<Artwork>();
  const failed = query.data !== undefined && query.data === undecodable;
  const error = query.error ?? (failed ? new DamagedDrawing() : null);

  return {
    data: failed ? undefined : query.data,
    error: query.isFetching ? null : error,
    onDamaged: () => setUndecodable(query.data),
    async refetch() {
      if (key && error instanceof DamagedDrawing) await drawings().evict(key);
      await query.refetch();
    },
  };
}

export const useJobArtwork = (job: NestingJob | undefined) =>
  useArtwork(job ? jobDrawingKey(job) : null, job?.picture ?? null);

export function usePartArtwork(part: Part | null | undefined) {
  const key: MediaKey | null = part?.drawingKey
    ? { record: 'parts', id: part.id, field: 'drawingKey', content: part.drawingKey }
    : null;
  return useArtwork(key, null);
}
