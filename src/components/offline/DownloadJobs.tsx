import { useIsMutating, useMutation } from '@tanstack/react-query';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { useTranslation } from 'react-i18next';
import { useUser, useWorkshop } from '@/hooks';
import { downloadJobs, useDownloadProgress } from '@/services/downloads';
import { useOffline } from '@/stores';
import { Button, ErrorNotice, NeedsNetwork, Notice, Progress, Text } from '../common';

const mutationKey = ['download jobs'];

export function DownloadJobs() {
  const { t } = useTranslation();
  const user = useUser();
  const workshop = useWorkshop();
  const offline = useOffline();
  const { saved, total } = useDownloadProgress();
  const {
    mutate,
    data: result,
    error,
  } = useMutation({ mutationKey, mutationFn: () => downloadJobs(user, workshop.id) });
  // A download goes on when its screen is left.
  const running = useIsMutating({ mutationKey }) > 0;
  const progress = t('offline.download.progress', { saved, total });

  return (
    <>
      <Text quiet>{running && total > 0 ? progress : t('offline.download.about')}</Text>
      {running && <Progress label={progress} share={total && saved / total} />}
      {result && (
        <Notice tone="good" text={t('offline.download.done', { count: result.savedCount })} />
      )}
      {result && result.failedCount > 0 && (
        <Notice tone="danger" text={t('offline.download.failed', { count: result.failedCount })} />
      )}
      {result && result.overLimitCount > 0 && (
        <Notice
          tone="warning"
          text={t('offline.download.leftOut', { count: result.overLimitCount })}
        />
      )}
      <ErrorNotice error={error} />
      <NeedsNetwork />
      <Button
        variant="secondary"
        icon={CloudDownload}
        label={t('offline.download.action')}
        disabled={offline}
        busy={running}
        onPress={mutate}
      />
    </>
  );
}
