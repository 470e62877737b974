import { StackActions, useNavigation } from '@react-navigation/native';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import type { Dispatch, Machine } from '@core/dispatch/records';
import { Button, Inline } from '@/components/common';

interface Props {
  jobId: string;
  dispatch: Dispatch | undefined;
  /** The machine that is chosen or was last tried, if it can take the job now. */
  machine: Machine | undefined;
  held: boolean;
  busy: boolean;
  onSend(machine: Machine): void;
  onChooseAgain(): void;
}

export function Actions({ jobId, dispatch, machine, held, busy, onSend, onChooseAgain }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sending = { disabled: held || !machine, busy, onPress: () => machine && onSend(machine) };

  if (!dispatch) {
    const label = machine
      ? t('dispatch.sendTo', { machine: machine.code })
      : t('dispatch.chooseMachine');
    return <Button label={label} icon={Send} {...sending} />;
  }
  if (dispatch.status === 'failed') {
    return (
      <Inline>
        <Button
          label={t('dispatch.anotherMachine')}
          variant="secondary"
          fill
          onPress={onChooseAgain}
        />
        <Button label={t('common.retry')} icon={RotateCw} fill {...sending} />
      </Inline>
    );
  }
  return (
    <Button
      label={t('dispatch.backToJob')}
      variant={dispatch.status === 'acknowledged' ? 'primary' : 'secondary'}
      onPress={() => navigation.dispatch(StackActions.popTo('Job', { jobId }))}
    />
  );
}
