import { StackActions, useNavigation } from '@react-navigation/native';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import type { Dispatch, Machine } from '@core/dispatch/records';
import { Button, Inline, Text } from '@/components/common';

interface Props {
  jobId: string;
  dispatch: Dispatch | undefined;
  /** The selected or last used machine, if it can accept the job now. */
  machine: Machine | undefined;
  /** Whether this user can send the job to any machine now. */
  canSend: boolean;
  busy: boolean;
  onSend(machine: Machine): void;
  onChooseAgain(): void;
}

export function Actions({ jobId, dispatch, machine, canSend, busy, onSend, onChooseAgain }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sendProps = {
    disabled: !canSend || !machine,
    busy,
    onPress: () => machine && onSend(machine),
  };

  if (!dispatch) {
    const label = machine
      ? t('dispatch.sendTo', { machine: machine.code })
      : t('dispatch.chooseMachine');
    return <Button label={label} icon={Send} {...sendProps} />;
  }
  if (dispatch.status === 'failed') {
    return (
      <>
        {canSend && !machine && (
          <Text quiet centred>
            {t('dispatch.retryUnavailable', { machine: dispatch.machineCode })}
          </Text>
        )}
        <Inline>
          <Button
            label={t('dispatch.anotherMachine')}
            variant="secondary"
            fill
            onPress={onChooseAgain}
          />
          <Button label={t('common.retry')} icon={RotateCw} fill {...sendProps} />
        </Inline>
      </>
    );
  }

  const isAcknowledged = dispatch.status === 'acknowledged';
  return (
    <Inline>
      {isAcknowledged && canSend && (
        <Button label={t('dispatch.sendAgain')} variant="secondary" onPress={onChooseAgain} />
      )}
      <Button
        label={t('dispatch.backToJob')}
        variant={isAcknowledged ? 'primary' : 'secondary'}
        fill
        onPress={() => navigation.dispatch(StackActions.popTo('Job', { jobId }))}
      />
    </Inline>
  );
}
