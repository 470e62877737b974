import { useTranslation } from 'react-i18next';
import type { NestingJob } from '@core/jobs/records';
import type { LabelClaims } from '@core/transfer/records';
import { labelWarnings } from '@core/transfer/rules';
import { dotted, formatMm } from '@/utils';
import { Notice } from '../common';
import { AsRead } from '../scan';

/** The grade and thickness on a label, held against the job's. */
export function LabelSays({ label, job }: { label: LabelClaims; job: NestingJob }) {
  const { t } = useTranslation();
  const claims = dotted(label.grade, label.thickness !== null && formatMm(label.thickness));
  const needs = dotted(job.plateMaterial, formatMm(job.nominalThickness));
  return labelWarnings(label, job).length > 0 ? (
    <Notice tone="warning" text={t('transfer.label.differs', { claims, needs })} />
  ) : (
    <Notice tone="good" text={t('transfer.label.says', { claims })} />
  );
}

export function LabelNotUnderstood({ code }: { code: string }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      title={t('transfer.label.notUnderstood')}
      text={t('transfer.label.typeFromIt')}
    >
      <AsRead text={code} />
    </Notice>
  );
}
