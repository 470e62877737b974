import type { TFunction } from 'i18next';
import Archive from 'lucide-react-native/icons/archive';
import Check from 'lucide-react-native/icons/check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Send from 'lucide-react-native/icons/send';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { CutReport, Ruling } from '@core/cutting/records';
import type { Dispatch } from '@core/dispatch/records';
import type { Instant } from '@core/shop/time';
import { dotted } from '@/utils';
import type { TimelineEntry } from '../common';
import { describeCut } from '../cutting/describeCut';

export type HistoryEntry = TimelineEntry & { at: Instant };

export function dispatchEntries(dispatch: Dispatch, t: TFunction): HistoryEntry[] {
  const { id, machineCode: machine, status, failure, updatedAt: at } = dispatch;
  const sent: HistoryEntry = {
    key: id,
    at: dispatch.createdAt,
    tone: 'info',
    icon: Send,
    title: t('jobs.history.sent', { machine }),
    detail: dispatch.sentByName,
  };
  const end = { key: `${id} end`, at };
  if (status === 'acknowledged') {
    const title = t('jobs.history.acknowledged', { machine });
    return [sent, { ...end, tone: 'good', icon: Check, title, detail: dispatch.fileName }];
  }
  if (!failure) return [sent];
  return [
    sent,
    {
      ...end,
      tone: 'danger',
      icon: X,
      title: t('jobs.history.failed', { machine }),
      detail: t(`dispatch.failure.${failure}.title`, { machine }),
    },
  ];
}

export const cutEntry = (report: CutReport, t: TFunction): HistoryEntry => ({
  key: report.id,
  at: report.endedAt,
  tone: report.reversal ? 'neutral' : 'good',
  icon: ClipboardList,
  title: t('jobs.history.cut', { machine: report.machineCode }),
  detail: dotted(
    report.reportedByName,
    describeCut(report.lines, t),
    report.remnantNote && t('jobs.history.remnant', { note: report.remnantNote }),
    report.late && t('jobs.history.late'),
    report.reversal && t('jobs.history.wasReversed'),
  ),
});

const RULINGS = {
  reversed: { tone: 'warning', icon: Undo2 },
  closed: { tone: 'neutral', icon: Archive },
} as const;

export const rulingEntry = (
  kind: keyof typeof RULINGS,
  ruling: Ruling,
  t: TFunction,
): HistoryEntry => ({
  ...RULINGS[kind],
  key: `${kind} ${ruling.at}`,
  at: ruling.at,
  title: t(`jobs.history.${kind}`),
  detail: dotted(ruling.byName, ruling.reason),
});
