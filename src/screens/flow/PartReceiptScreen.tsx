import PackageCheck from 'lucide-react-native/icons/package-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList, Screen, Tabs } from '@/components/common';
import { NoStationScreen, ScanSlipButton, SlipCard, SlipNumberField } from '@/components/flow';
import { usePaged, useStations, useUser } from '@/hooks';
import { incomingSlipsQuery, signedSlipsQuery } from '@/services/flowSources';

const QUERIES = { toSign: incomingSlipsQuery, signed: signedSlipsQuery };
const TABS = ['toSign', 'signed'] as const;

export function PartReceiptScreen() {
  const { t } = useTranslation();
  const { stationId } = useUser();
  const station = useStations().data?.find(({ id }) => id === stationId);
  const [tab, setTab] = useState<keyof typeof QUERIES>('toSign');
  const slips = usePaged(stationId ? QUERIES[tab](stationId) : null);
  const title = t('common.screens.partReceipt');
  if (!station) return <NoStationScreen title={title} />;

  const tabs = TABS.map(key => ({ key, label: t(`flow.receipt.${key}`) }));
  return (
    <Screen fixed title={title} subtitle={station.name} footer={<ScanSlipButton />}>
      <PagedList
        from={slips}
        header={
          <>
            <SlipNumberField />
            <Tabs tabs={tabs} selected={tab} onSelect={setTab} />
          </>
        }
        renderItem={slip => <SlipCard slip={slip} />}
        empty={{
          icon: PackageCheck,
          title: t(`flow.receipt.empty.${tab}`),
          text: t('flow.receipt.emptyHint'),
        }}
      />
    </Screen>
  );
}
