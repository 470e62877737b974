import type { JobPlan, NestingJob, Part } from '@core/jobs/records';
import { assignJob } from '@core/jobs/rules';
import type { Project, Workshop } from '@core/shop/records';
import type { Clock } from '@core/shop/time';
import { idFor, sha256, store } from '@functions/store';
import { InputError } from '../csv';
import { rounded } from '../nest/nest';
import { resolveDestination } from './destination';
import { findParts, type JobPart } from './parts';
import { planNest, type NestPlan } from './planNest';
import { weightOf } from './plateStock';
import type { JobRequest } from './request';
import { checkSameJob, storeJobs } from './storeJobs';

export interface Imported {
  /** One for each plate. */
  jobs: NestingJob[];
  /** Those of them that an earlier import had not made. */
  added: NestingJob[];
  parts: JobPart[];
  project: Project;
  workshop: Workshop;
  warnings: string[];
}

/** Padded, so that the plates of one nest sort in order. */
function jobNumbers(jobNo: string, plates = 1): string[] {
  if (plates === 1) return [jobNo];
  const digits = String(plates).length;
  return Array.from(
    { length: plates },
    (_, at) => `${jobNo}-${String(at + 1).padStart(digits, '0')}`,
  );
}

function plateFigures({ stock }: NestPlan, parts: JobPart[]) {
  const total = (of: (part: Part) => number) =>
    parts.reduce((sum, { part, qty }) => sum + of(part) * qty, 0);
  const plateArea = stock.length * stock.width;
  const utilisation = rounded((100 * total(part => part.area)) / plateArea);
  if (utilisation > 101) {
    throw new InputError(
      `The parts would cover ${utilisation}% of the plate. Check --plate and the part list.`,
    );
  }
  return {
    plateMaterial: stock.material,
    nominalThickness: stock.thickness,
    plateLength: stock.length,
    plateWidth: stock.width,
    plateWeight: rounded(weightOf(plateArea, stock), 3),
    utilisation,
    plannedQty: total(() => 1),
    netWeight: rounded(
      total(part => part.netWeight),
      3,
    ),
  };
}

/** Makes a job for each plate of a nest. A refusal is an `InputError`, and nothing was written. */
export async function importJob(request: JobRequest, clock: Clock): Promise<Imported> {
  const plan = planNest(request);
  const destination = await resolveDestination(request, plan.machineType);
  const { project, workshop, machineType } = destination;
  const { parts, warnings } = await findParts(plan, project.id);

  const common: Omit<JobPlan, 'id' | 'jobNo'> = {
    ...plateFigures(plan, parts),
    projectId: project.id,
    assignedWorkshopId: workshop.id,
    machineType,
    control: request.control?.trim() || null,
    dueDay: request.dueDay ?? null,
    drawingKey: sha256(plan.drawing),
    drawingBytes: plan.drawing.length,
    picture: plan.picture,
    thumbnail: plan.thumbnail,
    programKey: sha256(request.program.bytes),
    programBytes: request.program.bytes.length,
  };
  const jobs = jobNumbers(plan.jobNo, request.plates).map(jobNo =>
    assignJob({ ...common, id: idFor('nestingJobs', jobNo), jobNo }, clock()),
  );
  const existingJobs = await store.getAll(
    'nestingJobs',
    jobs.map(job => job.id),
  );
  await Promise.all(existingJobs.map((job, index) => job && checkSameJob(job, jobs[index], parts)));

  const added = jobs.filter((_, index) => !existingJobs[index]);
  if (added.length > 0 && !request.dryRun) {
    await storeJobs(added, parts, [request.program.bytes, plan.drawing]);
  }
  return {
    jobs: jobs.map((job, index) => existingJobs[index] ?? job),
    added,
    parts,
    project,
    workshop,
    warnings: [...plan.warnings, ...warnings, ...destination.warnings],
  };
}
