import { useTranslation } from 'react-i18next';
import { isUnsent, type QueueItem } from '@/services/queue';
import { dotted, formatDateTime, refusalText } from '@/utils';
import { Card, Notice, Stack, Tag, Text } from '../common';
import { describeWork } from './describeWork';
import { SYNC_LOOKS } from './SyncTag';
import { WorkActions } from './WorkActions';

export function WorkCard({ item, heldBack }: { item: QueueItem; heldBack: boolean }) {
  const { t } = useTranslation();
  return (
    <Card
      title={dotted(t(`offline.kinds.${item.call}`), item.subject)}
      aside={<Tag {...SYNC_LOOKS[item.syncState]} label={t(`offline.states.${item.syncState}`)} />}
    >
      <Stack>
        <Text>{describeWork(item, t)}</Text>
        <Text quiet>{t('offline.savedAt', { time: formatDateTime(item.savedAt) })}</Text>
      </Stack>
      {item.refusal && <Notice tone="danger" text={refusalText(item.refusal)} />}
      {heldBack && <Notice tone="neutral" text={t('offline.heldBack')} />}
      {item.inDoubt && <Notice tone="neutral" text={t('offline.inDoubt')} />}
      {isUnsent(item) && <WorkActions item={item} />}
    </Card>
  );
}
