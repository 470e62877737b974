import {
  useForm,
  useWatch,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type PathValue,
} from 'react-hook-form';
import type { Work } from '@/services/queue';
import { useLeaveGuard } from './useLeaveGuard';
import { useSaveWork } from './useSaveWork';

interface StepFormOptions<Values> {
  initialValues: Values;
  /** Returns the first invalid field and its message, or null if `values` are valid. */
  validateValues(values: Values): [field: keyof Values, message: string] | null;
  buildWork(values: Values): Work & { photo?: Uint8Array | null };
  /** The photo is not a form value, so the form's own dirty state does not cover it. */
  isPhotoDirty?: boolean;
}

/** Form state for a process report or an inspection. Navigates back once the work is queued. */
export function useStepForm<Values extends FieldValues>({
  initialValues,
  validateValues,
  buildWork,
  isPhotoDirty = false,
}: StepFormOptions<Values>) {
  const { control, formState, handleSubmit, setValue, trigger } = useForm<Values>({
    defaultValues: initialValues as DefaultValues<Values>,
    resolver(values) {
      const [field, message] = validateValues(values) ?? [];
      if (!field) return { values, errors: {} };
      return { values: {}, errors: { [field]: { type: 'rule', message } } as FieldErrors<Values> };
    },
  });
  const { errors, isDirty, isSubmitted } = formState;
  const values = useWatch({ control }) as Values;
  const leaveScreen = useLeaveGuard(isDirty || isPhotoDirty);
  const saveMutation = useSaveWork(() => leaveScreen());

  const getFieldProps = <Name extends Path<Values>>(name: Name) => ({
    value: values[name] as PathValue<Values, Name>,
    error: errors[name]?.message as string | undefined,
    onChange(value: PathValue<Values, Name>) {
      setValue(name, value, { shouldDirty: true });
      // Validation spans fields, so a change to one field can clear the error of another.
      if (isSubmitted) void trigger();
    },
  });

  return {
    values,
    getFieldProps,
    submitForm: handleSubmit(validValues => saveMutation.mutate(buildWork(validValues))),
    isSaving: saveMutation.isPending || saveMutation.isSuccess,
    saveError: saveMutation.error,
    validationMessage: Object.values(errors).at(0)?.message as string | undefined,
  };
}
