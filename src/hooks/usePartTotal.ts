import type { PartTotal } from '@core/flow/records';
import { withQueuedSteps } from '@/services/queuedTotal';
import { useQueueItems } from './useSignedIn';
import { useRecord, type Loadable } from './useSource';

/** A part's total with the user's queued work, other than the item being edited. Null until it is cut. */
export function usePartTotal(
  partId: string | undefined,
  editedId?: string,
): Loadable<PartTotal | null> {
  const { data, error, refetch } = useRecord('partTotals', partId);
  const items = useQueueItems().filter(item => item.input.id !== editedId);
  return { data: data && withQueuedSteps(data, items), error, refetch };
}
