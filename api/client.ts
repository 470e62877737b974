import { httpsCallable, type Functions } from 'firebase/functions';
import type { CallInput, CallName, CallResult } from '@core/calls';
import { isReason, Refusal, type Facts } from '@core/refusal';
import { Unanswered, within } from './unanswered';

const CALL_TIMEOUT_MS = 20_000;

export interface Api {
  /** Rejects with a `Refusal`, or else with `Unanswered`. */
  call<Name extends CallName>(
    name: Name,
    input: CallInput<Name>,
    timeoutMs?: number,
  ): Promise<CallResult<Name>>;
}

export function createApi(functions: Functions): Api {
  return {
    async call<Name extends CallName>(name: Name, input: unknown, timeoutMs = CALL_TIMEOUT_MS) {
      const send = httpsCallable<unknown, CallResult<Name>>(functions, name, {
        timeout: timeoutMs,
      });
      try {
        // The SDK's own timeout starts only once it has a token, which can take a minute.
        return (await within(timeoutMs, send(input))).data;
      } catch (error) {
        throw explain(error);
      }
    },
  };
}

/** A portal or proxy can produce any error code, so only one of our reasons marks a refusal. */
function explain(error: unknown): Refusal | Unanswered {
  if (error instanceof Unanswered) return error;
  const { code, details } = error as {
    code?: string;
    details?: { reason?: unknown; facts?: Facts };
  };
  return isReason(details?.reason)
    ? new Refusal(details.reason, details.facts)
    : new Unanswered(code ?? 'unknown');
}
