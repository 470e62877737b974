import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Dispatch, Machine } from '@core/dispatch/records';
import { filesToConfirm, machineObstacle, obviousMachine } from '@core/dispatch/rules';
import { Button, ErrorNotice, Screen, Text } from '@/components/common';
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
import { useNow, type JobView } from '@/hooks';
import { useDispatch } from '@/hooks/useDispatch';
import { useSettings } from '@/stores';
import { dotted, formatMm } from '@/utils';
import { Actions } from './Actions';

interface Props {
  view: JobView;
  machines: Machine[];
  /** The job's latest dispatch, as the listener has it. */
  listed: Dispatch | undefined;
}

/** Shows the job's latest dispatch. With none, or with that one set aside, it offers the machines. */
export function SendToMachine({ view, machines, listed }: Props) {
  const { job } = view;
  const { t } = useTranslation();
  const now = useNow(5_000);
  const hold = useHold(view);
  const confirmResend = useConfirmResend();
  const { latest, send, error, busy } = useDispatch(job.id, listed);
  const defaultId = useSettings(settings => settings.machineId);
  const [chosenId, setChosenId] = useState(obviousMachine(job, machines, defaultId)?.id);
  const [setAsideId, setSetAsideId] = useState<string>();

  const dispatch = latest?.id === setAsideId ? undefined : latest;
  const machine = machines.find(({ id }) => id === (dispatch?.machineId ?? chosenId));
  const ready = machine && !machineObstacle(job, machine, now) ? machine : undefined;

  async function sendTo(target: Machine) {
    const files = filesToConfirm(job, target.id);
    if (files.length === 0 || (await confirmResend(files, target))) send(target.id, files);
  }

  function chooseAgain() {
    setSetAsideId(latest?.id);
    setChosenId(undefined);
  }

  return (
    <Screen
      title={t('common.screens.dispatch')}
      subtitle={dotted(job.jobNo, t(`common.machineTypes.${job.machineType}`))}
      footer={
        <>
          <ErrorNotice error={error} />
          <Actions
            jobId={job.id}
            dispatch={dispatch}
            machine={ready}
            held={hold !== null}
            busy={busy}
            onSend={sendTo}
            onChooseAgain={chooseAgain}
          />
        </>
      }
    >
      <HoldNotice hold={hold} jobId={job.id} />
      {job.plate && (
        <Text quiet>
          {t('dispatch.forPlate', {
            plateId: job.plate.plateId,
            heatNo: job.plate.heatNo,
            thickness: formatMm(job.plate.actualThickness),
          })}
        </Text>
      )}
      {dispatch ? (
        <>
          {machine && <MachineCard job={job} machine={machine} now={now} />}
          <Outcome job={job} dispatch={dispatch} />
          <Steps dispatch={dispatch} />
        </>
      ) : (
        <MachineList
          job={job}
          machines={machines}
          now={now}
          chosen={ready}
          onChoose={setChosenId}
        />
      )}
      {job.heldFiles.some(file => file.machineId !== dispatch?.machineId) && (
        <HeldFiles job={job} />
      )}
      {dispatch?.status === 'acknowledged' && !hold && (
        <Button label={t('dispatch.sendAgain')} variant="secondary" onPress={chooseAgain} />
      )}
    </Screen>
  );
}
