import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TransferSlip } from '@core/flow/records';
import { whyNotAccept } from '@core/flow/rules';
import { CardList, Screen, Stepper, Text } from '@/components/common';
import { useLeaveGuard, useUser } from '@/hooks';
import { errorText } from '@/utils';
import { PartCard } from '../PartCard';
import { linesOf } from './lines';
import { ReceiptActions } from './ReceiptActions';
import { SlipCode, SlipCourse } from './SlipHead';
import { WithdrawButton } from './WithdrawButton';

/** An unsigned slip, for a receiver at its destination station. */
export function ReceiptForm({ slip }: { slip: TransferSlip }) {
  const { t } = useTranslation();
  // A user with both roles can issue to their own station, and keeps the issuer's actions.
  const isIssuer = useUser().id === slip.issuedBy;
  const [qtyByPartId, setQtyByPartId] = useState<Record<string, number>>({});
  const lines = linesOf(slip).map(line => ({
    ...line,
    acceptedQty: qtyByPartId[line.partId] ?? line.qty,
  }));
  useLeaveGuard(lines.some(line => line.acceptedQty !== line.qty));

  function renderLine(line: (typeof lines)[number]) {
    const refusal = whyNotAccept(line, line.acceptedQty);
    return (
      <PartCard part={line}>
        <Stepper
          label={t('flow.receipt.acceptOf', { count: line.qty })}
          of={line.partNo}
          value={line.acceptedQty}
          max={line.qty}
          error={refusal ? errorText(refusal) : undefined}
          onChange={qty => setQtyByPartId({ ...qtyByPartId, [line.partId]: qty })}
        />
      </PartCard>
    );
  }

  return (
    <Screen
      fixed
      title={slip.slipNo}
      subtitle={t('flow.slip.title')}
      footer={<ReceiptActions slip={slip} lines={lines} />}
    >
      <CardList
        items={lines}
        header={
          <>
            {isIssuer && <SlipCode slipNo={slip.slipNo} />}
            <SlipCourse slip={slip} />
            <Text quiet>{t('flow.receipt.countHint')}</Text>
          </>
        }
        renderItem={renderLine}
        footer={isIssuer && <WithdrawButton slip={slip} />}
      />
    </Screen>
  );
}
