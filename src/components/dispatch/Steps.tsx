import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import type { Dispatch } from '@core/dispatch/records';
import type { Instant } from '@core/shop/time';
import { Card, Timeline, type TimelineEntry } from '@/components/common';
import { dotted, formatBytes, formatSeconds } from '@/utils';

/** Queued, sent, and acknowledged or failed, each with its time. */
export function Steps({ dispatch }: { dispatch: Dispatch }) {
  const { t } = useTranslation();
  const { status, fileName, programBytes, sentByName, createdAt, claimedAt, updatedAt } = dispatch;

  function step(key: Dispatch['status'], at: Instant | null, detail?: string): TimelineEntry {
    const title = t(`dispatch.steps.${key}`);
    if (at === null) return { key, title, tone: 'neutral', icon: Ellipsis, ahead: true };
    const passed = { key, title, detail, time: formatSeconds(at) };
    return key === 'failed'
      ? { ...passed, tone: 'danger', icon: X }
      : { ...passed, tone: 'good', icon: Check };
  }

  const acknowledgedAt = status === 'acknowledged' ? updatedAt : null;
  const steps = [
    step('queued', createdAt, dotted(fileName, formatBytes(programBytes), sentByName)),
    step('sent', claimedAt, t('dispatch.steps.pickedUp')),
    step('acknowledged', acknowledgedAt, t('dispatch.steps.verified')),
  ];
  const entries =
    status === 'failed'
      ? [...steps.filter(({ ahead }) => !ahead), step('failed', updatedAt)]
      : steps;

  return (
    <Card>
      <Timeline entries={entries} />
    </Card>
  );
}
