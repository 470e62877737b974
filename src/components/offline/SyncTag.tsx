import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import type { QueueItem } from '@/services/queue';
import { Tag, type TagLook } from '../common';

export const SYNC_LOOKS: Record<QueueItem['syncState'], TagLook> = {
  pending: { tone: 'warning', icon: CloudUpload },
  failed: { tone: 'danger', icon: CircleAlert },
  synced: { tone: 'good', icon: CircleCheck },
};

/** Counts unsent work, in red if the server has refused any of it. */
export function SyncTag({ items, count = items.length }: { items: QueueItem[]; count?: number }) {
  const { t } = useTranslation();
  const failed = items.some(item => item.syncState === 'failed');
  return (
    <Tag {...SYNC_LOOKS[failed ? 'failed' : 'pending']} label={t('offline.unsynced', { count })} />
  );
}
