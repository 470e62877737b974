import { calls, type CallName, type CallResult, type ParsedInput } from '@core/calls';
import { Refusal } from '@core/refusal';
import type { Clock } from '@core/shop/time';
import * as approvals from './approvals';
import * as cutting from './cutting';
import * as dispatch from './dispatch';
import * as flow from './flow';
import * as media from './media';
import * as reports from './reports';
import type { Handler } from './shared';
import { checkCaller, needsNewToken, type Credentials } from './shared/caller';
import * as transfer from './transfer';

const handlers: { [Name in CallName]: Handler<Name> } = {
  checkIn: async (_, { caller, clock }) => ({ user: caller, now: clock() }),
  ...media,
  ...transfer,
  ...dispatch,
  ...cutting,
  ...flow,
  ...approvals,
  ...reports,
};

/** The one way into every handler: check the caller, parse the input, run. */
export async function serve<Name extends CallName>(
  name: Name,
  request: { auth?: Credentials; data: unknown },
  clock: Clock,
): Promise<CallResult<Name>> {
  // Checked first: a refusal of another user's role would fail the author's queued work.
  const authorId = (request.data as { authorId?: unknown } | null)?.authorId;
  if (authorId && authorId !== request.auth?.uid) {
    throw needsNewToken("authorId does not match the token's uid.");
  }
  const caller = await checkCaller(request.auth, calls[name].callers);

  const parsed = calls[name].input.safeParse(request.data);
  if (!parsed.success) {
    const [{ path, message }] = parsed.error.issues;
    throw new Refusal('badInput', { problem: `${path.join('.') || 'input'}: ${message}` });
  }

  return handlers[name](parsed.data as ParsedInput<Name>, { name, caller, clock });
}
