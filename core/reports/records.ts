import type { Day } from '../shop/time';
import type { RollUpCollections } from './rollUps';

/** What only `buildReport` reads. Money is whole minor units of the company's currency. */
export interface ReportCollections extends RollUpCollections {
  rates: Rate;
  budgets: Budget;
  moneyEntries: MoneyEntry;
  requiredParts: RequiredPart;
  /** The weight of a project's required parts, in mg. Its id is the project's. */
  requiredWeights: { id: string; weight: number };
  finishedAway: FinishedAway;
}

/** Its id is the project's. */
export interface Rate {
  id: string;
  perTonne: number;
}

export interface Budget {
  id: string;
  projectId: string;
  category: string;
  amount: number;
}

export const MONEY_KINDS = ['cost', 'invoice', 'receipt'] as const;

export interface MoneyEntry {
  id: string;
  reference: string;
  projectId: string;
  day: Day;
  kind: (typeof MONEY_KINDS)[number];
  category: string | null;
  amount: number;
}

export interface RequiredPart {
  id: string;
  projectId: string;
  partNo: string;
  qty: number;
  /** Of one piece, in kg. */
  netWeight: number;
}

/** A part's pieces that have left the stores again, by station. Its id is the part's. */
export interface FinishedAway {
  id: string;
  byStation: Record<string, number>;
}

export const REPORT_TYPES = [
  'material',
  'production',
  'output',
  'cost',
  'budget',
  'financial',
  'finishedGoods',
  'progress',
  'workforce',
] as const;

export type ReportType = (typeof REPORT_TYPES)[number];
