import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SCRAP_REASONS, type CutLine } from '@core/cutting/records';
import { remaining } from '@core/cutting/rules';
import { LIMITS } from '@core/fields';
import type { JobLine } from '@/hooks';
import { Card, FieldError, Row, Rows, SelectField, Stepper, Swatch, TextField } from '../common';
import type { CutForm } from './useCutForm';

export function CutLineCard({ form, plan }: { form: CutForm; plan: JobLine }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control: form.control,
    name: `lines.${plan.order}`,
  });
  const line = field.value;
  const change = (fields: Partial<CutLine>) => field.onChange({ ...line, ...fields });
  const left = remaining(plan);

  const changeScrap = (scrapQty: number) =>
    change(scrapQty > 0 ? { scrapQty } : { scrapQty, scrapReason: null, scrapNote: null });

  return (
    <Card>
      <Rows>
        <Row
          title={plan.partNo}
          detail={t('cutting.plan', {
            planned: plan.plannedQty,
            reported: plan.plannedQty - left,
            remaining: left,
          })}
          leading={<Swatch order={plan.order} />}
        />
      </Rows>
      {(left > 0 || line.doneQty + line.scrapQty > 0) && (
        <>
          <Stepper
            label={t('cutting.done')}
            of={plan.partNo}
            value={line.doneQty}
            max={left}
            onChange={doneQty => change({ doneQty })}
          />
          <Stepper
            label={t('cutting.scrap')}
            of={plan.partNo}
            value={line.scrapQty}
            max={left}
            onChange={changeScrap}
          />
        </>
      )}
      {line.scrapQty > 0 && (
        <SelectField
          label={t('cutting.scrapReason')}
          choices={SCRAP_REASONS.map(value => ({
            value,
            label: t(`cutting.scrapReasons.${value}`),
          }))}
          value={line.scrapReason}
          onChange={scrapReason => change({ scrapReason, scrapNote: null })}
        />
      )}
      {line.scrapReason === 'other' && (
        <TextField
          label={t('cutting.scrapNote')}
          maxLength={LIMITS.noteLength}
          value={line.scrapNote ?? ''}
          onChangeText={scrapNote => change({ scrapNote })}
        />
      )}
      <FieldError error={fieldState.error?.message} />
    </Card>
  );
}
