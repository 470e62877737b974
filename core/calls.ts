import { z } from 'zod';
import { approvalCalls } from './approvals/calls';
import { returns, type CallTable } from './callTable';
import { cuttingCalls } from './cutting/calls';
import { dispatchCalls } from './dispatch/calls';
import { flowCalls } from './flow/calls';
import { mediaCalls } from './media/calls';
import { reportCalls } from './reports/calls';
import type { User } from './shop/records';
import type { Instant } from './shop/time';
import { transferCalls } from './transfer/calls';

/** Every callable function: who may call it, with what, and what comes back. */
export const calls = {
  /** Tells a phone that the server still accepts its user, and what time it is there. */
  checkIn: {
    callers: ['everyone'],
    input: z.object({}),
    result: returns<{ user: User; now: Instant }>(),
  },
  ...mediaCalls,
  ...transferCalls,
  ...dispatchCalls,
  ...cuttingCalls,
  ...flowCalls,
  ...approvalCalls,
  ...reportCalls,
} satisfies CallTable;

export type CallName = keyof typeof calls;
/** What a client sends. */
export type CallInput<Name extends CallName> = z.input<(typeof calls)[Name]['input']>;
/** What a handler gets, once the input is parsed. */
export type ParsedInput<Name extends CallName> = z.output<(typeof calls)[Name]['input']>;
export type CallResult<Name extends CallName> = z.output<(typeof calls)[Name]['result']>;
