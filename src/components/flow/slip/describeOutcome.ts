import type { TFunction } from 'i18next';
import type { TransferSlip } from '@core/flow/records';
import { slipCounts } from '@core/flow/rules';
import { dotted } from '@/utils';

/** What became of a signed or withdrawn slip's pieces, and who decided it. */
export function describeOutcome(slip: TransferSlip, t: TFunction) {
  const { accepted, returned } = slipCounts(slip);
  return dotted(
    accepted > 0 && t('flow.slip.accepted', { count: accepted }),
    returned > 0 && t('flow.slip.cameBack', { count: returned, station: slip.fromStationName }),
    slip.rejectReason,
    slip.receivedByName ?? slip.issuedByName,
  );
}
