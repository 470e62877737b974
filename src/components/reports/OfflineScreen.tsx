import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { Empty, Screen } from '../common';

/** Replaces a report while the phone is offline: reports are computed on request and not cached. */
export function OfflineScreen({ title }: { title: string }) {
  const { t } = useTranslation();
  return (
    <Screen title={title}>
      <Empty icon={WifiOff} title={t('reports.offline.title')} text={t('reports.offline.text')} />
    </Screen>
  );
}
