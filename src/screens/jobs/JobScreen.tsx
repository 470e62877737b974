import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { Button, Figures, IconButton, Screen, WaitingScreen } from '@/components/common';
import { DispatchStatus, HeldFiles } from '@/components/dispatch';
import { JobDrawing } from '@/components/drawing';
import {
  CutProgress,
  JobHistory,
  JobSteps,
  PartList,
  UnsentWork,
  useJobActions,
} from '@/components/jobs';
import { useSheets } from '@/components/overlay';
import { useJob, useProjectName, type JobView } from '@/hooks';
import type { ScreenProps } from '@/navigation';
import { dotted, formatMm, formatPercent, formatSize } from '@/utils';

export function JobScreen({ route }: ScreenProps<'Job'>) {
  const { t } = useTranslation();
  const view = useJob(route.params.jobId);
  return view.data ? <Job view={view.data} /> : <WaitingScreen title={t('jobs.one')} from={view} />;
}

function Job({ view }: { view: JobView }) {
  const { t } = useTranslation();
  const { choose } = useSheets();
  const { job } = view;
  const project = useProjectName(job.projectId);
  const { main, others } = useJobActions(job);

  async function showOthers() {
    const choices = others.map(({ label, icon, open }) => ({ label, icon, value: open }));
    (await choose({ title: job.jobNo, choices }))?.();
  }

  return (
    <Screen
      title={job.jobNo}
      subtitle={dotted(
        project,
        t(`common.machineTypes.${job.machineType}`),
        t(`jobs.status.${job.status}`),
      )}
      action={
        others.length > 0 && (
          <IconButton icon={Ellipsis} label={t('jobs.more')} onPress={showOthers} />
        )
      }
      top={<JobDrawing view={view} />}
      strip={
        <Figures
          figures={[
            { label: t('common.material'), value: job.plateMaterial },
            { label: t('common.thickness'), value: formatMm(job.nominalThickness) },
            { label: t('common.plateSize'), value: formatSize(job.plateLength, job.plateWidth) },
            { label: t('jobs.utilisation'), value: formatPercent(job.utilisation) },
          ]}
        />
      }
      footer={main && <Button label={main.label} icon={main.icon} onPress={main.open} />}
    >
      <UnsentWork view={view} />
      <DispatchStatus job={job} />
      <JobSteps view={view} />
      <CutProgress job={job} />
      <PartList view={view} />
      <HeldFiles job={job} />
      <JobHistory job={job} />
    </Screen>
  );
}
