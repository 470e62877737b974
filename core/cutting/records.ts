import type { Day, Instant } from '../shop/time';

export interface CutLine {
  partId: string;
  doneQty: number;
  scrapQty: number;
  scrapReason: string | null;
}

export interface CutReport {
  id: string;
  jobId: string;
  jobNo: string;
  lines: CutLine[];
  /** The lines' parts again, for a part's history. */
  partIds: string[];
  machineId: string;
  machineCode: string;
  plateId: string;
  heatNo: string;
  startedAt: Instant;
  endedAt: Instant;
  day: Day;
  remnantNote: string | null;
  reportedBy: string;
  reportedByName: string;
}

/** What a job carries of its cut reports. */
export interface JobCutting {
  cutQty: number;
  scrapQty: number;
  closed: { by: string; byName: string; at: Instant; reason: string | null } | null;
}

export const UNCUT: JobCutting = { cutQty: 0, scrapQty: 0, closed: null };
