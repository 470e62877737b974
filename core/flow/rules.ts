import { Refusal } from '../refusal';
import { plain } from '../search';
import { hasRole, operatesIn } from '../shop/access';
import type { Station, User } from '../shop/records';
import type { Receipt } from './calls';
import type { SlipLine, TransferSlip } from './records';

export const slipNoFor = (serial: number) => `TS-${String(serial).padStart(4, '0')}`;

/** The slip number in a scanned or typed code, however it was spelt. Null if it holds none. */
export function slipNoIn(code: string): string | null {
  const serial = /^ts(\d{1,9})$/.exec(plain(code))?.[1];
  return serial ? slipNoFor(Number(serial)) : null;
}

/** Where only a slip can be meant, its digits are enough. */
export const slipNoTyped = (text: string) => slipNoIn(text) ?? slipNoIn(`TS${text}`);

const signsFor = (user: User, stationId: string) =>
  hasRole(user, 'receiver') && user.stationId === stationId;

export const issuesFrom = (user: User, station: Station) =>
  signsFor(user, station.id) ||
  (station.kind === 'cutting' && operatesIn(user, station.workshopId));

/** Where a user issues from, unless they choose otherwise. For one who also cuts, it is the table. */
export function stationOf(user: User, stations: Station[]): Station | undefined {
  const own = stations.filter(station => issuesFrom(user, station));
  return own.find(station => station.kind === 'cutting') ?? own[0];
}

/** How many pieces a slip carries, and what became of them. */
export function slipCounts({ lines, status }: Pick<TransferSlip, 'lines' | 'status'>) {
  const issued = lines.reduce((sum, line) => sum + line.qty, 0);
  const accepted = lines.reduce((sum, line) => sum + (line.acceptedQty ?? 0), 0);
  return { issued, accepted, returned: status === 'issued' ? 0 : issued - accepted };
}

function whySettled({ status, slipNo, issuedByName, receivedByName }: TransferSlip) {
  if (status === 'issued') return null;
  return receivedByName === null
    ? new Refusal('slipWithdrawn', { slipNo, name: issuedByName })
    : new Refusal('slipAlreadySigned', { slipNo, name: receivedByName });
}

/** Why the user cannot sign a slip, or null if they can. */
export const whyNotSign = (slip: TransferSlip, user: User) =>
  signsFor(user, slip.toStationId)
    ? whySettled(slip)
    : new Refusal('slipForOtherStation', { slipNo: slip.slipNo, station: slip.toStationName });

export const whyNotWithdraw = (slip: TransferSlip, user: User) =>
  slip.issuedBy === user.id
    ? whySettled(slip)
    : new Refusal('notYourSlip', { slipNo: slip.slipNo, name: slip.issuedByName });

export const whyNotAccept = ({ partNo, qty }: SlipLine, acceptedQty: number) =>
  acceptedQty > qty ? new Refusal('tooManyToAccept', { partNo, qty }) : null;

function acceptedLines({ slipNo, lines }: TransferSlip, receipt: Receipt): SlipLine[] {
  const accepted = new Map(receipt.lines.map(line => [line.partId, line.acceptedQty]));
  return lines.map(line => {
    const acceptedQty = accepted.get(line.partId);
    if (acceptedQty === undefined || accepted.size > lines.length) {
      throw new Refusal('slipLinesDiffer', { slipNo });
    }
    const obstacle = whyNotAccept(line, acceptedQty);
    if (obstacle) throw obstacle;
    return { ...line, acceptedQty };
  });
}

/** The slip with a receiver's counts and signature. */
export function signSlip(slip: TransferSlip, receipt: Receipt, user: User): TransferSlip {
  const obstacle = whyNotSign(slip, user);
  if (obstacle) throw obstacle;

  const lines = acceptedLines(slip, receipt);
  const { issued, accepted } = slipCounts({ ...slip, lines });
  const signed = { ...slip, lines, receivedBy: user.id, receivedByName: user.name };
  if (accepted === issued) return { ...signed, status: 'received' };

  const { rejectReason } = receipt;
  if (accepted === 0 && !rejectReason) throw new Refusal('slipRejectNeedsReason');
  return { ...signed, rejectReason, status: accepted === 0 ? 'rejected' : 'partially_received' };
}
