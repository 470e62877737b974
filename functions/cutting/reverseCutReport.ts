import { jobParts } from '@core/collections';
import { tallied } from '@core/cutting/rules';
import { Refusal } from '@core/refusal';
import { rollUpCut } from '../reports/rollUp';
import { loadJob, type Handler } from '../shared';
import { commit } from '../store';
import { prepareStock } from './prepareStock';

/** The job's status stays, and the pieces can be reported again. */
export const reverseCutReport: Handler<'reverseCutReport'> = (input, { caller, clock }) =>
  commit(async tx => {
    const report = await tx.need('cutReports', input.reportId);
    // The supervisor's own retry, after a lost reply.
    if (report.reversal?.by === caller.id) return;
    if (report.reversal) throw new Refusal('alreadyReversed', { name: report.reversal.byName });

    const now = clock();
    const job = await loadJob(tx, report.jobId, caller);
    const plan = await tx.needAll(jobParts(job.id), report.partIds);
    const { parts, writeStock } = await prepareStock(tx, job, report, -1, now);

    const uncounted = tallied(job, report.lines, -1);
    const wasLast = uncounted.cutQty + uncounted.scrapQty === 0;
    const hadCompleted = job.completedBy === report.id;
    const reversal = { by: caller.id, byName: caller.name, at: now, reason: input.reason };
    tx.update('cutReports', report.id, { reversal });
    tx.put('nestingJobs', {
      ...uncounted,
      plateDay: wasLast ? null : job.plateDay,
      completedBy: hadCompleted ? null : job.completedBy,
      updatedAt: now,
    });
    plan.forEach((line, at) => tx.put(jobParts(job.id), tallied(line, [report.lines[at]], -1)));
    writeStock();
    rollUpCut(
      tx,
      { report, job, parts, plates: wasLast ? 1 : 0, jobsCut: hadCompleted ? 1 : 0 },
      -1,
    );
  });
