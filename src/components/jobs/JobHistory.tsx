import { useTranslation } from 'react-i18next';
import type { NestingJob } from '@core/jobs/records';
import { hasRole } from '@core/shop/access';
import { useSource, useUser } from '@/hooks';
import { jobDispatchesSource, jobReportsSource, jobTransfersSource } from '@/services/jobSources';
import { formatDateTime } from '@/utils';
import { Button, Card, Timeline } from '../common';
import { transferEntries } from '../transfer';
import { cutEntry, dispatchEntries, rulingEntry, type HistoryEntry } from './historyEntries';
import { useReverseReport } from './useRulings';

export function JobHistory({ job }: { job: NestingJob }) {
  const { t } = useTranslation();
  const supervises = hasRole(useUser(), 'supervisor');
  const reverse = useReverseReport();
  const transfers = useSource(jobTransfersSource(job.id)).data ?? [];
  const dispatches = useSource(jobDispatchesSource(job.id, job.assignedWorkshopId)).data ?? [];
  const reports = useSource(jobReportsSource(job.id)).data ?? [];

  const entries: HistoryEntry[] = [
    ...transferEntries(transfers, t),
    ...dispatches.flatMap(dispatch => dispatchEntries(dispatch, t)),
    ...reports.flatMap(report => {
      if (report.reversal)
        return [cutEntry(report, t), rulingEntry('reversed', report.reversal, t)];
      const extra = supervises && (
        <Button
          compact
          variant="secondary"
          label={t('jobs.reverse.action')}
          onPress={() => reverse(report)}
        />
      );
      return [{ ...cutEntry(report, t), extra }];
    }),
    ...(job.closed ? [rulingEntry('closed', job.closed, t)] : []),
  ];
  if (entries.length === 0) return null;

  return (
    <Card title={t('jobs.history.title')}>
      <Timeline
        entries={entries
          .sort((a, b) => a.at - b.at)
          .map(entry => ({ ...entry, time: formatDateTime(entry.at) }))}
      />
    </Card>
  );
}
