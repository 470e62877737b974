import type { User } from '@core/shop/records';
import { operatesIn } from '@core/shop/access';
import type { ConfirmedPlate } from '@core/transfer/records';
import { correctionObstacle } from '@core/transfer/rules';
import { newId } from '@/lib';
import { isEditable } from '@/services/queue';
import type { QueuedJob } from '@/services/queuedJob';
import type { QueuedTransfer } from '@/services/transferSources';

/** What the form is for. It is settled when the screen opens, since saving changes the job. */
export interface Draft {
  id: string;
  /** The entry in the queue that is being edited. */
  queued: QueuedTransfer['input'] | null;
  /** The entry that stands, where this one is to replace it. */
  corrects: ConfirmedPlate | null;
  supersedes: string | null;
  /** Why there is no form for this user. */
  obstacle: 'notAllowed' | 'supervisorCorrects' | 'jobClosed' | null;
}

export function openDraft({ job, unsent }: QueuedJob, user: User, queuedId?: string): Draft {
  // An entry that never left the phone is edited, not corrected. A refused one would hold back the next.
  const editable = unsent.filter(isEditable).filter(item => item.call === 'confirmDataTransfer');
  const queued =
    (editable.find(item => item.input.id === queuedId) ?? editable.at(-1))?.input ?? null;
  const draft = { id: queued?.id ?? newId(), queued, corrects: null, obstacle: null };

  const isUnsent = (id: string) => unsent.some(item => item.input.id === id);
  if (queued && (!job.plate || isUnsent(job.plate.id))) {
    return { ...draft, supersedes: queued.supersedes ?? null };
  }
  if (job.plate) {
    // An edited entry keeps its place in the queue, ahead of the reports that wait for it.
    const reportIds = job.reportIds.filter(id => !(queued && isUnsent(id)));
    const obstacle = correctionObstacle({ ...job, reportIds }, user);
    return { ...draft, corrects: job.plate, supersedes: job.plate.id, obstacle };
  }
  if (job.status === 'closed') return { ...draft, supersedes: null, obstacle: 'jobClosed' };
  const obstacle = operatesIn(user, job.assignedWorkshopId) ? null : 'notAllowed';
  return { ...draft, supersedes: null, obstacle };
}
