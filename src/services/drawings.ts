import type { NestingJob } from '@core/jobs/records';
import type { MediaKey } from '@core/media/calls';
import { runtime } from '@/lib';
import { useSettings } from '@/stores';
import { createDrawingCache, MEGABYTE, type DrawingCache } from './drawingCache';

export const cacheLimitBytes = () => useSettings.getState().cacheLimitMb * MEGABYTE;

let cache: DrawingCache | undefined;

/** The MediaStore that screens read: the device's cache, held to the limit in Settings. */
export const drawings = () =>
  (cache ??= createDrawingCache(runtime().media, runtime().device.files, cacheLimitBytes));

export async function setCacheLimit(cacheLimitMb: number): Promise<void> {
  useSettings.setState({ cacheLimitMb });
  await drawings().trim();
}

export const jobDrawingKey = (job: NestingJob): MediaKey => ({
  record: 'nestingJobs',
  id: job.id,
  field: 'drawingKey',
  content: job.drawingKey,
});
