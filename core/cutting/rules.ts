import type { Machine } from '../dispatch/records';
import type { NestingJob, NestingPart } from '../jobs/records';
import { advance } from '../jobs/rules';
import { Refusal } from '../refusal';
import { HOUR, type Instant } from '../shop/time';
import type { CutLine, CutReport } from './records';

const LONGEST_CUT_HOURS = 48;

type Tally = Pick<NestingPart, 'plannedQty' | 'cutQty' | 'scrapQty'>;
type Pieces = Pick<CutLine, 'partId' | 'doneQty' | 'scrapQty'>;

/** Of a job or one of its lines. Uncut pieces are never scrap. */
export const remaining = ({ plannedQty, cutQty, scrapQty }: Tally) =>
  Math.max(0, plannedQty - cutQty - scrapQty);

/** The good pieces that this plate will not give: its scrap, and once closed the uncut too. */
export const piecesShort = (job: NestingJob) => job.scrapQty + (job.closed ? remaining(job) : 0);

export const piecesIn = ({ doneQty, scrapQty }: Pieces) => doneQty + scrapQty;

export const couldCut = (machine: Machine, job: NestingJob) =>
  machine.workshopId === job.assignedWorkshopId && machine.type === job.machineType;

export function lineProblem(line: CutLine, plan: NestingPart): Refusal | null {
  const { partNo, plannedQty: planned } = plan;
  const entered = piecesIn(line);
  if (entered > remaining(plan)) {
    return new Refusal('overPlan', { partNo, entered, planned, remaining: remaining(plan) });
  }
  if (line.scrapQty === 0) return null;
  if (!line.scrapReason) return new Refusal('scrapNeedsReason', { partNo });
  const unexplained = line.scrapReason === 'other' && !line.scrapNote;
  return unexplained ? new Refusal('otherScrapNeedsNote', { partNo }) : null;
}

export function timesProblem(startedAt: Instant, endedAt: Instant): Refusal | null {
  if (endedAt < startedAt) return new Refusal('endsBeforeStart');
  const tooLong = endedAt - startedAt > LONGEST_CUT_HOURS * HOUR;
  return tooLong ? new Refusal('cutTooLong', { hours: LONGEST_CUT_HOURS }) : null;
}

export function checkCutReport(
  report: Pick<CutReport, 'lines' | 'startedAt' | 'endedAt'>,
  plan: NestingPart[],
): void {
  if (!report.lines.some(piecesIn)) throw new Refusal('nothingReported');
  for (const line of report.lines) {
    const planned = plan.find(({ partId }) => partId === line.partId);
    const problem = planned ? lineProblem(line, planned) : new Refusal('notOnJob');
    if (problem) throw problem;
  }
  const problem = timesProblem(report.startedAt, report.endedAt);
  if (problem) throw problem;
}

/** A job or a line with these pieces added, or taken back with a sign of -1. */
export const tallied = <Counted extends Tally>(counted: Counted, pieces: Pieces[], sign = 1) =>
  pieces.reduce<Counted>(
    (sum, { doneQty, scrapQty }) => ({
      ...sum,
      cutQty: sum.cutQty + sign * doneQty,
      scrapQty: sum.scrapQty + sign * scrapQty,
    }),
    counted,
  );

/** A job and its lines with a report counted. Where it was counted already, nothing changes. */
export function countReport(
  job: NestingJob,
  lines: NestingPart[],
  report: { id: string; lines: Pieces[]; endedAt: Instant },
) {
  const once = <Counted extends NestingJob | NestingPart>(counted: Counted, pieces: Pieces[]) =>
    pieces.length === 0 || counted.reportIds.includes(report.id)
      ? counted
      : { ...tallied(counted, pieces), reportIds: [...counted.reportIds, report.id] };

  const counted = once(job, report.lines);
  return {
    job: {
      ...counted,
      status: remaining(counted) === 0 ? advance(job.status, 'cut') : job.status,
      lastCutAt: Math.max(job.lastCutAt ?? 0, report.endedAt),
    },
    lines: lines.map(line =>
      once(
        line,
        report.lines.filter(({ partId }) => partId === line.partId),
      ),
    ),
  };
}
