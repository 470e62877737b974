import type { TFunction } from 'i18next';
import type { QueueItem } from '@/services/queue';
import { formatMm } from '@/utils';
import { describeCut } from '../cutting/describeCut';
import { describeFlowWork } from '../flow/describeFlowWork';

export function describeWork(item: QueueItem, t: TFunction): string {
  switch (item.call) {
    case 'confirmDataTransfer': {
      const { heatNo, plateId, actualThickness } = item.input;
      return t('offline.plate', { heatNo, plateId, thickness: formatMm(actualThickness) });
    }
    case 'submitCutReport':
      return describeCut(item.input.lines, t);
    default:
      return describeFlowWork(item, t);
  }
}
