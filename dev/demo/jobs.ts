import type { NestingJob, Part } from '@core/jobs/records';
import { importJob } from '@office/jobs/importJob';
import { demoNests } from '../nests';
import { sampleNest } from '../nests/sampleNest';
import type { DemoCalendar } from './calendar';
import { GATEWAYS } from './cast';
import { load } from './load';
import { SCHEDULE, type Booking } from './schedule';

/** Each project is cut from one thickness. It needs `scope` times what has been nested so far. */
const PROJECT_BY_THICKNESS: Record<number, { project: string; scope: number }> = {
  10: { project: 'P-2601', scope: 1 },
  4: { project: 'P-2604', scope: 1 },
  40: { project: 'P-2607', scope: 1.25 },
  16: { project: 'P-2609', scope: 1.5 },
  6: { project: 'P-2612', scope: 1 },
  25: { project: 'P-2615', scope: 1 },
};

const WORKSHOP_BY_MACHINE = Object.fromEntries(
  GATEWAYS.flatMap(({ workshop, machineCodes }) => machineCodes.map(code => [code, workshop])),
);

export interface BookedJob extends Booking {
  job: NestingJob;
  parts: { part: Part; qty: number }[];
}

function requiredParts(jobs: BookedJob[]) {
  const totals = new Map<string, { part: Part; qty: number }>();
  for (const { part, qty } of jobs.flatMap(job => job.parts)) {
    totals.set(part.id, { part, qty: qty + (totals.get(part.id)?.qty ?? 0) });
  }
  return [...totals.values()].map(({ part: { partNo, thickness, netWeight }, qty }) => {
    const { project, scope } = PROJECT_BY_THICKNESS[thickness];
    return { project, partNo, qty: Math.ceil(qty * scope), netWeight };
  });
}

export async function loadJobs({ now, day, during }: DemoCalendar): Promise<BookedJob[]> {
  const nests = Object.fromEntries(demoNests().map(nest => [nest.jobNo, nest]));
  const booked: BookedJob[] = [];
  for (const booking of SCHEDULE) {
    const { plate, pieces, ...heading } = nests[booking.nest];
    const request = {
      ...sampleNest({ ...heading, jobNo: booking.jobNo }, { plate, pieces }),
      project: PROJECT_BY_THICKNESS[heading.thickness].project,
      workshop: WORKSHOP_BY_MACHINE[booking.machine],
      dueDay: day(booking.day),
    };
    const { jobs, parts } = await importJob(request, () =>
      during(Math.min(booking.day, 0) - 2, 0.8),
    );
    booked.push({ ...booking, job: jobs[0], parts });
  }
  await load('required-parts', requiredParts(booked), now);
  return booked;
}
