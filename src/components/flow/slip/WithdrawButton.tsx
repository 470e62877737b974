import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TransferSlip } from '@core/flow/records';
import { slipCounts } from '@core/flow/rules';
import { Button, ErrorNotice, NeedsNetwork } from '@/components/common';
import { useSheets } from '@/components/overlay';
import { useCall } from '@/hooks';
import { newId } from '@/lib';
import { useOffline } from '@/stores';

export function WithdrawButton({ slip }: { slip: TransferSlip }) {
  const { t } = useTranslation();
  const { confirm } = useSheets();
  const isOffline = useOffline();
  const [id] = useState(newId);
  const withdrawal = useCall('withdrawSlip');

  async function withdrawSlip() {
    const count = slipCounts(slip).issued;
    const isConfirmed = await confirm({
      title: t('flow.slip.withdrawTitle', { slipNo: slip.slipNo }),
      message: t('flow.slip.willReturn', { count, station: slip.fromStationName }),
      accept: t('flow.slip.confirmWithdraw'),
    });
    if (isConfirmed) withdrawal.mutate({ id, slipId: slip.id });
  }

  return (
    <>
      {isOffline ? <NeedsNetwork /> : <ErrorNotice error={withdrawal.error} />}
      <Button
        label={t('flow.slip.withdraw')}
        icon={Undo2}
        variant="secondary"
        disabled={isOffline}
        busy={withdrawal.isPending || withdrawal.isSuccess}
        onPress={withdrawSlip}
      />
    </>
  );
}
