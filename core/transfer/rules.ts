import type { CallInput, ParsedInput } from '../calls';
import type { NestingJob } from '../jobs/records';
import { OPEN_STATUSES } from '../jobs/rules';
import type { Condition } from '../query';
import { Refusal } from '../refusal';
import { hasRole, operatesIn } from '../shop/access';
import type { User } from '../shop/records';
import { transferCalls } from './calls';
import { isGradeOf } from './grade';
import { markKey, sameMark } from './marks';
import type { ConfirmedPlate, DataTransfer, PlateWarning } from './records';
import { offNominal, withinTolerance } from './thickness';

type Entry = ParsedInput<'confirmDataTransfer'>;

/** Finds the unfinished jobs that a plate is on. */
export const unfinishedWithPlate = (plateId: string): Condition<'nestingJobs'>[] => [
  ['plate.plateKey', '==', markKey(plateId)],
  ['status', 'in', OPEN_STATUSES],
];

/** `otherJobNo` is another unfinished job that the plate is on. */
export function plateWarnings(
  { plateId, actualThickness, label }: Pick<Entry, 'plateId' | 'actualThickness' | 'label'>,
  { nominalThickness: nominal, plateMaterial: material }: NestingJob,
  otherJobNo: string | null,
): PlateWarning[] {
  const warnings: PlateWarning[] = [];
  if (!withinTolerance(actualThickness, nominal)) {
    warnings.push({ kind: 'thicknessOff', measured: actualThickness, nominal });
  }
  if (label?.grade && !isGradeOf(label.grade, material)) {
    warnings.push({ kind: 'labelGradeDiffers', grade: label.grade, material });
  }
  // A label states the thickness that was ordered, so it gets no tolerance.
  if (label?.thickness && offNominal(label.thickness, nominal) !== 0) {
    warnings.push({ kind: 'labelThicknessDiffers', thickness: label.thickness, nominal });
  }
  if (otherJobNo) warnings.push({ kind: 'plateInUse', plateId, jobNo: otherJobNo });
  return warnings;
}

/** Why this user cannot correct the job's plate, or null if they can. */
export function correctionObstacle(job: NestingJob, user: User) {
  if (hasRole(user, 'supervisor')) return null;
  if (!operatesIn(user, job.assignedWorkshopId)) return 'notAllowed';
  return job.reportIds.length > 0 ? 'supervisorCorrects' : null;
}

type Marks = Pick<ConfirmedPlate, 'plateId' | 'heatNo'>;

export const samePlate = (one: Marks, other: Marks) =>
  sameMark(one.plateId, other.plateId) && sameMark(one.heatNo, other.heatNo);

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
