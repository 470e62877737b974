/** Each figure's label, which the app translates, with its unit. Money is whole minor units. */
const UNITS = {
  plates: 'count',
  plateWeight: 't',
  partWeight: 't',
  utilisation: '%',
  jobsCut: 'count',
  goodParts: 'count',
  cutLength: 'm',
  scrapRate: '%',
  scrapped: 'count',
  scrapShare: '%',
  weight: 't',
  pieces: 'count',
  value: 'money',
  costInRange: 'money',
  costToDate: 'money',
  budget: 'money',
  projectsOver: 'count',
  spent: 'money',
  remaining: 'money',
  used: '%',
  invoiced: 'money',
  received: 'money',
  receivable: 'money',
  receivableChange: 'money',
  openingReceivable: 'money',
  margin: 'money',
  piecesReceived: 'count',
  weightReceived: 't',
  piecesOnHand: 'count',
  weightOnHand: 't',
  activeProjects: 'count',
  required: 't',
  cutWeight: 't',
  finishedWeight: 't',
  cutShare: '%',
  finishedShare: '%',
  overdue: 'count',
  headcount: 'count',
  onDuty: 'count',
  joined: 'count',
  left: 'count',
  partCount: 'count',
  hours: 'h',
} as const;

export type FigureLabel = keyof typeof UNITS;
type Unit = (typeof UNITS)[FigureLabel];

export interface Figure {
  label: FigureLabel;
  /** Null for a share of nothing, and for what the office has not set. */
  value: number | null;
  unit: Unit;
}

/** Sums are kept in mg, µm and ms. */
const KEPT_PER_UNIT: Partial<Record<Unit, number>> = { t: 1e9, m: 1e6, h: 3.6e6 };

/** Figures in the order given, from amounts as they are kept. */
export const figures = (amounts: Partial<Record<FigureLabel, number | null>>): Figure[] =>
  (Object.entries(amounts) as [FigureLabel, number | null][]).map(([label, amount]) => {
    const unit = UNITS[label];
    return { label, value: amount === null ? null : amount / (KEPT_PER_UNIT[unit] ?? 1), unit };
  });

export const percent = (part: number, whole: number | null) =>
  whole ? (100 * part) / whole : null;

/** What so many mg are worth, to the nearest minor unit. */
export const worth = (weight: number, perTonne: number) => Math.round((weight * perTonne) / 1e9);
