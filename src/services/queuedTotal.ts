import type { PartTotal } from '@core/flow/records';
import { whyNotInspect, whyNotReport, withInspection, withReport } from '@core/flow/steps';
import type { QueueItem } from './queue';

/** A reply and the total's update come in either order, and a saved total may be days old. */
function isYetToCount({ input, syncState, savedAt }: QueueItem, total: PartTotal) {
  if (!('partId' in input) || input.partId !== total.id) return false;
  if (total.latestWorkIds.includes(input.id)) return false;
  return syncState === 'pending' || (syncState === 'synced' && savedAt > total.updatedAt);
}

/** Lays the user's queued reports and inspections over a part's total, but none that won't fit. */
export function withQueuedSteps(total: PartTotal, items: QueueItem[]): PartTotal {
  for (const item of items) {
    if (!isYetToCount(item, total)) continue;
    if (item.call === 'submitProcessReport' && !whyNotReport(total, item.input)) {
      total = withReport(total, item.input);
    } else if (item.call === 'submitInspection' && !whyNotInspect(total, item.input)) {
      total = withInspection(total, item.input);
    }
  }
  return total;
}
