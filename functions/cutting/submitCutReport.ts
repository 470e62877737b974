import { jobParts } from '@core/collections';
import type { CutReport } from '@core/cutting/records';
import { checkCutReport, couldCut, countReport, piecesIn, remaining } from '@core/cutting/rules';
import { Refusal } from '@core/refusal';
import { plain } from '@core/search';
import { operatesIn } from '@core/shop/access';
import { shopDay } from '@core/shop/time';
import { rollUpCut } from '../reports/rollUp';
import { commitOnce, loadCompany, loadJob, type Handler } from '../shared';
import { prepareStock } from './prepareStock';

export const submitCutReport: Handler<'submitCutReport'> = (input, context) =>
  commitOnce(input, context, async tx => {
    const { caller, clock } = context;
    const [job, plan, company] = await Promise.all([
      loadJob(tx, input.jobId, caller, operatesIn),
      tx.list({ from: jobParts(input.jobId) }),
      loadCompany(tx),
    ]);
    if (!job.plate) throw new Refusal('confirmBeforeReporting');
    checkCutReport(input, plan);

    const machineId = input.machineId ?? job.machine?.id;
    const machine = machineId ? await tx.get('machines', machineId) : null;
    if (!machine || !couldCut(machine, job)) throw new Refusal('cutNeedsMachine');

    const now = clock();
    // A phone whose clock runs ahead still knows how long the cut took.
    const ahead = Math.max(0, input.endedAt - now);
    const lines = input.lines.filter(piecesIn);
    const report: CutReport = {
      id: input.id,
      jobId: job.id,
      jobNo: job.jobNo,
      lines,
      partIds: lines.map(line => line.partId),
      machineId: machine.id,
      machineCode: machine.code,
      plateId: job.plate.plateId,
      heatNo: job.plate.heatNo,
      heatKey: plain(job.plate.heatNo),
      startedAt: input.startedAt - ahead,
      endedAt: input.endedAt - ahead,
      day: shopDay(input.endedAt - ahead, company),
      remnantNote: input.remnantNote,
      reportedBy: caller.id,
      reportedByName: caller.name,
      late: job.closed !== null,
      reversal: null,
    };
    const { parts, writeStock } = await prepareStock(tx, job, report, 1, now);

    const counted = countReport(job, plan, report);
    const completes = job.completedBy === null && remaining(counted.job) === 0;
    tx.put('cutReports', report);
    tx.put('nestingJobs', {
      ...counted.job,
      machineFilter: machine.id,
      plateDay: job.plateDay ?? report.day,
      completedBy: completes ? report.id : job.completedBy,
      updatedAt: now,
    });
    for (const line of counted.lines) {
      if (report.partIds.includes(line.partId)) tx.put(jobParts(job.id), line);
    }
    writeStock();
    rollUpCut(
      tx,
      { report, job, parts, plates: job.plateDay ? 0 : 1, jobsCut: completes ? 1 : 0 },
      1,
    );
    return { status: counted.job.status };
  });
