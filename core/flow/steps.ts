import { Refusal } from '../refusal';
import type { Findings } from './calls';
import type { PartTotal, StepTotal } from './records';
import { balancesWith, heldAt } from './stock';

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

interface Report {
  step: string;
  qty: number;
}

export function whyNotReport(total: PartTotal, { step, qty }: Report) {
  const left = leftToReport(total, step);
  return qty > left ? new Refusal('tooManyForStep', { partNo: total.partNo, step, left }) : null;
}

export function withReport(total: PartTotal, report: Report & { id: string }): PartTotal {
  const obstacle = whyNotReport(total, report);
  if (obstacle) throw obstacle;
  const before = stepTotal(total, report.step);
  return withStep(total, report.id, { ...before, reportedQty: before.reportedQty + report.qty });
}

export const asksScrapStation = (total: PartTotal, scrapQty: number) =>
  scrapQty > 0 && total.balances.length > 1;

/** The station that an inspection's scrap leaves: the one named, or the only one with the part. */
export const scrapStationOf = (total: PartTotal, { scrapQty, scrapStationId }: Findings) =>
  scrapQty === 0 ? null : (scrapStationId ?? total.balances.at(0)?.stationId ?? null);

export function whyNotInspect(total: PartTotal, findings: Findings) {
  const { partNo } = total;
  const { step, passQty, reworkQty, scrapQty, scrapStationId, note } = findings;
  const inspected = passQty + reworkQty + scrapQty;
  const left = leftToInspect(total, step);
  if (inspected === 0) return new Refusal('nothingInspected');
  if (inspected > left) return new Refusal('tooManyToInspect', { partNo, step, left });

  if (asksScrapStation(total, scrapQty) && !scrapStationId) {
    return new Refusal('scrapStationNeeded', { partNo });
  }
  const held = heldAt(total, scrapStationOf(total, findings));
  if (scrapQty > held) return new Refusal('tooManyToScrap', { partNo, left: held });
  return scrapQty > 0 && !note?.trim() ? new Refusal('inspectionScrapNeedsNote') : null;
}

export function withInspection(total: PartTotal, findings: Findings & { id: string }): PartTotal {
  const obstacle = whyNotInspect(total, findings);
  if (obstacle) throw obstacle;

  const { id, step, passQty, scrapQty } = findings;
  const before = stepTotal(total, step);
  const inspected = withStep(total, id, {
    ...before,
    passQty: before.passQty + passQty,
    scrapQty: before.scrapQty + scrapQty,
  });
  const stationId = scrapStationOf(total, findings);
  if (!stationId) return inspected;
  return {
    ...inspected,
    balances: balancesWith(total, stationId, -scrapQty),
    scrappedQty: total.scrappedQty + scrapQty,
  };
}
