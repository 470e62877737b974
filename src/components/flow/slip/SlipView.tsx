import { useNavigation } from '@react-navigation/native';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SlipLine, TransferSlip } from '@core/flow/records';
import { slipCounts, whyNotWithdraw } from '@core/flow/rules';
import { Button, CardList, ErrorNotice, NeedsNetwork, Screen, Text } from '@/components/common';
import { useSheets } from '@/components/overlay';
import { useCall, useUser } from '@/hooks';
import { newId } from '@/lib';
import { useOffline } from '@/stores';
import { dotted } from '@/utils';
import { PartCard } from '../PartCard';
import { linesOf } from './lines';
import { SlipCode, SlipCourse } from './SlipHead';

/** A slip for someone who is not about to sign it. */
export function SlipView({ slip }: { slip: TransferSlip }) {
  const { t } = useTranslation();
  const user = useUser();
  return (
    <Screen
      fixed
      title={slip.slipNo}
      subtitle={t('flow.slip.title')}
      footer={!whyNotWithdraw(slip, user) && <Withdraw slip={slip} />}
    >
      <CardList
        items={linesOf(slip)}
        header={
          <>
            {slip.status === 'issued' && <SlipCode slipNo={slip.slipNo} />}
            <SlipCourse slip={slip} />
          </>
        }
        renderItem={line => <SlipLineCard slip={slip} line={line} />}
      />
    </Screen>
  );
}

export function SlipLineCard({ slip, line }: { slip: TransferSlip; line: SlipLine }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { issued, accepted, returned } = slipCounts({ ...slip, lines: [line] });
  return (
    <PartCard part={line} onPress={() => navigation.navigate('Part', { partId: line.partId })}>
      <Text>
        {dotted(
          t('common.pieces', { count: issued }),
          accepted > 0 && t('flow.slip.accepted', { count: accepted }),
          returned > 0 && t('flow.slip.returned', { count: returned }),
        )}
      </Text>
    </PartCard>
  );
}

function Withdraw({ slip }: { slip: TransferSlip }) {
  const { t } = useTranslation();
  const { confirm } = useSheets();
  const offline = useOffline();
  const [id] = useState(newId);
  const withdrawal = useCall('withdrawSlip');

  async function withdraw() {
    const count = slipCounts(slip).issued;
    const agreed = await confirm({
      title: t('flow.slip.withdrawTitle', { slipNo: slip.slipNo }),
      message: t('flow.slip.willReturn', { count, station: slip.fromStationName }),
      accept: t('flow.slip.withdraw'),
    });
    if (agreed) withdrawal.mutate({ id, slipId: slip.id });
  }

  return (
    <>
      {offline ? <NeedsNetwork /> : <ErrorNotice error={withdrawal.error} />}
      <Button
        label={t('flow.slip.withdraw')}
        icon={Undo2}
        variant="secondary"
        disabled={offline}
        busy={withdrawal.isPending}
        onPress={withdraw}
      />
    </>
  );
}
