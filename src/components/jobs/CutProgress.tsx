import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { piecesShort, remaining } from '@core/cutting/rules';
import type { NestingJob } from '@core/jobs/records';
import { Card, Figures, Progress, Tag } from '../common';

export function CutProgress({ job }: { job: NestingJob }) {
  const { t } = useTranslation();
  if (job.reportIds.length === 0 && !job.closed) return null;
  const title = t('jobs.cutOf', { cut: job.cutQty, planned: job.plannedQty });
  const short = piecesShort(job);

  return (
    <Card
      title={title}
      aside={
        short > 0 && (
          <Tag tone="warning" icon={TriangleAlert} label={t('jobs.short', { count: short })} />
        )
      }
    >
      <Progress label={title} share={job.cutQty / job.plannedQty} />
      <Figures
        figures={[
          { label: t('cutting.done'), value: String(job.cutQty) },
          { label: t('cutting.scrap'), value: String(job.scrapQty) },
          { label: t('jobs.uncut'), value: String(remaining(job)) },
        ]}
      />
    </Card>
  );
}
