import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { useStations } from '@/hooks';
import { Empty, Loaded, Screen } from '../common';

/** Stands in for a station's screen until the stations have come, or when none is the user's. */
export function NoStationScreen({ title }: { title: string }) {
  const { t } = useTranslation();
  return (
    <Screen title={title}>
      <Loaded from={useStations()}>
        {() => (
          <Empty
            icon={MapPinOff}
            title={t('flow.issue.noStation')}
            text={t('flow.issue.noStationHint')}
          />
        )}
      </Loaded>
    </Screen>
  );
}
