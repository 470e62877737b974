import type { Day } from '../shop/time';
import { monthOf } from './range';

/**
 * What each kind of roll-up is kept for, and what it adds up. Every amount is a whole number
 * (weights in mg, lengths in µm, money in minor units), so that a reversal leaves exactly nothing.
 */
interface Kinds {
  plateRollUps: {
    subject: { workshopId: string; material: string; thickness: number };
    amount: 'plates' | 'plateWeight' | 'partWeight';
  };
  machineRollUps: {
    subject: { workshopId: string; machineCode: string };
    amount: 'jobsCut' | 'doneQty' | 'scrapQty' | 'cutLength';
  };
  scrapRollUps: {
    subject: { workshopId: string; reason: string | null };
    amount: 'scrapQty' | 'scrapWeight';
  };
  projectRollUps: {
    subject: { projectId: string };
    /** Lost pieces were cut well and then scrapped at inspection. */
    amount: 'doneQty' | 'doneWeight' | 'lostWeight';
  };
  storeRollUps: {
    subject: { projectId: string; stationId: string };
    /** What is held is a change of the balance, so its sum up to a day is what was on hand. */
    amount: 'finishedQty' | 'finishedWeight' | 'heldQty' | 'heldWeight' | 'lostWeight';
  };
  costRollUps: { subject: { projectId: string; category: string | null }; amount: 'cost' };
  moneyRollUps: { subject: { projectId: string }; amount: 'cost' | 'invoice' | 'receipt' };
  personRollUps: { subject: { userId: string }; amount: 'doneQty' | 'scrapQty' | 'cutLength' };
  /** Hours overlap and cannot be added, so each reported span is counted under its own name. */
  spanRollUps: { subject: { userId: string }; amount: `${number}_${number}` };
}

export type RollUpKind = keyof Kinds;
export type Subject<Kind extends RollUpKind> = Kinds[Kind]['subject'];
export type Amount<Kind extends RollUpKind> = Kinds[Kind]['amount'];
export type Sums<Kind extends RollUpKind> = Partial<Record<Amount<Kind>, number>>;

/** One subject's month, day by day, or its year, month by month. */
export interface RollUp<Kind extends RollUpKind> {
  id: string;
  /** `month 2027-01` or `year 2027`. */
  period: string;
  subject: Subject<Kind>;
  sums: Record<string, Sums<Kind>>;
}

export type RollUpCollections = { [Kind in RollUpKind]: RollUp<Kind> };

/** What a piece of work adds to one subject on one day. */
export type Posting = {
  [Kind in RollUpKind]: { kind: Kind; subject: Subject<Kind>; day: Day; sums: Sums<Kind> };
}[RollUpKind];

export const monthPeriod = (day: Day) => `month ${monthOf(day)}`;
export const yearPeriod = (day: Day) => `year ${day.slice(0, 4)}`;

export function rollUpId(period: string, subject: Subject<RollUpKind>): string {
  const fields = Object.entries(subject).sort();
  const names = [period, ...fields.map(([, value]) => String(value ?? ''))];
  return names.map(encodeURIComponent).join('+');
}

/** A person's work is only ever read a month at a time. */
const MONTHLY_ONLY: RollUpKind[] = ['personRollUps', 'spanRollUps'];

function placesOf({ kind, day }: Posting) {
  const inMonth = { period: monthPeriod(day), slot: day };
  const inYear = { period: yearPeriod(day), slot: monthOf(day) };
  return MONTHLY_ONLY.includes(kind) ? [inMonth] : [inMonth, inYear];
}

/** Adds postings up, so that each roll-up that they touch is written once. */
export function gather(postings: Posting[]) {
  const touched = new Map<string, { kind: RollUpKind; rollUp: RollUp<RollUpKind> }>();
  for (const posting of postings) {
    const { kind, subject } = posting;
    const amounts = Object.entries(posting.sums).filter(([, amount]) => amount !== 0);
    if (amounts.length === 0) continue;

    for (const { period, slot } of placesOf(posting)) {
      const id = rollUpId(period, subject);
      const entry = touched.get(kind + id) ?? { kind, rollUp: { id, period, subject, sums: {} } };
      touched.set(kind + id, entry);
      const sums: Record<string, number | undefined> = (entry.rollUp.sums[slot] ??= {});
      for (const [name, amount = 0] of amounts) sums[name] = (sums[name] ?? 0) + amount;
    }
  }
  return [...touched.values()] as { kind: RollUpKind; rollUp: RollUpCollections[RollUpKind] }[];
}

/** The postings that take these back. */
export const reversed = (postings: Posting[]): Posting[] =>
  postings.map(posting => {
    const amounts = Object.entries(posting.sums).map(([name, amount = 0]) => [name, -amount]);
    return { ...posting, sums: Object.fromEntries(amounts) };
  });
