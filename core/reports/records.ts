import type { Day } from '../shop/time';

/** What only `buildReport` reads. Money is whole minor units of the company's currency. */
export interface ReportCollections {
  rates: Rate;
  budgets: Budget;
  moneyEntries: MoneyEntry;
  requiredParts: RequiredPart;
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
