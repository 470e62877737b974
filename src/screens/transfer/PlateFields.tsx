import History from 'lucide-react-native/icons/history';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@core/fields';
import type { NestingJob } from '@core/jobs/records';
import { claimsAbout } from '@core/transfer/label';
import { LONGEST_MARK, type MarkName } from '@core/transfer/marks';
import { THICKEST_MM, typedThickness, withinTolerance } from '@core/transfer/thickness';
import { Button, Card, FormField, IconButton } from '@/components/common';
import { CODE_INPUT, useScanner } from '@/components/scan';
import { LabelSays, ThicknessGauge } from '@/components/transfer';
import { colors } from '@/constants';
import { useLastHeat } from '@/hooks/useLastHeat';
import type { transfer } from '@/i18n/en/transfer';
import type { PlateForm } from './usePlateForm';

interface Props {
  job: NestingJob;
  plate: PlateForm;
  withReason: boolean;
}

export function PlateFields({ job, plate, withReason }: Props) {
  const { t } = useTranslation();
  const { scan, scanner } = useScanner();
  const lastHeat = useLastHeat(job);
  const { control } = plate.form;
  const { errors } = useFormState({ control });
  const [plateId, heatNo, thickness, label] = useWatch({
    control,
    name: ['plateId', 'heatNo', 'actualThickness', 'label'],
  });
  const measured = typedThickness.safeParse(thickness).data ?? null;
  const claims = claimsAbout(plateId, label);

  function field(name: MarkName | 'actualThickness' | 'reason') {
    const problem = errors[name]?.message as keyof typeof transfer.errors | undefined;
    const replace = { longest: LONGEST_MARK, thickest: THICKEST_MM };
    return { control, name, error: problem && t(`transfer.errors.${problem}`, { replace }) };
  }

  function markField(name: MarkName) {
    const title = t(`transfer.scanField.${name}`);
    const onScan = async () => plate.takeScan(name, await scan(title));
    return (
      <FormField
        {...field(name)}
        {...CODE_INPUT}
        {...STAYS_FOCUSED}
        label={t(`transfer.${name}`)}
        enterKeyHint="next"
        onSubmitEditing={() => plate.onEnterInMark(name)}
        onBlur={() => plate.unpack(name)}
        trailing={
          <IconButton icon={ScanLine} label={title} color={colors.accent} onPress={onScan} />
        }
      />
    );
  }

  return (
    <Card>
      {markField('plateId')}
      {markField('heatNo')}
      {lastHeat && heatNo === '' ? (
        <Button
          compact
          variant="secondary"
          icon={History}
          label={t('transfer.lastHeat', { heatNo: lastHeat })}
          onPress={() => plate.takeHeat(lastHeat)}
        />
      ) : null}
      {claims && <LabelSays label={claims} job={job} />}
      <FormField
        {...field('actualThickness')}
        {...STAYS_FOCUSED}
        label={t('transfer.measured')}
        inputMode="decimal"
        autoComplete="off"
        selectTextOnFocus
        onSubmitEditing={plate.onEnterInThickness}
        warning={measured !== null && !withinTolerance(measured, job.nominalThickness)}
        trailing="mm"
      />
      <ThicknessGauge nominal={job.nominalThickness} measured={measured} />
      {withReason && (
        <FormField
          {...field('reason')}
          label={t('transfer.correction.reason')}
          multiline
          maxLength={LIMITS.noteLength}
        />
      )}
      {scanner}
    </Card>
  );
}

/** A gun may go on typing after Enter. Phones know the first name for this, browsers the second. */
const STAYS_FOCUSED = { submitBehavior: 'submit', blurOnSubmit: false } as const;
