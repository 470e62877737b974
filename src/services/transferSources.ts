import { within } from '@api/unanswered';
import type { NestingJob } from '@core/jobs/records';
import { OPEN_STATUSES } from '@core/jobs/rules';
import type { Condition } from '@core/query';
import { searchToken } from '@core/search';
import { hasRole } from '@core/shop/access';
import type { User } from '@core/shop/records';
import { readLabel } from '@core/transfer/label';
import { markKey, sameMark } from '@core/transfer/marks';
import { unfinishedWithPlate } from '@core/transfer/rules';
import { jobSource } from './jobSources';
import type { QueueItem } from './queue';
import { listSource, read } from './records';

export type QueuedTransfer = QueueItem<'confirmDataTransfer'>;
type JobName = Pick<NestingJob, 'id' | 'jobNo'>;

const MOST_MATCHES = 20;
const LONGEST_NAME = 200;
/** The server checks again, so a slow network need not keep the operator waiting. */
const PLATE_LOOKUP_MS = 2_000;

/** Asks the server each time, or the saved jobs when offline. */
function lookUpJobs(user: User, ...where: Condition<'nestingJobs'>[]) {
  if (!hasRole(user, 'supervisor')) where.push(['assignedWorkshopId', '==', user.workshopId]);
  return read({ ...listSource({ from: 'nestingJobs', where, limit: MOST_MATCHES }), kept: false });
}

const pendingOf = (queued: QueuedTransfer[]) => queued.filter(item => item.syncState === 'pending');

const jobsAwaitingPlate = (plateId: string, queued: QueuedTransfer[]): JobName[] =>
  pendingOf(queued)
    .filter(({ input }) => sameMark(input.plateId, plateId))
    .map(({ input, subject }) => ({ id: input.jobId, jobNo: subject }));

/** The server may have named a job that this phone cannot see. */
function jobNamedInRefusal(plateId: string, queued: QueuedTransfer[]): string | null {
  const refused = queued.find(
    ({ input, refusal }) => refusal?.reason === 'plateInUse' && sameMark(input.plateId, plateId),
  );
  return refused?.refusal ? String(refused.refusal.facts.jobNo) : null;
}

/** The number of another unfinished job that has this plate, as far as this phone can tell. */
export async function otherJobWithPlate(
  { plateId, jobId }: QueuedTransfer['input'],
  user: User,
  queued: QueuedTransfer[],
): Promise<string | null> {
  const lookUp = lookUpJobs(user, ...unfinishedWithPlate(plateId));
  const known = await within(PLATE_LOOKUP_MS, lookUp).catch(() => []);
  const jobs = [...known, ...jobsAwaitingPlate(plateId, queued)];
  const ofThisJob = queued.filter(({ input }) => input.jobId === jobId);
  return jobs.find(job => job.id !== jobId)?.jobNo ?? jobNamedInRefusal(plateId, ofThisJob);
}

/**
 * The jobs that a code names by number or by plate: the unfinished ones, if there are any. It
 * rejects when it found none and the server could not be asked.
 */
export async function jobsByCode(code: string, user: User, queued: QueuedTransfer[]) {
  const name = readLabel(code)?.plateId ?? code.trim();
  if (name.length > LONGEST_NAME) return [];
  const answers = await Promise.allSettled([
    lookUpJobs(user, ['plate.plateKey', '==', markKey(name)]),
    // The search forgives case and dashes, but a short number may be lost among longer ones.
    lookUpJobs(user, ['search', 'array-contains', searchToken(name)]),
    lookUpJobs(user, ['jobNo', '==', name]),
  ]);
  const named = answers
    .flatMap(answer => (answer.status === 'fulfilled' ? answer.value : []))
    .filter(job => sameMark(job.jobNo, name) || job.plate?.plateKey === markKey(name));
  const unfinished = [
    ...jobsAwaitingPlate(name, queued),
    ...named.filter(job => OPEN_STATUSES.includes(job.status)),
  ];
  const jobs: JobName[] = unfinished.length > 0 ? unfinished : named;

  const unanswered = answers.find(answer => answer.status === 'rejected');
  if (jobs.length === 0 && unanswered) throw unanswered.reason;
  return [...new Map(jobs.map(job => [job.id, job])).values()];
}

/** Jobs and not entries, since a heat that was corrected must not be offered again. */
export const lastConfirmedSource = ({ assignedWorkshopId, plateMaterial }: NestingJob) =>
  listSource({
    from: 'nestingJobs',
    where: [
      ['assignedWorkshopId', '==', assignedWorkshopId],
      ['plateMaterial', '==', plateMaterial],
      ['plate.confirmedAt', '>', 0],
    ],
    orderBy: [['plate.confirmedAt', 'desc']],
    limit: 1,
  });

export async function lastQueuedHeat(material: string, queued: QueuedTransfer[]) {
  for (const { input } of pendingOf(queued).reverse()) {
    const job = await read(jobSource(input.jobId));
    if (job?.plateMaterial === material) return input.heatNo;
  }
  return null;
}
