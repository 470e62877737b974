import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useQueue } from '@/hooks';
import type { Routes } from '@/navigation';
import { isEditable, type QueueItem } from '@/services/queue';
import { Button, ErrorNotice, Inline } from '../common';
import { useSheets } from '../overlay';

/** What can be done with a pending or failed item. */
export function WorkActions({ item }: { item: QueueItem }) {
  const { t } = useTranslation();
  const navigation = useNavigation<NativeStackNavigationProp<Routes>>();
  const { confirm } = useSheets();
  const queue = useQueue();
  const queuedId = item.input.id;
  const change = useMutation({
    mutationFn: (action: 'retry' | 'discard') => queue[action](queuedId),
  });
  const reason = item.refusal?.reason;

  // `navigate` would only replace the params when a list of the same route is on top.
  function openEditForm() {
    switch (item.call) {
      case 'confirmDataTransfer':
        return navigation.push('DataTransfer', { jobId: item.input.jobId, queuedId });
      case 'submitCutReport':
        return navigation.push('CutReport', { jobId: item.input.jobId, queuedId });
      case 'submitProcessReport':
        return navigation.push('ProcessReport', { queuedId });
      case 'submitInspection':
        return navigation.push('Inspection', { queuedId });
    }
  }

  async function discard() {
    const agreed = await confirm({
      title: t('offline.discard.question'),
      message: t(item.inDoubt ? 'offline.discard.inDoubt' : 'offline.discard.lost'),
      accept: t('offline.discard.action'),
      decline: t('offline.discard.keep'),
      risky: true,
    });
    if (agreed) change.mutate('discard');
  }

  return (
    <>
      {(reason === 'plateConflict' || reason === 'supervisorCorrects') && (
        <Button compact label={t('offline.keepTheirs')} onPress={() => change.mutate('discard')} />
      )}
      <Inline wrap>
        {item.refusal && (
          <Button
            compact
            fill
            variant="secondary"
            label={t('common.retry')}
            onPress={() => change.mutate('retry')}
          />
        )}
        {isEditable(item) && (
          <Button
            compact
            fill
            variant="secondary"
            label={t('offline.edit')}
            onPress={openEditForm}
          />
        )}
        <Button
          compact
          fill
          variant="danger"
          label={t('offline.discard.action')}
          onPress={discard}
        />
      </Inline>
      <ErrorNotice error={change.error} />
    </>
  );
}
