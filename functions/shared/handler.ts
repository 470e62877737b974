import type { CallName, CallResult, ParsedInput } from '@core/calls';
import type { User } from '@core/shop/records';
import type { Clock } from '@core/shop/time';

export interface CallContext {
  name: CallName;
  /** Active, and with only the roles that both their token and their record give. */
  caller: User;
  clock: Clock;
}

export type Handler<Name extends CallName> = (
  input: ParsedInput<Name>,
  context: CallContext,
) => Promise<CallResult<Name>>;
