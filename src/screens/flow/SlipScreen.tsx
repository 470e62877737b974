import { useTranslation } from 'react-i18next';
import { whyNotSign } from '@core/flow/rules';
import { WaitingScreen } from '@/components/common';
import { ReceiptForm, SlipView } from '@/components/flow';
import { useRecord, useUser } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';

export function SlipScreen({ route }: ScreenProps<'Slip'>) {
  const { t } = useTranslation();
  const user = useUser();
  const slip = useRecord('transferSlips', route.params.slipId);
  if (!slip.data) return <WaitingScreen title={t('flow.slip.title')} from={slip} />;
  return whyNotSign(slip.data, user) ? (
    <SlipView slip={slip.data} />
  ) : (
    <ReceiptForm slip={slip.data} />
  );
}
