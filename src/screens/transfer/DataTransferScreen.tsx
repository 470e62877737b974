import { useTranslation } from 'react-i18next';
import { WaitingScreen } from '@/components/common';
import { useJob } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { TransferForm } from './TransferForm';

/** Confirms a job's plate, corrects the entry that stands, or edits one that is still queued. */
export function DataTransferScreen({ route, navigation }: ScreenProps<'DataTransfer'>) {
  const { t } = useTranslation();
  const { jobId, queuedId } = route.params;
  const view = useJob(jobId);

  if (!view.data) return <WaitingScreen title={t('common.screens.dataTransfer')} from={view} />;
  return (
    <TransferForm
      view={view.data}
      queuedId={queuedId}
      reopen={id => navigation.replace('DataTransfer', { jobId, queuedId: id })}
    />
  );
}
