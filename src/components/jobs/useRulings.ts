import { useTranslation } from 'react-i18next';
import { filesLeftByClosing } from '@core/cutting/closing';
import type { CutReport } from '@core/cutting/records';
import { remaining } from '@core/cutting/rules';
import type { NestingJob } from '@core/jobs/records';
import { useCall } from '@/hooks';
import { isOffline } from '@/stores';
import { errorText } from '@/utils';
import { useSheets } from '../overlay';

export function useCloseJob(job: NestingJob) {
  const { t } = useTranslation();
  const { ask, confirm, toast } = useSheets();
  const call = useCall('closeJob');
  const files = filesLeftByClosing(job);
  const close = (reason: string | null) =>
    call.mutateAsync({
      jobId: job.id,
      reason,
      confirmedMachineIds: files.map(file => file.machineId),
    });

  return async () => {
    if (isOffline()) return toast(t('common.needsNetwork'));
    const question = {
      title: t('jobs.close.question', { jobNo: job.jobNo }),
      accept: t('jobs.close.action'),
    };
    if (remaining(job) > 0) {
      const warnings = [
        t('jobs.close.uncut', { count: remaining(job) }),
        ...files.map(({ machineCode, fileName }) =>
          t('jobs.close.fileLeft', { machineCode, fileName }),
        ),
      ];
      await ask({
        ...question,
        message: warnings.join('\n'),
        label: t('common.reason'),
        onSubmit: close,
      });
    } else if (await confirm({ ...question, message: t('jobs.close.final') })) {
      await close(null).catch(error => toast(errorText(error)));
    }
  };
}

export function useReverseReport() {
  const { t } = useTranslation();
  const { ask, toast } = useSheets();
  const call = useCall('reverseCutReport');

  return (report: CutReport) =>
    isOffline()
      ? toast(t('common.needsNetwork'))
      : ask({
          title: t('jobs.reverse.question'),
          message: t('jobs.reverse.effect'),
          label: t('common.reason'),
          accept: t('jobs.reverse.action'),
          onSubmit: reason => call.mutateAsync({ reportId: report.id, reason }),
        });
}
