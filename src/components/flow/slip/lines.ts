import type { TransferSlip } from '@core/flow/records';

/** A slip's lines as a list's items. */
export const linesOf = (slip: TransferSlip) =>
  slip.lines.map(line => ({ ...line, id: line.partId }));
