import type { CallInput } from '@core/calls';
import type { Facts, Reason } from '@core/refusal';
import type { Instant } from '@core/shop/time';

export const QUEUED_CALLS = [
  'confirmDataTransfer',
  'submitCutReport',
  'submitProcessReport',
  'submitInspection',
] as const;

export type QueuedCall = (typeof QUEUED_CALLS)[number];

/** A submission as a form hands it over. Its input holds its client id and its author. */
export type Work<Call extends QueuedCall = QueuedCall> = {
  [Name in Call]: {
    call: Name;
    input: CallInput<Name>;
    /** The job or part number, by which Offline Data names it. */
    subject: string;
  };
}[Call];

export type QueueItem<Call extends QueuedCall = QueuedCall> = Work<Call> & {
  order: number;
  savedAt: Instant;
  syncState: 'pending' | 'synced' | 'failed';
  /** It was sent and no answer came, so the server may have it. */
  inDoubt: boolean;
  hasPhoto: boolean;
  refusal: { reason: Reason; facts: Facts } | null;
};

export const isUnsent = (item: QueueItem) => item.syncState !== 'synced';

/** Changing what may have been committed could only be refused, or count twice. */
export const isEditable = (item: QueueItem) => isUnsent(item) && !item.inDoubt;

export const jobOf = ({ input }: Work) => ('jobId' in input ? input.jobId : null);

/** Whether the server can take `item` only after `earlier`. */
function dependsOn(item: Work, earlier: Work): boolean {
  switch (earlier.call) {
    case 'confirmDataTransfer':
      return jobOf(item) === earlier.input.jobId;
    case 'submitCutReport':
      return (
        item.call === 'submitProcessReport' &&
        earlier.input.lines.some(line => line.partId === item.input.partId)
      );
    case 'submitProcessReport':
      return (
        item.call === 'submitInspection' &&
        item.input.partId === earlier.input.partId &&
        item.input.step === earlier.input.step
      );
    case 'submitInspection':
      return false;
  }
}

/** The pending items that no failed one holds back, in order. */
export function readyToSend(items: QueueItem[]): QueueItem[] {
  const stuck: QueueItem[] = [];
  const ready: QueueItem[] = [];
  for (const item of items.filter(isUnsent)) {
    const held = item.syncState === 'failed' || stuck.some(earlier => dependsOn(item, earlier));
    (held ? stuck : ready).push(item);
  }
  return ready;
}
