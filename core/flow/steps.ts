import { Refusal } from '../refusal';
import type { Findings } from './calls';
import type { PartTotal, StepTotal } from './records';
import { withScrapped } from './stock';

/** Far more than can reach one part between a reply and the update that shows it. */
const WORK_IDS_KEPT = 20;

const stepTotal = ({ steps }: PartTotal, step: string): StepTotal =>
  steps.find(other => other.step === step) ?? { step, reportedQty: 0, passQty: 0, scrapQty: 0 };

export const leftToReport = (total: PartTotal, step: string) =>
  total.goodQty - stepTotal(total, step).reportedQty;

/** Rework is not taken off, so that it can be inspected again. */
export function leftToInspect(total: PartTotal, step: string): number {
  const { reportedQty, passQty, scrapQty } = stepTotal(total, step);
  return reportedQty - passQty - scrapQty;
}

export const stepsToInspect = (total: PartTotal) =>
  total.steps.map(({ step }) => step).filter(step => leftToInspect(total, step) > 0);

function withStep(total: PartTotal, workId: string, changed: StepTotal): PartTotal {
  const byStep = new Map([...total.steps, changed].map(counts => [counts.step, counts]));
  const latestWorkIds = [...total.latestWorkIds, workId].slice(-WORK_IDS_KEPT);
  return { ...total, steps: [...byStep.values()], latestWorkIds };
}

export function withReport(
  total: PartTotal,
  { id, step, qty }: { id: string; step: string; qty: number },
): PartTotal {
  const left = leftToReport(total, step);
  if (qty > left) throw new Refusal('tooManyForStep', { partNo: total.partNo, step, left });
  const before = stepTotal(total, step);
  return withStep(total, id, { ...before, reportedQty: before.reportedQty + qty });
}

export const asksScrapStation = (total: PartTotal, scrapQty: number) =>
  scrapQty > 0 && total.balances.length > 1;

/** The station that an inspection's scrap leaves: the one named, or the only one with the part. */
export function scrapStationOf(total: PartTotal, { scrapQty, scrapStationId }: Findings) {
  if (scrapQty === 0) return null;
  if (!scrapStationId && asksScrapStation(total, scrapQty)) {
    throw new Refusal('scrapStationNeeded', { partNo: total.partNo });
  }
  return scrapStationId ?? total.balances.at(0)?.stationId ?? null;
}

export function withInspection(total: PartTotal, findings: Findings & { id: string }): PartTotal {
  const { id, step, passQty, reworkQty, scrapQty, note } = findings;
  const inspected = passQty + reworkQty + scrapQty;
  const left = leftToInspect(total, step);
  if (inspected === 0) throw new Refusal('nothingInspected');
  if (inspected > left) throw new Refusal('tooManyToInspect', { partNo: total.partNo, step, left });
  if (scrapQty > 0 && !note) throw new Refusal('inspectionScrapNeedsNote');

  const before = stepTotal(total, step);
  return withStep(withScrapped(total, scrapStationOf(total, findings), scrapQty), id, {
    ...before,
    passQty: before.passQty + passQty,
    scrapQty: before.scrapQty + scrapQty,
  });
}
