import type { TFunction } from 'i18next';
import type { CallInput } from '@core/calls';
import { tallied } from '@core/cutting/rules';
import { dotted } from '@/utils';

/** A report's pieces in words, with the reasons for any scrap. */
export function describeCut(lines: CallInput<'submitCutReport'>['lines'], t: TFunction): string {
  const { cutQty, scrapQty } = tallied({ plannedQty: 0, cutQty: 0, scrapQty: 0 }, lines);
  const reasons = lines.flatMap(({ scrapReason, scrapNote }) =>
    scrapReason ? scrapNote || t(`cutting.scrapReasons.${scrapReason}`) : [],
  );
  return dotted(
    t('cutting.goodPieces', { count: cutQty }),
    scrapQty > 0 &&
      t('cutting.scrapPieces', { count: scrapQty, reasons: [...new Set(reasons)].join(', ') }),
  );
}
