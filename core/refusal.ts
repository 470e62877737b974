import { approvalRefusals } from './approvals/refusals';
import { cuttingRefusals } from './cutting/refusals';
import { dispatchRefusals } from './dispatch/refusals';
import { flowRefusals } from './flow/refusals';
import { reportRefusals } from './reports/refusals';
import { transferRefusals } from './transfer/refusals';

export const commonRefusals = {
  accountDisabled: 'Account disabled. Ask your supervisor.',
  noUserRecord: 'This account is not set up for Torchside. Ask your supervisor.',
  notAllowed: 'Your role or workshop does not allow this.',
  badInput: 'The server could not accept this entry ({{problem}}).',
  notFound: 'This record could not be found.',
  idReused: 'This was already sent with other values.',
  shopNotSetUp: 'The office has not set up the company yet.',
  photoTooLarge: 'The photo is larger than {{megabytes}} MB.',
  notAPhoto: 'The photo is not a JPEG or PNG picture.',
} as const;

/** Every reason for which the server says no, with its English text. The app translates by reason. */
export const refusals = {
  ...commonRefusals,
  ...transferRefusals,
  ...dispatchRefusals,
  ...cuttingRefusals,
  ...flowRefusals,
  ...approvalRefusals,
  ...reportRefusals,
} as const;

export type Reason = keyof typeof refusals;
/** The names and numbers that a reason's text quotes. */
export type Facts = Record<string, string | number>;

/** A considered no. Unlike any other failure, sending the same thing again will not help. */
export class Refusal extends Error {
  readonly reason: Reason;
  readonly facts: Facts;

  constructor(reason: Reason, facts: Facts = {}) {
    super(refusals[reason].replace(/{{(\w+)}}/g, (_, name: string) => String(facts[name])));
    this.name = 'Refusal';
    this.reason = reason;
    this.facts = facts;
  }
}

export const isReason = (reason: unknown): reason is Reason =>
  typeof reason === 'string' && Object.keys(refusals).includes(reason);
