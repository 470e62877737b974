import type { CallInput, ParsedInput } from '../calls';
import type { NestingJob } from '../jobs/records';
import { OPEN_STATUSES } from '../jobs/rules';
import type { Condition } from '../query';
import { Refusal } from '../refusal';
import { hasRole, operatesIn } from '../shop/access';
import type { User } from '../shop/records';
import { transferCalls } from './calls';
import { isGradeOf } from './grade';
import { markKey, sameMark, type MarkName } from './marks';
import type { ConfirmedPlate, DataTransfer, LabelClaims, PlateWarning } from './records';
import { offNominal, withinTolerance } from './thickness';

/** A data transfer as a form sends it. */
export type Entry = ParsedInput<'confirmDataTransfer'>;

/** Finds the unfinished jobs that a plate is on. */
export const unfinishedWithPlate = (plateId: string): Condition<'nestingJobs'>[] => [
  ['plate.plateKey', '==', markKey(plateId)],
  ['status', 'in', OPEN_STATUSES],
];

export function labelWarnings({ grade, thickness }: LabelClaims, job: NestingJob): PlateWarning[] {
  const { nominalThickness: nominal, plateMaterial: material } = job;
  const warnings: PlateWarning[] = [];
  if (grade && !isGradeOf(grade, material)) {
    warnings.push({ kind: 'labelGradeDiffers', grade, material });
  }
  // A label states the thickness that was ordered, so it gets no tolerance.
  if (thickness && offNominal(thickness, nominal) !== 0) {
    warnings.push({ kind: 'labelThicknessDiffers', thickness, nominal });
  }
  return warnings;
}

/** `otherJobNo` is another unfinished job that the plate is on. */
export function plateWarnings(entry: Entry, job: NestingJob, otherJobNo: string | null) {
  const { plateId, actualThickness: measured, label } = entry;
  const warnings: PlateWarning[] = [];
  if (!withinTolerance(measured, job.nominalThickness)) {
    warnings.push({ kind: 'thicknessOff', measured, nominal: job.nominalThickness });
  }
  if (label) warnings.push(...labelWarnings(label, job));
  if (otherJobNo) warnings.push({ kind: 'plateInUse', plateId, jobNo: otherJobNo });
  return warnings;
}

/** Why this user cannot correct the job's plate, or null if they can. */
export function correctionObstacle(job: NestingJob, user: User) {
  if (hasRole(user, 'supervisor')) return null;
  if (!operatesIn(user, job.assignedWorkshopId)) return 'notAllowed';
  return job.reportIds.length > 0 ? 'supervisorCorrects' : null;
}

type Marks = Record<MarkName, string>;

const samePlate = (one: Marks, other: Marks) =>
  sameMark(one.plateId, other.plateId) && sameMark(one.heatNo, other.heatNo);

export const changesNothing = (entry: Marks & { actualThickness: number }, plate: ConfirmedPlate) =>
  entry.plateId === plate.plateId &&
  entry.heatNo === plate.heatNo &&
  entry.actualThickness === plate.actualThickness;

/**
 * What an entry turns out to be, now that it has arrived. `corrected` is the record that it set out
 * to correct: on a phone with no network, that may have been overtaken or never have arrived.
 */
export function kindOfEntry(
  entry: Entry,
  standing: ConfirmedPlate | null,
  corrected: DataTransfer | null,
): DataTransfer['kind'] {
  if (!standing) return 'confirmation';
  if (entry.supersedes === standing.id) return 'correction';
  if (corrected?.kind === 'agreement' && samePlate(corrected, standing)) return 'correction';
  if (samePlate(entry, standing)) return 'agreement';

  const { confirmedByName: name, plateId, heatNo } = standing;
  throw new Refusal('plateConflict', { name, plateId, heatNo });
}

export function checkCorrection(entry: Entry, job: NestingJob, user: User): void {
  const obstacle = correctionObstacle(job, user);
  if (obstacle) throw new Refusal(obstacle);
  if (!entry.reason) throw new Refusal('correctionNeedsReason');
}

export function checkAccepted(entry: Entry, job: NestingJob, otherJobNo: string | null): void {
  for (const { kind, ...facts } of plateWarnings(entry, job, otherJobNo)) {
    if (!entry.accepted.includes(kind)) throw new Refusal(kind, facts);
  }
}

/** An entry as its job carries it, on the server or while it waits in a phone's queue. */
export function plateFrom(
  input: CallInput<'confirmDataTransfer'>,
  job: NestingJob,
  user: User,
  otherJobNo: string | null = null,
): ConfirmedPlate {
  const entry = transferCalls.confirmDataTransfer.input.parse(input);
  const { id, plateId, heatNo, actualThickness, label, confirmedAt } = entry;
  const warnings = plateWarnings(entry, job, otherJobNo);
  return {
    id,
    heatNo,
    plateId,
    plateKey: markKey(plateId),
    actualThickness,
    label,
    overrides: warnings.map(warning => ({ ...warning, by: user.id, byName: user.name })),
    confirmedBy: user.id,
    confirmedByName: user.name,
    confirmedAt,
  };
}
