import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useQueue, type JobView } from '@/hooks';
import { refusalText } from '@/utils';
import { Button, Notice } from '../common';

/** Says that a job shows work which the server does not have yet, or has refused. */
export function UnsentWork({ view: { job, unsent } }: { view: JobView }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const othersToo = useStore(useQueue().state, ({ othersJobIds }) => othersJobIds.includes(job.id));
  const refusal = unsent.find(item => item.refusal)?.refusal;

  return (
    <>
      {refusal ? (
        <Notice tone="danger" title={t('jobs.refused')} text={refusalText(refusal)}>
          <Button
            compact
            label={t('jobs.sortOut')}
            onPress={() => navigation.navigate('OfflineData')}
          />
        </Notice>
      ) : (
        unsent.length > 0 && (
          <Notice
            tone="warning"
            icon={CloudUpload}
            text={t('jobs.unsent', { count: unsent.length })}
          />
        )
      )}
      {othersToo && <Notice tone="warning" text={t('jobs.othersUnsent')} />}
    </>
  );
}
