import type { CutReport } from '@core/cutting/records';
import type { NestingJob } from '@core/jobs/records';
import type { Instant } from '@core/shop/time';
import { prepareCutStock } from '../flow/stock';
import type { Commit } from '../store';

/** Reads what it takes to land a report's good pieces at the cutting station, or take them back. */
export async function prepareStock(
  tx: Commit,
  job: NestingJob,
  report: CutReport,
  sign: 1 | -1,
  now: Instant,
) {
  const parts = await tx.needAll('parts', report.partIds);
  const lines = parts.map((part, index) => ({ part, qty: sign * report.lines[index].doneQty }));
  const writeStock = await prepareCutStock(tx, { workshopId: job.assignedWorkshopId, lines, now });
  return { parts, writeStock };
}
