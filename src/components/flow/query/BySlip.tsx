import ScanLine from 'lucide-react-native/icons/scan-line';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { slipNoTyped } from '@core/flow/rules';
import { IconButton, PagedList, SearchField } from '@/components/common';
import { useScanner } from '@/components/scan';
import { useSearch, useSource } from '@/hooks';
import { slipNumberedSource } from '@/services/flowSources';
import { linesOf } from '../slip/lines';
import { SlipCard } from '../slip/SlipCard';
import { SlipLineCard } from '../slip/SlipView';

export function BySlip({ header }: { header: ReactNode }) {
  const { t } = useTranslation();
  const { scanCode, scanner } = useScanner();
  const { text, setText, settled } = useSearch();
  const slipNo = slipNoTyped(settled);
  const slips = useSource(slipNo ? slipNumberedSource(slipNo) : null);
  const [slip] = slips.data ?? [];
  const scanSlip = async () => setText((await scanCode(t('flow.scanSlip'))) ?? text);

  return (
    <PagedList
      from={{ ...slips, data: slipNo ? slips.data?.flatMap(linesOf) : [] }}
      header={
        <>
          {header}
          <SearchField
            label={t('flow.slipNo')}
            value={text}
            onChangeText={setText}
            trailing={<IconButton icon={ScanLine} label={t('flow.scanSlip')} onPress={scanSlip} />}
          />
          {slip && <SlipCard slip={slip} />}
          {scanner}
        </>
      }
      renderItem={line => <SlipLineCard slip={slip} line={line} />}
      empty={{
        icon: Truck,
        title: t(settled.trim() ? 'flow.receipt.unknownCode' : 'flow.query.askSlip'),
        text: t('flow.query.askSlipHint'),
      }}
    />
  );
}
