import { z } from 'zod';
import { returns, type CallTable } from '../callTable';
import { clientId, recordId } from '../fields';
import { FAILURES, type Dispatch, type Failure } from './records';

export const MACHINES_PER_GATEWAY = 100;

const claim = z.object({ instanceId: recordId, runId: recordId });

const linkCheck = z.object({
  machineCode: z.string().max(100),
  /** An age and not a time, since a shop PC's clock may be wrong. Null when the check failed. */
  passedMsAgo: z.number().int().min(0).nullable(),
});

export type LinkCheck = z.infer<typeof linkCheck>;

export const dispatchCalls = {
  dispatchJob: {
    callers: ['operator'],
    input: z.object({
      id: clientId,
      jobId: recordId,
      machineId: recordId,
      /** The machines that the operator was told may hold the file already. */
      confirmedMachineIds: z.array(recordId).max(MACHINES_PER_GATEWAY).default([]),
    }),
    result: returns<Dispatch>(),
  },
  /** A phone's countdown has ended. Only the server's clock decides. */
  expireDispatch: {
    callers: ['everyone'],
    input: z.object({ dispatchId: recordId }),
    result: returns<Dispatch>(),
  },
  /** A gateway's heartbeat. It gets the active dispatches back, in case its listener missed one. */
  reportLinks: {
    callers: ['gateway'],
    input: z.object({ checks: z.array(linkCheck).max(MACHINES_PER_GATEWAY) }),
    result: returns<{ machineCodes: string[]; active: Dispatch[] }>(),
  },
  claimDispatch: {
    callers: ['gateway'],
    input: z.object({
      dispatchId: recordId,
      claim,
      /** Takes the claim over from an earlier run of the same gateway. */
      recovering: z.boolean().default(false),
    }),
    result: returns<{ granted: boolean; msLeft: number }>(),
  },
  answerDispatch: {
    callers: ['gateway'],
    input: z.object({
      dispatchId: recordId,
      claim,
      outcome: z.literal(['acknowledged', ...(Object.keys(FAILURES) as Failure[])]),
    }),
    result: returns<Dispatch>(),
  },
} satisfies CallTable;
