import PackageCheck from 'lucide-react-native/icons/package-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SlipLine, TransferSlip } from '@core/flow/records';
import { slipCounts, whyNotAccept } from '@core/flow/rules';
import { Button, ErrorNotice, Inline, NeedsNetwork, Notice } from '@/components/common';
import { useSheets } from '@/components/overlay';
import { useCall } from '@/hooks';
import { newId } from '@/lib';
import { useOffline } from '@/stores';
import { errorText } from '@/utils';
import { SLIP_LOOKS } from './looks';

interface Props {
  slip: TransferSlip;
  lines: (SlipLine & { acceptedQty: number })[];
}

export function ReceiptActions({ slip, lines }: Props) {
  const { t } = useTranslation();
  const { ask, confirm, toast } = useSheets();
  const isOffline = useOffline();
  const [id] = useState(newId);
  const receipt = useCall('receiveParts');
  const { issued, accepted } = slipCounts({ ...slip, lines });
  const describeReturn = (count: number) =>
    t('flow.slip.willReturn', { count, station: slip.fromStationName });

  const rejectSlip = () =>
    ask({
      title: t('flow.receipt.rejectTitle', { slipNo: slip.slipNo }),
      message: describeReturn(issued),
      label: t('common.reason'),
      whenEmpty: t('refusals.slipRejectNeedsReason'),
      accept: t('flow.receipt.rejectSlip'),
      onSubmit(rejectReason) {
        const rejectedLines = lines.map(({ partId }) => ({ partId, acceptedQty: 0 }));
        return receipt.mutateAsync({ id, slipId: slip.id, lines: rejectedLines, rejectReason });
      },
    });

  async function acceptSlip() {
    const refusal = lines.map(line => whyNotAccept(line, line.acceptedQty)).find(Boolean);
    if (refusal) return toast(errorText(refusal));
    if (accepted === 0) return rejectSlip();
    const isConfirmed =
      accepted === issued ||
      (await confirm({
        title: t('flow.receipt.acceptSomeTitle', { accepted, issued }),
        message: describeReturn(issued - accepted),
        accept: t('flow.receipt.accept'),
      }));
    if (isConfirmed) receipt.mutate({ id, slipId: slip.id, lines, rejectReason: null });
  }

  // On a poor connection the response can arrive long before the listener updates `slip`.
  if (receipt.isSuccess) {
    const { status } = receipt.data;
    const text = t(`flow.slip.outcome.${status}`, { station: slip.toStationName });
    return <Notice {...SLIP_LOOKS[status]} text={text} />;
  }

  return (
    <>
      {isOffline ? <NeedsNetwork /> : <ErrorNotice error={receipt.error} />}
      <Inline>
        <Button
          label={t('flow.receipt.reject')}
          variant="danger"
          disabled={isOffline || receipt.isPending}
          onPress={rejectSlip}
        />
        <Button
          fill
          label={
            accepted === issued
              ? t('flow.receipt.acceptAll')
              : t('flow.receipt.acceptSome', { accepted, issued })
          }
          icon={accepted === issued ? PackageCheck : undefined}
          disabled={isOffline}
          busy={receipt.isPending}
          onPress={acceptSlip}
        />
      </Inline>
    </>
  );
}
