import CloudCheck from 'lucide-react-native/icons/cloud-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { hasRole } from '@core/shop/access';
import { Button, Card, CardList, Notice, Screen } from '@/components/common';
import { DamagedEntries, DownloadJobs, SignInAgain, WorkCard } from '@/components/offline';
import { useSheets } from '@/components/overlay';
import { useQueue, useQueueItems, useUnsyncedCount, useUser } from '@/hooks';
import { isUnsent, readyToSend } from '@/services/queue';

const SYNCED_SHOWN = 10;

export function OfflineDataScreen() {
  const { t } = useTranslation();
  const { toast } = useSheets();
  const seesJobs = hasRole(useUser(), 'operator', 'supervisor');
  const queue = useQueue();
  const items = useQueueItems();
  const allSynced = useUnsyncedCount() === 0;
  const syncing = useStore(queue.activity, activity => activity.syncing);
  const ready = new Set(readyToSend(items));
  const synced = items
    .filter(item => !isUnsent(item))
    .slice(-SYNCED_SHOWN)
    .reverse();

  async function syncNow() {
    await queue.sync();
    if (readyToSend(queue.state.getState().items).length > 0) toast(t('offline.stillWaiting'));
  }

  return (
    <Screen
      fixed
      title={t('common.screens.offlineData')}
      footer={
        ready.size > 0 && (
          <Button icon={RefreshCw} label={t('offline.syncNow')} busy={syncing} onPress={syncNow} />
        )
      }
    >
      <CardList
        header={
          <>
            <SignInAgain />
            <DamagedEntries />
            {allSynced && (
              <Notice
                tone="good"
                icon={CloudCheck}
                title={t('offline.allSynced')}
                text={t('offline.about')}
              />
            )}
          </>
        }
        items={items.filter(isUnsent).map(item => ({ id: item.input.id, item }))}
        renderItem={({ item }) => (
          <WorkCard item={item} heldBack={item.syncState === 'pending' && !ready.has(item)} />
        )}
        footer={
          <>
            {seesJobs && (
              <Card title={t('offline.download.title')}>
                <DownloadJobs />
              </Card>
            )}
            {synced.map(item => (
              <WorkCard key={item.input.id} item={item} heldBack={false} />
            ))}
          </>
        }
      />
    </Screen>
  );
}
