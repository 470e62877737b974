import PackageCheck from 'lucide-react-native/icons/package-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SlipLine, TransferSlip } from '@core/flow/records';
import { slipCounts, whyNotAccept } from '@core/flow/rules';
import {
  Button,
  CardList,
  ErrorNotice,
  Inline,
  NeedsNetwork,
  Screen,
  Stepper,
  Text,
} from '@/components/common';
import { useSheets } from '@/components/overlay';
import { useCall, useLeaveGuard } from '@/hooks';
import { newId } from '@/lib';
import { useOffline } from '@/stores';
import { errorText } from '@/utils';
import { PartCard } from '../PartCard';
import { linesOf } from './lines';
import { SlipCourse } from './SlipHead';

/** An unsigned slip, for someone at the station that it is addressed to. */
export function ReceiptForm({ slip }: { slip: TransferSlip }) {
  const { t } = useTranslation();
  const [counted, setCounted] = useState<Record<string, number>>({});
  const countOf = (line: SlipLine) => counted[line.partId] ?? line.qty;
  const lines = slip.lines.map(line => ({ ...line, acceptedQty: countOf(line) }));
  useLeaveGuard(lines.some(line => line.acceptedQty !== line.qty));

  function renderLine(line: SlipLine & { id: string }) {
    const obstacle = whyNotAccept(line, countOf(line));
    return (
      <PartCard part={line}>
        <Stepper
          label={t('flow.receipt.acceptOf', { count: line.qty })}
          of={line.partNo}
          value={countOf(line)}
          max={line.qty}
          error={obstacle ? errorText(obstacle) : undefined}
          onChange={qty => setCounted({ ...counted, [line.partId]: qty })}
        />
      </PartCard>
    );
  }

  return (
    <Screen
      fixed
      title={slip.slipNo}
      subtitle={t('flow.slip.title')}
      footer={<Signing slip={slip} lines={lines} />}
    >
      <CardList
        items={linesOf(slip)}
        header={
          <>
            <SlipCourse slip={slip} />
            <Text quiet>{t('flow.receipt.countHint')}</Text>
          </>
        }
        renderItem={renderLine}
      />
    </Screen>
  );
}

interface SigningProps {
  slip: TransferSlip;
  lines: (SlipLine & { acceptedQty: number })[];
}

function Signing({ slip, lines }: SigningProps) {
  const { t } = useTranslation();
  const { ask, confirm, toast } = useSheets();
  const offline = useOffline();
  const [id] = useState(newId);
  const receipt = useCall('receiveParts');
  const { issued, accepted } = slipCounts({ ...slip, lines });
  const willReturn = (count: number) =>
    t('flow.slip.willReturn', { count, station: slip.fromStationName });

  const reject = () =>
    ask({
      title: t('flow.receipt.rejectTitle', { slipNo: slip.slipNo }),
      message: willReturn(issued),
      label: t('common.reason'),
      whenEmpty: t('refusals.slipRejectNeedsReason'),
      accept: t('flow.receipt.rejectSlip'),
      onSubmit(rejectReason) {
        const none = lines.map(({ partId }) => ({ partId, acceptedQty: 0 }));
        return receipt.mutateAsync({ id, slipId: slip.id, lines: none, rejectReason });
      },
    });

  async function accept() {
    const obstacle = lines.map(line => whyNotAccept(line, line.acceptedQty)).find(Boolean);
    if (obstacle) return toast(errorText(obstacle));
    if (accepted === 0) return reject();
    const agreed =
      accepted === issued ||
      (await confirm({
        title: t('flow.receipt.acceptSomeTitle', { accepted, issued }),
        message: willReturn(issued - accepted),
        accept: t('flow.receipt.accept'),
      }));
    if (agreed) receipt.mutate({ id, slipId: slip.id, lines, rejectReason: null });
  }

  return (
    <>
      {offline ? <NeedsNetwork /> : <ErrorNotice error={receipt.error} />}
      <Inline>
        <Button
          label={t('flow.receipt.reject')}
          variant="danger"
          disabled={offline || receipt.isPending}
          onPress={reject}
        />
        <Button
          fill
          label={
            accepted === issued
              ? t('flow.receipt.acceptAll')
              : t('flow.receipt.acceptSome', { accepted, issued })
          }
          icon={PackageCheck}
          disabled={offline}
          busy={receipt.isPending}
          onPress={accept}
        />
      </Inline>
    </>
  );
}
