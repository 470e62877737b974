import { Unanswered } from '@api/unanswered';
import { Refusal, type Facts, type Reason } from '@core/refusal';
import { i18n } from '@/i18n';
import { QueueError } from '@/services/queue';

export const refusalText = ({ reason, facts }: { reason: Reason; facts: Facts }): string =>
  i18n.t(`refusals.${reason}` as 'refusals.notFound', { replace: facts });

/** Any failure, in words that tell the user what to do. */
export function errorText(error: unknown): string {
  if (error instanceof Refusal) return refusalText(error);
  if (error instanceof QueueError) return i18n.t(`common.errors.${error.why}`);
  return i18n.t(error instanceof Unanswered ? 'common.errors.unanswered' : 'common.errors.unknown');
}
