import type { Failure } from '@core/dispatch/records';

/** A fault that the operator can be told by name. Any other error counts as a lost link. */
export class DeliveryError extends Error {
  readonly failure: Failure;

  constructor(failure: Failure, message: string) {
    super(message);
    this.name = 'DeliveryError';
    this.failure = failure;
  }
}

export const failureOf = (error: unknown): Failure =>
  error instanceof DeliveryError ? error.failure : 'linkLost';

export const messageOf = (error: unknown) => (error as Error).message;
