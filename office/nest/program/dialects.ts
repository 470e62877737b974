import type { Units } from '../nest';

/** What a family of controls means by its codes. Codes collide, so the office says which it has. */
export interface Dialect {
  /** M codes. */
  torchOn: number[];
  torchOff: number[];
  markerOn: number[];
  markerOff: number[];
  /** G codes that set up the process: an X or Y beside them is no move. */
  setUp: number[];
  /** The G code that shifts the origin, and the one that scales, turns and mirrors. */
  offset?: number;
  reshape?: number;
  /** What holds until the program says otherwise. */
  incremental: boolean;
  units: Units;
}

export const DIALECTS = {
  iso: {
    torchOn: [3, 4],
    torchOff: [5],
    markerOn: [],
    markerOff: [],
    setUp: [4, 43.1],
    offset: 52,
    incremental: false,
    units: 'mm',
  },
  eia: {
    torchOn: [7],
    torchOff: [8],
    markerOn: [9, 13],
    markerOff: [10, 14],
    setUp: [4, 43, 59, 66, 93, 96],
    reshape: 99,
    incremental: true,
    units: 'mm',
  },
  amada: {
    torchOn: [103],
    torchOff: [104],
    markerOn: [],
    markerOff: [],
    setUp: [4, 121],
    offset: 93,
    incremental: false,
    units: 'inch',
  },
} satisfies Record<string, Dialect>;

export type DialectName = keyof typeof DIALECTS;

/** The dialect whose torch codes a program seems to use, for a hint when the told one cut nothing. */
export function likelyDialect(text: string): DialectName | undefined {
  const count = (codes: number[]) =>
    text.match(new RegExp(`M *0*(${codes.join('|')})(?![\\d.])`, 'gi'))?.length ?? 0;
  return (Object.keys(DIALECTS) as DialectName[]).find(
    name => count(DIALECTS[name].torchOn) > 0 && count(DIALECTS[name].torchOff) > 0,
  );
}
