import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Dispatch, Machine } from '@core/dispatch/records';
import { filesToConfirm, machineObstacle, obviousMachine } from '@core/dispatch/rules';
import { ErrorNotice, Screen } from '@/components/common';
import {
  HeldFiles,
  HoldNotice,
  MachineCard,
  MachineList,
  Outcome,
  Steps,
  useConfirmResend,
  useHold,
} from '@/components/dispatch';
import { PlateSummary } from '@/components/transfer';
import { useNow, type JobView } from '@/hooks';
import { useDispatch } from '@/hooks/useDispatch';
import { useSettings } from '@/stores';
import { dotted } from '@/utils';
import { Actions } from './Actions';

interface Props {
  view: JobView;
  machines: Machine[];
  /** The job's latest dispatch, as the listener has it. */
  listed: Dispatch | undefined;
}

/** Shows the job's latest dispatch, or the machine list if there is none or it was dismissed. */
export function SendToMachine({ view, machines, listed }: Props) {
  const { job } = view;
  const { t } = useTranslation();
  const now = useNow(5_000);
  const blockReason = useHold(view);
  const confirmResend = useConfirmResend();
  const { latest, send, error, busy } = useDispatch(job.id, listed);
  const defaultId = useSettings(settings => settings.machineId);
  const [selectedId, setSelectedId] = useState(obviousMachine(job, machines, defaultId)?.id);
  const [dismissedId, setDismissedId] = useState<string>();

  const dispatch = latest?.id === dismissedId ? undefined : latest;
  const machine = machines.find(({ id }) => id === (dispatch?.machineId ?? selectedId));
  const readyMachine = machine && !machineObstacle(job, machine, now) ? machine : undefined;
  const hasSendButton = !dispatch || dispatch.status === 'failed';

  async function sendProgram(target: Machine) {
    const files = filesToConfirm(job, target.id);
    if (files.length === 0 || (await confirmResend(files, target))) send(target.id, files);
  }

  function showMachineList() {
    setDismissedId(latest?.id);
    setSelectedId(undefined);
  }

  return (
    <Screen
      title={t('common.screens.dispatch')}
      subtitle={dotted(job.jobNo, t(`common.machineTypes.${job.machineType}`))}
      footer={
        <>
          {/* In the footer, so that the machine cards do not shift when the notice disappears. */}
          {(hasSendButton || blockReason === 'plateRefused') && (
            <HoldNotice hold={blockReason} jobId={job.id} />
          )}
          <ErrorNotice error={error} />
          <Actions
            jobId={job.id}
            dispatch={dispatch}
            machine={readyMachine}
            canSend={blockReason === null}
            busy={busy}
            onSend={sendProgram}
            onChooseAgain={showMachineList}
          />
        </>
      }
    >
      {dispatch ? (
        <>
          {machine && <MachineCard job={job} machine={machine} now={now} />}
          <Outcome job={job} dispatch={dispatch} />
          <Steps dispatch={dispatch} />
          <PlateSummary view={view} />
        </>
      ) : (
        <>
          <PlateSummary view={view} />
          <MachineList
            job={job}
            machines={machines}
            now={now}
            chosen={readyMachine}
            onChoose={setSelectedId}
          />
        </>
      )}
      {job.heldFiles.some(file => file.machineId !== dispatch?.machineId) && (
        <HeldFiles job={job} />
      )}
    </Screen>
  );
}
