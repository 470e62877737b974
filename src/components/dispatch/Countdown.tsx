import { useTranslation } from 'react-i18next';
import type { Dispatch } from '@core/dispatch/records';
import { ACKNOWLEDGE_WITHIN_MS } from '@core/dispatch/rules';
import { Card, Progress, Text } from '@/components/common';
import { useNow } from '@/hooks';
import { useOffline } from '@/stores';

export function Countdown({ dispatch }: { dispatch: Dispatch }) {
  const { t } = useTranslation();
  const offline = useOffline();
  const now = useNow(1_000);
  const msLeft = Math.min(Math.max(dispatch.deadline - now, 0), ACKNOWLEDGE_WITHIN_MS);
  const whileOnline = msLeft > 0 ? 'mayLeave' : 'timeUp';

  return (
    <Card
      title={t('dispatch.waiting.title', { machine: dispatch.machineCode })}
      aside={t('dispatch.waiting.secondsLeft', { seconds: Math.ceil(msLeft / 1_000) })}
    >
      <Progress
        label={t('dispatch.waiting.timeLeft')}
        share={msLeft / ACKNOWLEDGE_WITHIN_MS}
        tone="info"
      />
      <Text quiet>{t(`dispatch.waiting.${offline ? 'offline' : whileOnline}`)}</Text>
    </Card>
  );
}
