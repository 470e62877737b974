import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useQueue } from '@/hooks';
import { errorText } from '@/utils';
import { Button, Notice } from '../common';
import { useSheets } from '../overlay';

export function DamagedEntries() {
  const { t } = useTranslation();
  const { confirm, toast } = useSheets();
  const queue = useQueue();
  const keys = useStore(queue.state, ({ damagedKeys }) => damagedKeys);

  async function discard(key: string) {
    const question = { title: t('offline.discard.question'), accept: t('offline.discard.action') };
    if (!(await confirm({ ...question, decline: t('offline.discard.keep'), risky: true }))) return;
    await queue.discardDamaged(key).catch(error => toast(errorText(error)));
  }

  return keys.map(key => (
    <Notice
      key={key}
      tone="danger"
      title={t('offline.damaged.title')}
      text={t('offline.damaged.text')}
    >
      <Button compact label={t('offline.discard.action')} onPress={() => discard(key)} />
    </Notice>
  ));
}
