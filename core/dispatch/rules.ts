import type { NestingJob } from '../jobs/records';
import { Refusal } from '../refusal';
import type { Instant } from '../shop/time';
import type { Dispatch, HeldFile, JobDelivery, Machine } from './records';

export const ACKNOWLEDGE_WITHIN_MS = 60_000;
const ONLINE_FOR_MS = 90_000;

export const ACTIVE_STATUSES: Dispatch['status'][] = ['queued', 'sent'];

export const isActive = ({ status }: Dispatch) => ACTIVE_STATUSES.includes(status);

export const isOverdue = (dispatch: Dispatch, now: Instant) =>
  isActive(dispatch) && now >= dispatch.deadline;

export const hasActiveDispatch = ({ openDispatch }: JobDelivery, now: Instant) =>
  openDispatch !== null && now < openDispatch.deadline;

export const isOnline = ({ online, lastSeenAt }: Machine, now: Instant) =>
  online && lastSeenAt !== null && now - lastSeenAt <= ONLINE_FOR_MS;

/** Compares machine codes or controls, which are typed in several places. */
export function sameName(one: string, other: string): boolean {
  const folded = (name: string) => name.normalize('NFKC').trim().replace(/\s+/g, ' ').toUpperCase();
  return folded(one) === folded(other);
}

function mismatch(job: NestingJob, machine: Machine) {
  if (machine.workshopId !== job.assignedWorkshopId) return 'machineElsewhere';
  if (machine.type !== job.machineType) return 'wrongMachineType';
  const otherControl = job.control && machine.control && !sameName(job.control, machine.control);
  return otherControl ? 'wrongControl' : null;
}

/** Whether the machine could cut the job, online or not. */
export const suits = (job: NestingJob, machine: Machine) => mismatch(job, machine) === null;

/** Why a machine cannot take a job now, or null if it can. What waiting won't cure comes first. */
export const machineObstacle = (job: NestingJob, machine: Machine, now: Instant) =>
  mismatch(job, machine) ?? (isOnline(machine, now) ? null : 'machineOffline');

/**
 * The machine to preselect: the operator's default, or the only one that suits. A machine is never
 * picked because the usual one is offline, since the plate lies on the usual one's table.
 */
export function obviousMachine(job: NestingJob, machines: Machine[], defaultId: string | null) {
  const suited = machines.filter(machine => suits(job, machine));
  return suited.length === 1 ? suited[0] : suited.find(({ id }) => id === defaultId);
}

/** Why a job can go to no machine at all, or null if it can be sent. */
export function jobObstacle({ status }: NestingJob) {
  if (status === 'assigned') return 'confirmBeforeSending';
  return status === 'cut' || status === 'closed' ? 'nothingToSend' : null;
}

/** Every machine that may hold the job's file: a dispatch that was ever claimed may have left it. */
export const machinesHolding = ({ heldFiles }: JobDelivery): HeldFile[] =>
  [...heldFiles].sort((one, other) => one.machineCode.localeCompare(other.machineCode));

/** The copies that an operator must be told of before sending to this machine. A retry has none. */
export const filesToConfirm = (job: NestingJob, machineId: string) =>
  machinesHolding(job).filter(file => job.status === 'dispatched' || file.machineId !== machineId);

/** Refuses a dispatch that breaks a rule. */
export function checkDispatch(
  job: NestingJob,
  machine: Machine,
  confirmedMachineIds: string[],
  now: Instant,
): void {
  if (job.openDispatch && hasActiveDispatch(job, now)) {
    const { sentByName, machineCode } = job.openDispatch;
    throw new Refusal('alreadySending', { name: sentByName, machine: machineCode });
  }
  const obstacle = jobObstacle(job) ?? machineObstacle(job, machine, now);
  if (obstacle) throw new Refusal(obstacle, { machine: machine.code });

  for (const { machineId, machineCode, fileName } of filesToConfirm(job, machine.id)) {
    if (confirmedMachineIds.includes(machineId)) continue;
    throw new Refusal('resendUnconfirmed', { machine: machineCode, fileName });
  }
}

/** The job's held files, once this dispatch has been claimed or acknowledged. */
export function withFileOf(dispatch: Dispatch, heldFiles: HeldFile[]): HeldFile[] {
  const { machineId, machineCode, fileName, status } = dispatch;
  const earlier = heldFiles.find(
    file => file.machineId === machineId && file.fileName === fileName,
  );
  const verified = status === 'acknowledged' || earlier?.verified === true;
  const others = heldFiles.filter(file => file !== earlier);
  return [...others, { machineId, machineCode, fileName, verified }];
}
