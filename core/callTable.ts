import { z } from 'zod';
import type { Role } from './shop/records';

export interface CallDefinition {
  /** `everyone` is every active person, so not a gateway. */
  callers: readonly (Role | 'everyone')[];
  input: z.ZodType;
  result: z.ZodType;
}

export type CallTable = Record<string, CallDefinition>;

/** Names a call's result type. Results come from our own server, and are not checked again. */
export const returns = <Result>() => z.custom<Result>();
