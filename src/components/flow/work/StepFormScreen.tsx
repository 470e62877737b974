import { useNavigation } from '@react-navigation/native';
import Shapes from 'lucide-react-native/icons/shapes';
import { useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PartTotal } from '@core/flow/records';
import {
  Button,
  ErrorNotice,
  FieldError,
  IconButton,
  Notice,
  Screen,
  WaitingScreen,
} from '@/components/common';
import { useQueued } from '@/hooks';
import { usePartTotal } from '@/hooks/usePartTotal';
import type { StepCall } from '@/hooks/useStepWork';
import { newId } from '@/lib';
import type { QueueItem } from '@/services/queue';
import { refusalText } from '@/utils';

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
  partId: string;
  /** Why the server refused the queue item that is being edited. */
  refusal?: QueueItem['refusal'];
  /** False if there is no step to select. `children` must then say why. */
  canSubmit: boolean;
  form: {
    submitForm(): void;
    isSaving: boolean;
    saveError: Error | null;
    validationMessage?: string;
  };
  children: ReactNode;
}

export function StepFormScreen({ title, partId, refusal, canSubmit, form, children }: ScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openPart = () => navigation.navigate('Part', { partId });
  return (
    <Screen
      title={title}
      action={<IconButton icon={Shapes} label={t('flow.work.viewPart')} onPress={openPart} />}
      footer={
        canSubmit && (
          <>
            {/* The invalid field may be scrolled out of view. */}
            <FieldError error={form.validationMessage} />
            <ErrorNotice error={form.saveError} />
            <Button label={t('common.submit')} busy={form.isSaving} onPress={form.submitForm} />
          </>
        )
      }
    >
      {refusal && (
        <Notice tone="warning" title={t('flow.work.refused')} text={refusalText(refusal)} />
      )}
      {children}
    </Screen>
  );
}
