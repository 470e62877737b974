import { heightOf, widthOf } from '@core/drawing/boxes';
import type { Box, Path, Point } from '@core/drawing/types';
import type { Contour } from './geometry/contours';

/** What a DXF file or a program holds, in millimetres. */
export interface Nest {
  pieces: FoundPiece[];
  /** The plate outlines that a drawing shows. */
  plates: Box[];
  marks: Path[];
  bends: Path[];
  strays: Path[];
  cuts: Contour[];
  /** Spans all curves of a drawing, or all cutting moves of a program. */
  bounds: Box;
  /** The scale that was applied. Undefined when no unit was named and millimetres were assumed. */
  mmPerUnit: number | undefined;
  warnings: string[];
}

/** A piece where it lies. Its outline runs anticlockwise and its holes clockwise. */
export interface FoundPiece {
  outline: Path;
  holes: Path[];
  /** The lines of text that stand inside it. */
  texts: string[];
  /** Its block's name, or the program's comment before it. */
  name?: string;
}

export interface PlateSize {
  length: number;
  width: number;
}

export const MM_PER_UNIT = { mm: 1, inch: 25.4 };
export type Units = keyof typeof MM_PER_UNIT;

/** Far beyond any site's coordinates, and well within what a number holds to a micron. */
export const FARTHEST_MM = 1e10;
export const MOST_VERTICES = 1_000_000;

export const rounded = (value: number, decimals = 2) => Number(value.toFixed(decimals));
export const describePoint = ({ x, y }: Point) => `X${rounded(x, 1)} Y${rounded(y, 1)}`;
export const sizeOf = (box: Box): PlateSize => ({ length: widthOf(box), width: heightOf(box) });
export const describeSize = ({ length, width }: PlateSize) =>
  `${rounded(length, 1)} × ${rounded(width, 1)} mm`;

/** Whether something fits on a plate, either way round, with `slack` mm over. */
export const fitsOn = (plate: PlateSize, size: PlateSize, slack: number) =>
  Math.max(size.length, size.width) <= Math.max(plate.length, plate.width) + slack &&
  Math.min(size.length, size.width) <= Math.min(plate.length, plate.width) + slack;

export const sameSize = (a: PlateSize, b: PlateSize) => fitsOn(a, b, 1) && fitsOn(b, a, 1);

const MOST_LISTED = 5;

/** The first few of a list, for a message. */
export function firstFew(items: string[]): string {
  const more = items.length - MOST_LISTED;
  return items.slice(0, MOST_LISTED).join(', ') + (more > 0 ? ` and ${more} more` : '');
}
