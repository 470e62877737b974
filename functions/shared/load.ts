import { Refusal } from '@core/refusal';
import { seesWorkshop } from '@core/shop/access';
import { COMPANY_ID, type User } from '@core/shop/records';
import type { Reader } from '../store';

export async function loadCompany(from: Reader) {
  const company = await from.get('company', COMPANY_ID);
  if (!company) throw new Refusal('shopNotSetUp');
  return company;
}

/** Loads a job for a caller who passes `allowed` for its workshop. */
export async function loadJob(from: Reader, jobId: string, caller: User, allowed = seesWorkshop) {
  const job = await from.need('nestingJobs', jobId);
  if (!allowed(caller, job.assignedWorkshopId)) throw new Refusal('notAllowed');
  return job;
}
