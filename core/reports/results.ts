import type { Day, Instant } from '../shop/time';
import type { Figure } from './figures';
import type { DayRange } from './range';
import type { ReportType } from './records';

/** A smiling, a neutral and a sad face. */
export const COST_STATUSES = ['onBudget', 'watch', 'overBudget'] as const;
export type CostStatus = (typeof COST_STATUSES)[number];

/** One that is left out lets everything through. */
export interface ReportFilters {
  workshopId?: string | null;
  projectId?: string | null;
  costStatuses?: CostStatus[] | null;
  search?: string | null;
}

export const REPORT_FILTERS: Record<ReportType, (keyof ReportFilters)[]> = {
  material: ['workshopId'],
  production: ['workshopId'],
  output: ['projectId'],
  cost: ['projectId', 'costStatuses'],
  budget: ['projectId'],
  financial: ['projectId'],
  finishedGoods: ['projectId'],
  progress: ['projectId'],
  workforce: ['search'],
};

export type ReportTab =
  | 'material'
  | 'plate'
  | 'day'
  | 'machine'
  | 'scrapReason'
  | 'project'
  | 'subcontractor'
  | 'category'
  | 'month'
  | 'store'
  | 'part'
  | 'employee';

export type RowStatus =
  CostStatus | 'noBudget' | 'underWay' | 'overdue' | 'finished' | 'onDuty' | 'offDuty' | 'left';

export interface ReportRow {
  tab: ReportTab;
  /** Unique in its tab. For a plate it is the job's id, and for a project the project's. */
  id: string;
  /** The shop's own name, a day, a month or a scrap reason. Null stands for the tab's "none". */
  name: string | null;
  details?: string[];
  date?: { label: 'cut' | 'due' | 'joined' | 'left'; day: Day };
  status?: RowStatus;
  figures: Figure[];
}

export interface Findings {
  summary: Figure[];
  /** Those of every tab. */
  rows: ReportRow[];
  /** How many projects some figure of the summary leaves out, and for want of what. */
  missing?: { what: 'rate' | 'budget' | 'required'; projects: number };
  /** Sent back as `after`, it brings the next rows of the report's one long list. */
  next?: string[] | null;
  clockSyncAt?: Instant | null;
}

export interface Currency {
  sign: string;
  /** The digits of its minor unit. */
  decimals: number;
}

export interface ReportResult extends Findings {
  reportType: ReportType;
  range: DayRange;
  filters: ReportFilters;
  currency: Currency;
  generatedAt: Instant;
}

export interface Performance {
  summary: Figure[];
  /** The days with work, in order. */
  days: { day: Day; figures: Figure[] }[];
}
