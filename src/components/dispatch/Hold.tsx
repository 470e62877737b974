import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { jobObstacle } from '@core/dispatch/rules';
import { operatesIn } from '@core/shop/access';
import { Button, NeedsNetwork, Notice } from '@/components/common';
import { useUser, type JobView } from '@/hooks';
import { useOffline } from '@/stores';

/** What keeps this user from sending this job to any machine, or null. */
export function useHold({ job, unsent }: JobView) {
  const user = useUser();
  const offline = useOffline();
  const plateEntries = unsent.filter(item => item.call === 'confirmDataTransfer');

  if (!operatesIn(user, job.assignedWorkshopId)) return 'operatorsOnly';
  // The job may stand confirmed by a colleague, for another plate than the one this user saw.
  if (plateEntries.some(item => item.syncState === 'failed')) return 'plateRefused';
  const obstacle = jobObstacle(job);
  if (obstacle) return obstacle;
  if (offline) return 'offline';
  return plateEntries.length > 0 ? 'plateUnsynced' : null;
}

export function HoldNotice({ hold, jobId }: { hold: ReturnType<typeof useHold>; jobId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  switch (hold) {
    case null:
      return null;
    case 'offline':
      return <NeedsNetwork />;
    case 'nothingToSend':
      return <Notice tone="info" text={t('refusals.nothingToSend')} />;
    case 'operatorsOnly':
    case 'plateUnsynced':
      return <Notice tone="info" text={t(`dispatch.hold.${hold}`)} />;
    case 'confirmBeforeSending':
      return (
        <Notice tone="warning" text={t('refusals.confirmBeforeSending')}>
          <Button
            label={t('common.screens.dataTransfer')}
            onPress={() => navigation.navigate('DataTransfer', { jobId })}
          />
        </Notice>
      );
    case 'plateRefused':
      return (
        <Notice tone="warning" text={t('dispatch.hold.plateRefused')}>
          <Button
            label={t('common.screens.offlineData')}
            onPress={() => navigation.navigate('OfflineData')}
          />
        </Notice>
      );
  }
}
