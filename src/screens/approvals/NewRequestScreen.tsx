import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { REQUEST_TYPES } from '@core/approvals/records';
import { RequestLines, useRequestForm } from '@/components/approvals';
import {
  Button,
  Card,
  Chip,
  ErrorNotice,
  FormField,
  Inline,
  Loaded,
  NeedsNetwork,
  Notice,
  Screen,
  SelectField,
} from '@/components/common';
import { LIMITS } from '@core/fields';
import { useAnswer, useCall, useLeaveGuard } from '@/hooks';
import { newId } from '@/lib';
import type { ScreenProps } from '@/navigation';
import { useOffline } from '@/stores';

export function NewRequestScreen({ navigation }: ScreenProps<'NewRequest'>) {
  const { t } = useTranslation();
  const offline = useOffline();
  const [id] = useState(() => newId());
  const { control, handleSubmit, formState } = useRequestForm();
  const type = useController({ control, name: 'type' }).field;
  const approver = useController({ control, name: 'approverId' });
  const approvers = useAnswer('listApprovers', {});
  const call = useCall('submitRequest');
  const leave = useLeaveGuard(formState.isDirty);

  const onSuccess = () => leave(() => navigation.replace('Approval', { docId: id }));
  const submit = handleSubmit(request => call.mutate({ id, ...request }, { onSuccess }));

  return (
    <Screen
      title={t('approvals.new')}
      footer={
        <>
          <NeedsNetwork />
          <ErrorNotice error={call.error} />
          <Button
            label={t('common.submit')}
            disabled={offline}
            busy={call.isPending}
            onPress={submit}
          />
        </>
      }
    >
      <Inline wrap>
        {REQUEST_TYPES.map(value => (
          <Chip
            key={value}
            label={t(`approvals.types.${value}.name`)}
            selected={type.value === value}
            onPress={() => type.onChange(value)}
          />
        ))}
      </Inline>
      <Loaded from={approvers}>
        {people =>
          people.length === 0 ? (
            <Notice tone="warning" text={t('approvals.noApprover')} />
          ) : (
            <Card>
              <SelectField
                label={t('approvals.approver')}
                choices={people.map(person => ({ value: person.id, label: person.name }))}
                value={approver.field.value}
                onChange={approver.field.onChange}
                error={approver.fieldState.error?.message}
              />
            </Card>
          )
        }
      </Loaded>
      <RequestLines control={control} />
      <Card>
        <FormField
          control={control}
          name="note"
          label={t('approvals.note')}
          multiline
          maxLength={LIMITS.noteLength}
        />
      </Card>
    </Screen>
  );
}
