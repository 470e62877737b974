import type { Day, Instant } from '../shop/time';

export const SCRAP_REASONS = [
  'incompleteCut',
  'dross',
  'outOfSquare',
  'wrongSize',
  'distortion',
  'pierceBlowOut',
  'plateMoved',
  'materialDefect',
  'programError',
  'other',
] as const;

export type ScrapReason = (typeof SCRAP_REASONS)[number];

/** Quantities are increments: a second report adds to the first. */
export interface CutLine {
  partId: string;
  doneQty: number;
  scrapQty: number;
  scrapReason: ScrapReason | null;
  scrapNote: string | null;
}

/** A supervisor's act: who, when and why. */
export interface Ruling {
  by: string;
  byName: string;
  at: Instant;
  reason: string | null;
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
  /** The heat number as a search matches it. */
  heatKey: string;
  startedAt: Instant;
  endedAt: Instant;
  /** The shop's day of `endedAt`. */
  day: Day;
  remnantNote: string | null;
  reportedBy: string;
  reportedByName: string;
  /** It arrived after its job was closed. */
  late: boolean;
  reversal: Ruling | null;
}

/** What a job carries of its cut reports. */
export interface JobCutting {
  cutQty: number;
  scrapQty: number;
  /** Every report that the job has taken, reversed ones too. */
  reportIds: string[];
  lastCutAt: Instant | null;
  /** The day on which reports count the plate. Null while no cut report stands. */
  plateDay: Day | null;
  /** The cut report with which reports count the job as cut. */
  completedBy: string | null;
  closed: Ruling | null;
}

export const UNCUT: JobCutting = {
  cutQty: 0,
  scrapQty: 0,
  reportIds: [],
  lastCutAt: null,
  plateDay: null,
  completedBy: null,
  closed: null,
};
