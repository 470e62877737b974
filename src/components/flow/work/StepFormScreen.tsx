import { useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PartTotal } from '@core/flow/records';
import { Button, ErrorNotice, Screen, WaitingScreen } from '@/components/common';
import { useQueued } from '@/hooks';
import { usePartTotal } from '@/hooks/usePartTotal';
import type { StepCall } from '@/hooks/useStepWork';
import { newId } from '@/lib';
import type { QueueItem } from '@/services/queue';

export interface StepFormProps<Call extends StepCall> {
  id: string;
  total: PartTotal;
  /** The queue's item, when that is what the form edits. */
  edited?: QueueItem<Call>;
}

interface OpenProps<Call extends StepCall> {
  title: string;
  call: Call;
  form: ComponentType<StepFormProps<Call>>;
  partId?: string;
  queuedId?: string;
}

/** Opens a form on a part or on an item of the queue, once the part's total is there. */
export function OpenStepForm<Call extends StepCall>({
  title,
  call,
  form: Form,
  partId,
  queuedId,
}: OpenProps<Call>) {
  const items = useQueued(call);
  const [edited] = useState(() => items.find(({ input }) => input.id === queuedId));
  const [id] = useState(() => queuedId ?? newId());
  const total = usePartTotal(edited?.input.partId ?? partId, id);
  if (!total.data) return <WaitingScreen title={title} from={total} />;
  return <Form id={id} total={total.data} edited={edited} />;
}

interface ScreenProps {
  title: string;
  form: { submit(): void; saving: boolean; error: Error | null };
  children: ReactNode;
}

export function StepFormScreen({ title, form, children }: ScreenProps) {
  const { t } = useTranslation();
  return (
    <Screen
      title={title}
      footer={
        <>
          <ErrorNotice error={form.error} />
          <Button label={t('common.submit')} busy={form.saving} onPress={form.submit} />
        </>
      }
    >
      {children}
    </Screen>
  );
}
