import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { REQUEST_LIMITS } from '@core/approvals/calls';
import { Button, Card, FormField } from '../common';
import { EMPTY_LINE, type useRequestForm } from './useRequestForm';

export function RequestLines({ control }: Pick<ReturnType<typeof useRequestForm>, 'control'>) {
  const { t } = useTranslation();
  const type = useWatch({ control, name: 'type' });
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });

  return (
    <>
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <FormField
            control={control}
            name={`lines.${index}.item`}
            label={t(`approvals.types.${type}.item`)}
            maxLength={REQUEST_LIMITS.itemLength}
          />
          <FormField
            control={control}
            name={`lines.${index}.qty`}
            label={t(`approvals.types.${type}.unit`)}
            inputMode="decimal"
            maxLength={9}
          />
          {fields.length > 1 && (
            <Button
              compact
              variant="secondary"
              icon={Trash2}
              label={t('approvals.removeLine')}
              onPress={() => remove(index)}
            />
          )}
        </Card>
      ))}
      {fields.length < REQUEST_LIMITS.lines && (
        <Button
          compact
          variant="secondary"
          icon={Plus}
          label={t('approvals.addLine')}
          onPress={() => append(EMPTY_LINE)}
        />
      )}
    </>
  );
}
