import { skipToken, useQuery } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import { useEffect, useEffectEvent, useState } from 'react';
import { within } from '@api/unanswered';
import { decodeDrawing } from '@core/drawing/codec';
import type { Drawing } from '@core/drawing/types';
import type { NestingJob, Part } from '@core/jobs/records';
import type { MediaKey } from '@core/media/calls';
import { queryClient } from '@/lib';
import { drawings, jobDrawingKey } from '@/services/drawings';
import { isOffline, useConnection } from '@/stores';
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
/** Enough for a cache read. On Wi-Fi with no uplink, a download would hang for two minutes. */
const OFFLINE_TIMEOUT_MS = 8000;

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

async function loadArtwork(key: MediaKey, picture: NestingJob['picture']): Promise<Artwork> {
  const request = drawings().get(key);
  const bytes = await (isOffline() ? within(OFFLINE_TIMEOUT_MS, request) : request);
  try {
    return picture ? pictureFrom(bytes, picture) : decodeDrawing(bytes);
  } catch {
    throw new DamagedDrawing();
  }
}

function useArtwork(key: MediaKey | null, picture: NestingJob['picture']): ArtworkLoad {
  const queryKey = ['artwork', key?.content];
  const query = useQuery({
    queryKey,
    queryFn: key ? () => loadArtwork(key, picture) : skipToken,
    staleTime: Infinity,
    // Each mount reads the file cache again, which updates its LRU order.
    gcTime: 0,
    structuralSharing: false,
  });
  // A reset also replaces a request that is still hanging on the lost connection.
  const restartDownload = useEffectEvent(() => {
    if (!query.data) void queryClient.resetQueries({ queryKey });
  });
  useEffect(
    () =>
      useConnection.subscribe(({ status }, previous) => {
        if (status === 'online' && previous.status === 'offline') restartDownload();
      }),
    [],
  );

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
