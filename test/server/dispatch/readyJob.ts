import { putAll } from '@functions/store';
import { aJob } from '../../support/shop';

/** A job that can be sent, unless another `status` is given. */
export async function aReadyJob(shop, { status = 'data_confirmed', ...plan } = {}) {
  const { job, program } = await aJob(shop, plan);
  await putAll('nestingJobs', [{ ...job, status }]);
  return { ...job, status, program };
}
