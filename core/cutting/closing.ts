import { hasActiveDispatch, machinesHolding } from '../dispatch/rules';
import type { NestingJob } from '../jobs/records';
import { Refusal } from '../refusal';
import type { Instant } from '../shop/time';
import { remaining } from './rules';

/** A program left on a machine could still be cut after its job is closed. */
export const filesLeftByClosing = (job: NestingJob) =>
  remaining(job) > 0 ? machinesHolding(job) : [];

export function checkClose(
  job: NestingJob,
  { reason, confirmedMachineIds }: { reason: string | null; confirmedMachineIds: string[] },
  now: Instant,
): void {
  if (hasActiveDispatch(job, now)) throw new Refusal('closeWaitsForDispatch');
  const uncut = remaining(job);
  if (uncut > 0 && !reason) throw new Refusal('closeNeedsReason', { uncut });

  const left = filesLeftByClosing(job).find(file => !confirmedMachineIds.includes(file.machineId));
  if (left)
    throw new Refusal('closeUnconfirmed', { machine: left.machineCode, fileName: left.fileName });
}
