import { isActive } from '@core/dispatch/rules';
import type { NestingJob } from '@core/jobs/records';
import { useSource } from '@/hooks';
import { useDeadline } from '@/hooks/useDispatch';
import { jobDispatchesSource } from '@/services/jobSources';
import { Outcome } from './Outcome';

/** The job's latest dispatch: its countdown while active, then its result until a cut is reported. */
export function DispatchStatus({ job }: { job: NestingJob }) {
  const dispatches = useSource(jobDispatchesSource(job.id, job.assignedWorkshopId));
  const dispatch = useDeadline(dispatches.data?.[0]);
  if (!dispatch) return null;

  const isAwaitingCut = !job.closed && job.reportIds.length === 0;
  return isActive(dispatch) || isAwaitingCut ? <Outcome job={job} dispatch={dispatch} /> : null;
}
