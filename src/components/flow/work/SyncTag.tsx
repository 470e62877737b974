import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { Tag } from '@/components/common';
import type { StepWork } from '@/hooks/useStepWork';

/** Shows nothing for work that the server has. */
export function SyncTag({ work }: { work: StepWork }) {
  const { t } = useTranslation();
  switch (work.queued?.syncState) {
    case 'pending':
      return <Tag tone="warning" icon={CloudUpload} label={t('common.unsynced')} />;
    case 'failed':
      return <Tag tone="danger" icon={CircleAlert} label={t('flow.work.failed')} />;
    default:
      return null;
  }
}
