import { useTranslation } from 'react-i18next';
import type { Dispatch } from '@core/dispatch/records';
import type { NestingJob } from '@core/jobs/records';
import { OPEN_STATUSES } from '@core/jobs/rules';
import { Notice } from '@/components/common';
import { Countdown } from './Countdown';

/** How a dispatch stands, and what the operator does next. */
export function Outcome({ job, dispatch }: { job: NestingJob; dispatch: Dispatch }) {
  const { t } = useTranslation();
  const { status, failure, claimedAt } = dispatch;
  const names = { machine: dispatch.machineCode, fileName: dispatch.fileName };

  if (failure) {
    const advice = claimedAt
      ? t(`dispatch.failure.${failure}.advice`, names)
      : t('dispatch.notPickedUp');
    return <Notice tone="danger" title={t(`dispatch.failure.${failure}.title`)} text={advice} />;
  }
  if (status !== 'acknowledged') return <Countdown dispatch={dispatch} />;
  const next = OPEN_STATUSES.includes(job.status) ? t('dispatch.stored.text') : undefined;
  return <Notice tone="good" title={t('dispatch.stored.title', names)} text={next} />;
}
