import CheckCheck from 'lucide-react-native/icons/check-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { couldCut, piecesIn, remaining } from '@core/cutting/rules';
import {
  Button,
  CardList,
  ErrorNotice,
  FieldError,
  Inline,
  Screen,
  WaitingScreen,
} from '@/components/common';
import { CutDetails, CutLineCard, CutMachine, useCutForm } from '@/components/cutting';
import {
  useJob,
  useLeaveGuard,
  useMachines,
  useQueued,
  useSaveWork,
  useUser,
  type JobView,
} from '@/hooks';
import { newId } from '@/lib';
import type { ScreenProps } from '@/navigation';

export function CutReportScreen({ route }: ScreenProps<'CutReport'>) {
  const { t } = useTranslation();
  const { jobId, queuedId } = route.params;
  const [id] = useState(() => queuedId ?? newId());
  // What remains must not count the very report that is being written.
  const view = useJob(jobId, { without: id });
  if (!view.data) return <WaitingScreen title={t('common.screens.cutReport')} from={view} />;
  return <CutReport id={id} view={view.data} />;
}

function CutReport({ id, view }: { id: string; view: JobView }) {
  const { t } = useTranslation();
  const user = useUser();
  const { job } = view;
  const machines =
    useMachines(job.assignedWorkshopId).data?.filter(machine => couldCut(machine, job)) ?? [];
  const queued = useQueued('submitCutReport')
    .map(item => item.input)
    .filter(input => input.jobId === job.id);
  const lastMachineId =
    queued.at(-1)?.machineId ?? (job.machineFilter === job.machineType ? null : job.machineFilter);
  const [knownMachineId] = useState(job.machine?.id ?? lastMachineId);

  const form = useCutForm(
    view,
    knownMachineId,
    queued.find(input => input.id === id),
  );
  const { isDirty, errors } = form.formState;
  const leave = useLeaveGuard(isDirty);
  const save = useSaveWork(() => leave());

  const submit = form.handleSubmit(({ lines, ...details }) =>
    save.mutate({
      call: 'submitCutReport',
      subject: job.jobNo,
      input: { id, authorId: user.id, jobId: job.id, lines: lines.filter(piecesIn), ...details },
    }),
  );

  function fillRemaining() {
    const lines = form.getValues('lines').map((line, index) => ({
      ...line,
      doneQty: Math.max(0, remaining(view.lines[index]) - line.scrapQty),
    }));
    form.setValue('lines', lines, {
      shouldDirty: true,
      shouldValidate: form.formState.isSubmitted,
    });
  }

  // The field at fault may be far off the screen.
  const firstError = [
    errors.lines?.find?.(Boolean),
    errors.machineId,
    errors.startedAt,
    errors.endedAt,
  ].find(Boolean);
  const machine = <CutMachine form={form} machines={machines} />;

  return (
    <Screen
      fixed
      title={t('common.screens.cutReport')}
      subtitle={job.jobNo}
      footer={
        <>
          <FieldError error={firstError?.message} />
          <ErrorNotice error={save.error} />
          <Inline>
            <Button
              fill
              variant="secondary"
              icon={CheckCheck}
              label={t('cutting.allRemaining')}
              onPress={fillRemaining}
            />
            <Button fill label={t('common.submit')} busy={save.isPending} onPress={submit} />
          </Inline>
        </>
      }
    >
      <CardList
        items={view.lines}
        header={knownMachineId ? undefined : machine}
        renderItem={line => <CutLineCard form={form} plan={line} />}
        footer={
          <>
            {knownMachineId ? machine : null}
            <CutDetails form={form} />
          </>
        }
      />
    </Screen>
  );
}
