import type { Instant } from '../shop/time';

/** What a record carries of its part, so that a list needs no second read. */
export interface PartName {
  partId: string;
  partNo: string;
  revision: string | null;
  projectId: string;
}

export interface StepTotal {
  step: string;
  reportedQty: number;
  passQty: number;
  scrapQty: number;
}

/**
 * Where a part's pieces are and how far they have come, from its first cut on. Its id is the part's.
 * Always: good = the balances + in transit + scrapped.
 */
export interface PartTotal extends PartName {
  id: string;
  netWeight: number;
  search: string[];
  goodQty: number;
  /** Only the stations that hold any. */
  balances: { stationId: string; qty: number }[];
  inTransitQty: number;
  scrappedQty: number;
  steps: StepTotal[];
  /** The last reports and inspections counted here, so that a phone does not add a queued one again. */
  latestWorkIds: string[];
  /** These two repeat the balances and the steps, for queries. */
  stationIds: string[];
  awaitsInspection: boolean;
  updatedAt: Instant;
}

/** One balance of a part's total again, so that a station's own parts can be listed and searched. */
export interface Stock extends PartName {
  id: string;
  stationId: string;
  qty: number;
  held: boolean;
  search: string[];
  updatedAt: Instant;
}

export interface SlipLine extends PartName {
  qty: number;
  /** Null until the slip is signed. */
  acceptedQty: number | null;
}

export type SlipStatus = 'issued' | 'received' | 'partially_received' | 'rejected' | 'withdrawn';

export interface TransferSlip {
  id: string;
  slipNo: string;
  fromStationId: string;
  fromStationName: string;
  toStationId: string;
  toStationName: string;
  lines: SlipLine[];
  /** The lines' parts again, for a part's history. */
  partIds: string[];
  status: SlipStatus;
  /** Why pieces were sent back. A rejected slip always has one. */
  rejectReason: string | null;
  issuedBy: string;
  issuedByName: string;
  issuedAt: Instant;
  receivedBy: string | null;
  receivedByName: string | null;
  /** When it was signed or withdrawn. */
  settledAt: Instant | null;
}

export interface ProcessReport extends PartName {
  id: string;
  step: string;
  qty: number;
  reportedBy: string;
  reportedByName: string;
  reportedAt: Instant;
}

export interface Inspection extends PartName {
  id: string;
  step: string;
  passQty: number;
  reworkQty: number;
  scrapQty: number;
  /** The station whose stock the scrap left. */
  scrapStationId: string | null;
  note: string | null;
  photoKey: string | null;
  inspectorId: string;
  inspectorName: string;
  inspectedAt: Instant;
}
