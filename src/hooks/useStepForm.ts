import { useMutation } from '@tanstack/react-query';
import {
  useForm,
  useWatch,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type PathValue,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSheets } from '@/components/overlay';
import { isOffline } from '@/stores';
import { useLeaveGuard } from './useLeaveGuard';

interface StepForm<Values> {
  initial: Values;
  /** What is wrong first, and in which field. */
  check(values: Values): [field: keyof Values, message: string] | null;
  save(values: Values): Promise<void>;
  /** True when something outside the fields would be lost, such as a photo. */
  holdsMore?: boolean;
}

/** A form that the shop's rules check, and that goes back once its work is in the queue. */
export function useStepForm<Values extends FieldValues>({
  initial,
  check,
  save,
  holdsMore = false,
}: StepForm<Values>) {
  const { t } = useTranslation();
  const { toast } = useSheets();
  const { control, formState, handleSubmit, setValue, trigger } = useForm<Values>({
    defaultValues: initial as DefaultValues<Values>,
    resolver(values) {
      const [field, message] = check(values) ?? [];
      if (!field) return { values, errors: {} };
      return { values: {}, errors: { [field]: { type: 'rule', message } } as FieldErrors<Values> };
    },
  });
  const { errors, isDirty, isSubmitted } = formState;
  const values = useWatch({ control }) as Values;
  const leave = useLeaveGuard(isDirty || holdsMore);
  const saving = useMutation({
    mutationFn: save,
    onSuccess() {
      toast(t(isOffline() ? 'common.savedOffline' : 'common.savedAndSending'));
      leave();
    },
  });

  const field = <Name extends Path<Values>>(name: Name) => ({
    value: values[name] as PathValue<Values, Name>,
    error: errors[name]?.message as string | undefined,
    onChange(value: PathValue<Values, Name>) {
      setValue(name, value, { shouldDirty: true });
      // A rule spans fields, so a change in one can settle the error of another.
      if (isSubmitted) void trigger();
    },
  });

  return {
    values,
    field,
    submit: handleSubmit(checked => saving.mutate(checked)),
    saving: saving.isPending || saving.isSuccess,
    error: saving.error,
  };
}
