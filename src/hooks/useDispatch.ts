import { useEffect } from 'react';
import { Unanswered } from '@api/unanswered';
import type { Dispatch, HeldFile } from '@core/dispatch/records';
import { ACKNOWLEDGE_WITHIN_MS, isActive } from '@core/dispatch/rules';
import { newId } from '@/lib';
import { serverNow, useOffline } from '@/stores';
import { useCall } from './useCall';

const ASK_AGAIN_MS = 2_000;

/** A call's reply and the listener's word come in either order. */
const newest = (...versions: (Dispatch | undefined)[]): Dispatch | undefined =>
  versions
    .filter(version => version !== undefined)
    .sort((one, other) => other.createdAt - one.createdAt || other.updatedAt - one.updatedAt)[0];

/** Asks the server to settle a dispatch when its countdown ends, and until the server agrees. */
function useDeadline(known: Dispatch | undefined) {
  const { mutate: expire, data: answer, isPending } = useCall('expireDispatch');
  const offline = useOffline();
  const dispatch = newest(known, answer);

  useEffect(() => {
    if (!dispatch || !isActive(dispatch) || isPending || offline) return;
    const msLeft = Math.min(dispatch.deadline - serverNow(), ACKNOWLEDGE_WITHIN_MS);
    const ask = () => expire({ dispatchId: dispatch.id });
    const timer = setTimeout(ask, Math.max(msLeft, ASK_AGAIN_MS));
    return () => clearTimeout(timer);
  }, [dispatch, isPending, offline, expire]);

  return dispatch;
}

/** Sends a job, and follows its latest dispatch, whoever made it. */
export function useDispatch(jobId: string, listed: Dispatch | undefined) {
  const call = useCall('dispatchJob');
  const latest = useDeadline(newest(listed, call.data));
  // A call can go through though its reply is lost, and then there is nothing to report.
  const error = call.variables?.id === latest?.id ? null : call.error;

  function send(machineId: string, confirmed: HeldFile[]) {
    const unanswered = error instanceof Unanswered ? call.variables : undefined;
    const id = unanswered?.machineId === machineId ? unanswered.id : newId();
    const confirmedMachineIds = confirmed.map(file => file.machineId);
    call.mutate({ id, jobId, machineId, confirmedMachineIds });
  }

  return { latest, send, error, busy: call.isPending };
}
