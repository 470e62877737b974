import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import type { MarkName } from '@core/transfer/marks';
import { FormField, IconButton } from '@/components/common';
import { CODE_INPUT, useScanner, useScannerGun } from '@/components/scan';
import { colors } from '@/constants';
import type { PlateForm } from './usePlateForm';

interface Props {
  name: MarkName;
  plate: PlateForm;
  error: string | undefined;
}

/** The plate ID or heat number field. It accepts typing, a scanner gun or the camera. */
export function MarkField({ name, plate, error }: Props) {
  const { t } = useTranslation();
  const { scanCode, scanner } = useScanner();
  const { inputProps, flushInput } = useScannerGun(text => plate.submitMark(name, text));
  const scanTitle = t(`transfer.scanField.${name}`);

  return (
    <>
      <FormField
        {...CODE_INPUT}
        {...inputProps}
        control={plate.form.control}
        name={name}
        error={error}
        label={t(`transfer.${name}`)}
        enterKeyHint="next"
        onBlur={() => plate.applyTypedLabel(name, flushInput(plate.form.getValues(name)))}
        trailing={
          <IconButton
            icon={ScanLine}
            label={scanTitle}
            color={colors.accent}
            onPress={async () => plate.applyScan(name, await scanCode(scanTitle))}
          />
        }
      />
      {scanner}
    </>
  );
}
