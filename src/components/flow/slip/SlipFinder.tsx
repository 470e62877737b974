import { useMutation } from '@tanstack/react-query';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { slipNoTyped } from '@core/flow/rules';
import { Button, SearchField } from '@/components/common';
import { useSheets } from '@/components/overlay';
import { AsRead, useScanner } from '@/components/scan';
import { useOpenSlip } from '@/hooks/useOpenSlip';

/** A mutation that opens the slip with a code. Its result is false if no slip has that code. */
function useSlipLookup() {
  const { t } = useTranslation();
  const { sheet } = useSheets();
  const openSlip = useOpenSlip();
  return useMutation({
    mutationFn: (code: string) => openSlip(slipNoTyped(code) ?? code),
    onSuccess(isFound, code) {
      if (isFound) return;
      void sheet(t('flow.receipt.unknownCode'), close => (
        <>
          <AsRead text={code} />
          <Button label={t('common.ok')} onPress={close} />
        </>
      ));
    },
  });
}

export function SlipNumberField() {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const lookup = useSlipLookup();
  const hasText = text.trim() !== '';

  function submitNumber() {
    if (!hasText || lookup.isPending) return;
    // A number that was not found stays in the field, to be corrected.
    lookup.mutate(text, { onSuccess: isFound => isFound && setText('') });
  }

  return (
    <>
      <SearchField
        label={t('flow.slipNo')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitNumber}
      />
      {hasText && (
        <Button
          label={t('flow.receipt.open')}
          icon={ArrowRight}
          busy={lookup.isPending}
          onPress={submitNumber}
        />
      )}
    </>
  );
}

export function ScanSlipButton() {
  const { t } = useTranslation();
  const { scanCode, scanner } = useScanner();
  const lookup = useSlipLookup();
  const label = t('flow.scanSlip');

  async function scanSlip() {
    const code = await scanCode(label, t('flow.slipNo'));
    if (code) lookup.mutate(code);
  }

  return (
    <>
      <Button label={label} icon={ScanLine} busy={lookup.isPending} onPress={scanSlip} />
      {scanner}
    </>
  );
}
