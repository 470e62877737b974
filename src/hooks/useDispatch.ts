import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { Unanswered } from '@api/unanswered';
import type { Dispatch, HeldFile } from '@core/dispatch/records';
import { ACKNOWLEDGE_WITHIN_MS, isActive } from '@core/dispatch/rules';
import { newId } from '@/lib';
import { serverNow, useOffline } from '@/stores';
import { useCall } from './useCall';

const EXPIRE_RETRY_DELAY_MS = 2_000;

/** A call's reply and the listener's word come in either order. */
const newest = (...versions: (Dispatch | undefined)[]): Dispatch | undefined =>
  versions
    .filter(version => version !== undefined)
    .sort((one, other) => other.createdAt - one.createdAt || other.updatedAt - one.updatedAt)[0];

/** Calls `expireDispatch` from the deadline on until the dispatch ends. Returns its latest version. */
export function useDeadline(knownDispatch: Dispatch | undefined) {
  const { mutate: expireDispatch, data: response, isPending } = useCall('expireDispatch');
  const isOffline = useOffline();
  // The job screen stays mounted under the dispatch screen, and only one of them should call.
  const isFocused = useIsFocused();
  const canCall = isFocused && !isOffline && !isPending;
  const dispatch = newest(knownDispatch, response);

  useEffect(() => {
    if (!dispatch || !isActive(dispatch) || !canCall) return;
    const remainingMs = Math.min(dispatch.deadline - serverNow(), ACKNOWLEDGE_WITHIN_MS);
    const timer = setTimeout(
      () => expireDispatch({ dispatchId: dispatch.id }),
      Math.max(remainingMs, EXPIRE_RETRY_DELAY_MS),
    );
    return () => clearTimeout(timer);
  }, [dispatch, canCall, expireDispatch]);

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
