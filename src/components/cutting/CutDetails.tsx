import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Machine } from '@core/dispatch/records';
import { LIMITS } from '@core/fields';
import { machineChoice } from '@/utils';
import { Card, FormField, SelectField } from '../common';
import { MomentField } from './MomentField';
import type { CutForm } from './useCutForm';

export function CutMachine({ form, machines }: { form: CutForm; machines: Machine[] }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: 'machineId' });
  return (
    <Card>
      <SelectField
        label={t('cutting.machine')}
        choices={machines.map(machineChoice)}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
    </Card>
  );
}

export function CutDetails({ form }: { form: CutForm }) {
  const { t } = useTranslation();
  return (
    <Card>
      <MomentField form={form} name="startedAt" />
      <MomentField form={form} name="endedAt" />
      <FormField
        control={form.control}
        name="remnantNote"
        label={t('cutting.remnant')}
        hint={t('cutting.remnantHint')}
        multiline
        maxLength={LIMITS.noteLength}
      />
    </Card>
  );
}
