import type { TFunction } from 'i18next';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { Instant } from '@core/shop/time';
import type { DataTransfer } from '@core/transfer/records';
import { formatDateTime } from '@/utils';
import type { TagLook, TimelineEntry } from '../common';
import { Overrides } from './Overrides';
import { plateLine } from './plateTexts';

const LOOKS: Record<DataTransfer['kind'], TagLook> = {
  confirmation: { tone: 'info', icon: ClipboardCheck },
  agreement: { tone: 'neutral', icon: CheckCheck },
  correction: { tone: 'warning', icon: PencilLine },
};

function detailOf(transfer: DataTransfer, t: TFunction): string {
  const { confirmedByName, reason, late } = transfer;
  const lines = [
    confirmedByName,
    plateLine(transfer, t),
    reason && t('transfer.history.reason', { reason }),
    late && t('transfer.history.late'),
  ];
  return lines.filter(Boolean).join('\n');
}

/** A job's confirmations, agreements and corrections, for its timeline. */
export function transferEntries(transfers: DataTransfer[], t: TFunction) {
  return transfers.map((transfer): TimelineEntry & { at: Instant } => ({
    ...LOOKS[transfer.kind],
    key: transfer.id,
    at: transfer.confirmedAt,
    time: formatDateTime(transfer.confirmedAt),
    title: t(`transfer.history.${transfer.kind}`),
    detail: detailOf(transfer, t),
    extra: <Overrides overrides={transfer.overrides} />,
  }));
}
