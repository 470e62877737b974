import type { CutReport } from '../cutting/records';
import type { JobPlan, Part } from '../jobs/records';
import type { Day } from '../shop/time';
import { micrometres, milligrams, sumBy } from './amounts';
import type { MoneyEntry } from './records';
import type { Posting } from './rollUps';

export interface CountedCut {
  report: CutReport;
  /** A plate that has no day yet counts on the report's. */
  job: JobPlan & { plateDay: Day | null };
  parts: Part[];
  /** 1 when this report counts the job's plate, else 0. */
  plates: number;
  /** 1 when this report completes the job, else 0. */
  jobsCut: number;
}

function platePosting({ report, job, plates }: CountedCut): Posting {
  return {
    kind: 'plateRollUps',
    subject: {
      workshopId: job.assignedWorkshopId,
      material: job.plateMaterial,
      thickness: job.nominalThickness,
    },
    day: job.plateDay ?? report.day,
    sums: {
      plates,
      plateWeight: milligrams(job.plateWeight, plates),
      partWeight: milligrams(job.netWeight, plates),
    },
  };
}

export function cutPostings(cut: CountedCut): Posting[] {
  const { report, job, parts, jobsCut } = cut;
  const { day, machineCode, reportedBy: userId, startedAt, endedAt } = report;
  const { projectId, assignedWorkshopId: workshopId } = job;

  const partsById = Object.fromEntries(parts.map(part => [part.id, part]));
  const lines = report.lines.map(line => ({ ...line, part: partsById[line.partId] }));
  const doneQty = sumBy(lines, line => line.doneQty);
  const scrapQty = sumBy(lines, line => line.scrapQty);
  const doneWeight = sumBy(lines, line => milligrams(line.part.netWeight, line.doneQty));
  const cutLength = sumBy(lines, line => micrometres(line.part.perimeter, line.doneQty));
  const work = { doneQty, scrapQty, cutLength };

  const scrap = lines.map<Posting>(line => ({
    kind: 'scrapRollUps',
    subject: { workshopId, reason: line.scrapReason },
    day,
    sums: { scrapQty: line.scrapQty, scrapWeight: milligrams(line.part.netWeight, line.scrapQty) },
  }));
  const machine = { workshopId, machineCode };
  return [
    platePosting(cut),
    { kind: 'machineRollUps', subject: machine, day, sums: { ...work, jobsCut } },
    { kind: 'projectRollUps', subject: { projectId }, day, sums: { doneQty, doneWeight } },
    { kind: 'personRollUps', subject: { userId }, day, sums: work },
    { kind: 'spanRollUps', subject: { userId }, day, sums: { [`${startedAt}_${endedAt}`]: 1 } },
    ...scrap,
  ];
}

export function moneyPostings({ projectId, day, kind, category, amount }: MoneyEntry): Posting[] {
  const cost = kind === 'cost' ? amount : 0;
  return [
    { kind: 'moneyRollUps', subject: { projectId }, day, sums: { [kind]: amount } },
    { kind: 'costRollUps', subject: { projectId, category }, day, sums: { cost } },
  ];
}
