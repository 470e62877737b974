import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { slipNoTyped } from '@core/flow/rules';
import { Button, IconButton, SearchField } from '@/components/common';
import { useSheets } from '@/components/overlay';
import { AsRead, useScanner } from '@/components/scan';
import { useOpenSlip } from '@/hooks/useOpenSlip';
import ArrowRight from 'lucide-react-native/icons/arrow-right';

function useFindSlip() {
  const { t } = useTranslation();
  const { sheet } = useSheets();
  const openSlip = useOpenSlip();
  return async (code: string | null) => {
    if (!code?.trim() || (await openSlip(code))) return;
    await sheet(t('flow.receipt.unknownCode'), close => (
      <>
        <AsRead text={code} />
        <Button label={t('common.ok')} onPress={close} />
      </>
    ));
  };
}

export function SlipNumberField() {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const findSlip = useFindSlip();

  async function open() {
    await findSlip(slipNoTyped(text) ?? text);
    setText('');
  }

  return (
    <SearchField
      label={t('flow.slipNo')}
      value={text}
      onChangeText={setText}
      onSubmitEditing={open}
      trailing={
        text !== '' && (
          <IconButton icon={ArrowRight} label={t('flow.receipt.open')} onPress={open} />
        )
      }
    />
  );
}

export function ScanSlipButton() {
  const { t } = useTranslation();
  const { scan, scanner } = useScanner();
  const findSlip = useFindSlip();
  const label = t('flow.scanSlip');
  return (
    <>
      <Button label={label} icon={ScanLine} onPress={() => scan(label).then(findSlip)} />
      {scanner}
    </>
  );
}
