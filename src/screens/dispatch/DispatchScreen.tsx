import { useTranslation } from 'react-i18next';
import { WaitingScreen } from '@/components/common';
import { useJob, useMachines, useSource } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { jobDispatchesSource } from '@/services/jobSources';
import { SendToMachine } from './SendToMachine';

export function DispatchScreen({ route }: ScreenProps<'Dispatch'>) {
  const { t } = useTranslation();
  const { jobId } = route.params;
  const view = useJob(jobId);
  const workshopId = view.data?.job.assignedWorkshopId;
  const machines = useMachines(workshopId);
  const dispatches = useSource(workshopId ? jobDispatchesSource(jobId, workshopId) : null);

  const title = t('common.screens.dispatch');
  if (!view.data) return <WaitingScreen title={title} from={view} />;
  if (!machines.data) return <WaitingScreen title={title} from={machines} />;
  if (dispatches.isPending) return <WaitingScreen title={title} from={dispatches} />;
  return <SendToMachine view={view.data} machines={machines.data} listed={dispatches.data?.[0]} />;
}
