import type { Person } from './people';

/** The way of a job and its parts through the shop. */
export const STAGES = [
  'assigned',
  'confirmed',
  'dispatched',
  'cut',
  'sentToWelding',
  'atWelding',
  'welded',
  'inspected',
  'sentToStore',
  'stored',
  'closed',
] as const;

export type Stage = (typeof STAGES)[number];

/** What does not go to plan. */
export type Twist =
  | 'thickPlate'
  | 'mistypedHeat'
  | 'linkLost'
  | 'halfCut'
  | 'dross'
  | 'pierceBlowOut'
  | 'plateMoved'
  | 'slipWithdrawn'
  | 'slipRejected'
  | 'slipShort'
  | 'badWelds';

export interface Booking {
  jobNo: string;
  /** The job among `demoNests` whose plate this one repeats. */
  nest: string;
  /** Days from today: when it is worked on, if that is past, and when it is due. */
  day: number;
  machine: string;
  operator: Person;
  reaches: Stage;
  twists: Twist[];
}

type Line = [no: number, nest: number, day: number, machine: string, Person, Stage, ...Twist[]];

const LINES: Line[] = [
  [398, 418, -31, 'PL-1', 'operator', 'closed'],
  [399, 420, -26, 'FL-2', 'wang.jianguo', 'closed', 'pierceBlowOut'],
  [400, 416, -21, 'LS-1', 'priya.raman', 'closed'],
  [401, 415, -17, 'PL-2', 'operator', 'closed', 'dross'],
  [402, 413, -13, 'LS-1', 'foreman', 'closed'],
  [403, 412, -10, 'PL-1', 'operator', 'closed', 'badWelds'],
  [404, 421, -8, 'PL-3', 'wang.jianguo', 'closed', 'plateMoved'],
  [405, 417, -6, 'FL-1', 'operator', 'closed'],
  [406, 422, -5, 'LS-1', 'priya.raman', 'sentToStore'],
  [407, 423, -4, 'PL-1', 'operator', 'inspected', 'dross', 'badWelds'],
  [408, 419, -3, 'LS-1', 'foreman', 'atWelding', 'slipRejected'],
  [409, 415, -2, 'PL-2', 'operator', 'welded', 'linkLost'],
  [410, 414, -1, 'FL-1', 'operator', 'atWelding', 'slipShort'],
  [411, 412, 0, 'PL-2', 'foreman', 'stored', 'pierceBlowOut'],
  [419, 419, 0, 'LS-1', 'operator', 'sentToWelding', 'slipWithdrawn'],
  [423, 423, 0, 'PL-1', 'operator', 'cut', 'dross'],

  [412, 412, 0, 'PL-1', 'operator', 'assigned'],
  [413, 413, 1, 'LS-1', 'priya.raman', 'confirmed', 'mistypedHeat'],
  [414, 414, 1, 'FL-1', 'li.xiaoming', 'cut', 'halfCut'],
  [415, 415, 1, 'PL-2', 'operator', 'dispatched'],
  [416, 416, 2, 'LS-1', 'priya.raman', 'assigned'],
  [417, 417, 2, 'FL-1', 'li.xiaoming', 'confirmed', 'thickPlate'],
  [418, 418, 3, 'PL-1', 'operator', 'assigned'],
  [420, 420, 3, 'FL-2', 'wang.jianguo', 'dispatched'],
  [421, 421, 5, 'PL-2', 'operator', 'assigned'],
  [422, 422, 8, 'LS-1', 'priya.raman', 'assigned'],
];

/** In the order in which the work happened. */
export const SCHEDULE = LINES.map(
  ([no, nest, day, machine, operator, reaches, ...twists]): Booking => ({
    jobNo: `N-0${no}`,
    nest: `N-0${nest}`,
    day,
    machine,
    operator,
    reaches,
    twists,
  }),
);
