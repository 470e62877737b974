import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { issuesFrom, stationOf } from '@core/flow/rules';
import type { Station } from '@core/shop/records';
import { IconButton } from '@/components/common';
import { IssueDesk, NoStationScreen } from '@/components/flow';
import { useSheets } from '@/components/overlay';
import { useStations, useUser } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';

export function PartIssueScreen({ route }: ScreenProps<'PartIssue'>) {
  const { t } = useTranslation();
  const { choose } = useSheets();
  const user = useUser();
  const own = useStations().data?.filter(station => issuesFrom(user, station)) ?? [];
  const [chosen, setChosen] = useState<Station>();
  const station = chosen ?? stationOf(user, own);
  if (!station) return <NoStationScreen title={t('common.screens.partIssue')} />;

  const title = t('flow.issue.from');
  async function switchStation() {
    const choices = own.map(value => ({ value, label: value.name }));
    setChosen((await choose({ title, choices, selected: station })) ?? station);
  }

  return (
    <IssueDesk
      key={station.id}
      station={station}
      jobId={route.params?.jobId}
      stationSwitch={
        own.length > 1 && <IconButton icon={ArrowLeftRight} label={title} onPress={switchStation} />
      }
    />
  );
}
