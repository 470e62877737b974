import History from 'lucide-react-native/icons/history';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@core/fields';
import type { NestingJob } from '@core/jobs/records';
import { claimsAbout } from '@core/transfer/label';
import { LONGEST_MARK, type MarkName } from '@core/transfer/marks';
import { THICKEST_MM, typedThickness, withinTolerance } from '@core/transfer/thickness';
import { Button, Card, FormField } from '@/components/common';
import { useScannerGun } from '@/components/scan';
import { LabelSays, ThicknessGauge } from '@/components/transfer';
import { useLastHeat } from '@/hooks/useLastHeat';
import type { transfer } from '@/i18n/en/transfer';
import { MarkField } from './MarkField';
import type { PlateForm } from './usePlateForm';

interface Props {
  job: NestingJob;
  plate: PlateForm;
  withReason: boolean;
}

export function PlateFields({ job, plate, withReason }: Props) {
  const { t } = useTranslation();
  const lastHeat = useLastHeat(job);
  const { inputProps } = useScannerGun(plate.submitThickness);
  const { control } = plate.form;
  const { errors } = useFormState({ control });
  const [plateId, heatNo, thickness, label] = useWatch({
    control,
    name: ['plateId', 'heatNo', 'actualThickness', 'label'],
  });
  const measured = typedThickness.safeParse(thickness).data ?? null;
  const claims = claimsAbout(plateId, label);

  function getErrorText(name: MarkName | 'actualThickness' | 'reason') {
    const errorKey = errors[name]?.message as keyof typeof transfer.errors | undefined;
    const replace = { longest: LONGEST_MARK, thickest: THICKEST_MM };
    return errorKey && t(`transfer.errors.${errorKey}`, { replace });
  }

  return (
    <Card>
      <MarkField name="plateId" plate={plate} error={getErrorText('plateId')} />
      <MarkField name="heatNo" plate={plate} error={getErrorText('heatNo')} />
      {lastHeat && heatNo === '' ? (
        <Button
          compact
          variant="secondary"
          icon={History}
          label={t('transfer.lastHeat', { heatNo: lastHeat })}
          onPress={() => plate.applyHeatNo(lastHeat)}
        />
      ) : null}
      {claims && <LabelSays label={claims} job={job} />}
      <FormField
        {...inputProps}
        control={control}
        name="actualThickness"
        error={getErrorText('actualThickness')}
        label={t('transfer.measured')}
        inputMode="decimal"
        autoComplete="off"
        selectTextOnFocus
        warning={measured !== null && !withinTolerance(measured, job.nominalThickness)}
        trailing="mm"
      />
      <ThicknessGauge nominal={job.nominalThickness} measured={measured} />
      {withReason && (
        <FormField
          control={control}
          name="reason"
          error={getErrorText('reason')}
          label={t('transfer.correction.reason')}
          multiline
          maxLength={LIMITS.noteLength}
        />
      )}
    </Card>
  );
}
