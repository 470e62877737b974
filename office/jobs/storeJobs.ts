import { isDeepStrictEqual } from 'node:util';
import { jobParts } from '@core/collections';
import type { JobPlan, NestingJob, NestingPart, Part } from '@core/jobs/records';
import { commit, putMedia, store } from '@functions/store';
import { InputError } from '../csv';
import type { JobPart } from './parts';

const PARTS_PER_COMMIT = 100;

/** What makes an import the same as an earlier one, in the words of a refusal. */
const IDENTITY = {
  programKey: 'program',
  plateMaterial: 'material',
  nominalThickness: 'thickness',
  plateLength: 'plate size',
  plateWidth: 'plate size',
  plateWeight: 'density',
  drawingKey: 'drawing',
  projectId: 'project',
  assignedWorkshopId: 'workshop',
  machineType: 'machine type',
  control: 'control',
  dueDay: 'due date',
} satisfies Partial<Record<keyof JobPlan, string>>;

const linesOf = (job: JobPlan, parts: JobPart[]) =>
  parts.map(({ part, qty }, order): NestingPart => ({
    id: part.id,
    jobId: job.id,
    partId: part.id,
    partNo: part.partNo,
    order,
    plannedQty: qty,
    cutQty: 0,
    scrapQty: 0,
    reportIds: [],
  }));

const quantities = (lines: NestingPart[]) => new Map(lines.map(line => [line.id, line.plannedQty]));

/** An imported job never changes, so only the very same import may use its number again. */
export async function checkSameJob(
  earlier: JobPlan,
  job: JobPlan,
  parts: JobPart[],
): Promise<void> {
  const field = (Object.keys(IDENTITY) as (keyof typeof IDENTITY)[]).find(
    key => earlier[key] !== job[key],
  );
  const lines = await store.list({ from: jobParts(job.id) });
  if (!field && isDeepStrictEqual(quantities(lines), quantities(linesOf(job, parts)))) return;
  throw new InputError(
    `Job ${earlier.jobNo} already exists with another ${field ? IDENTITY[field] : 'part list'}. ` +
      'A job never changes: import this under a new number (--job), and close the old one.',
  );
}

const putParts = (parts: Part[]) =>
  commit(async tx => {
    const meanwhile = await tx.getAll(
      'parts',
      parts.map(part => part.id),
    );
    parts.forEach((part, at) => {
      if (!meanwhile[at]) tx.put('parts', part);
      else if (!isDeepStrictEqual(meanwhile[at], part)) {
        throw new InputError(`Another import has just added ${part.partNo}. Run this one again.`);
      }
    });
  });

async function putJob(job: NestingJob, parts: JobPart[]): Promise<void> {
  const meanwhile = await commit(async tx => {
    const earlier = await tx.get('nestingJobs', job.id);
    if (earlier) return earlier;
    for (const line of linesOf(job, parts)) tx.put(jobParts(job.id), line);
    tx.put('nestingJobs', job);
    return null;
  });
  if (meanwhile) await checkSameJob(meanwhile, job, parts);
}

/** Each job comes last, so an import that breaks off leaves none half made, and can be run again. */
export async function storeJobs(jobs: NestingJob[], parts: JobPart[], files: Uint8Array[]) {
  await Promise.all([...files, ...parts.flatMap(({ drawing }) => drawing ?? [])].map(putMedia));
  const added = parts.filter(({ isNew }) => isNew).map(({ part }) => part);
  while (added.length > 0) await putParts(added.splice(0, PARTS_PER_COMMIT));
  for (const job of jobs) await putJob(job, parts);
}
