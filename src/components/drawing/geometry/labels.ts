import { place, unplace } from '@core/drawing/placement';
import type { Drawing, Piece, Point, Shape } from '@core/drawing/types';
import { flip, isInView, type Lens } from './lens';
import { piecesNear } from './nearby';
import { distanceToEdges } from './pick';

/** Its point is the middle of the text, on the canvas. */
export interface Label extends Point {
  piece: Piece;
  text: string;
  fontSize: number;
  /** Reads from the bottom up. */
  upright: boolean;
}

const SMALL_FONT = 12;
const LARGE_FONT = 16;
const FIRST_WIDE_CHARACTER = 0x2e80;

/** Estimates the width of semibold `text` in ems. Measuring would cost one layout per label. */
export function estimateTextWidth(text: string): number {
  let ems = 0;
  for (const character of text) {
    if (character.charCodeAt(0) >= FIRST_WIDE_CHARACTER || 'MWmw'.includes(character)) ems += 1;
    else if ('-./ Iil'.includes(character)) ems += 0.42;
    else ems += character >= 'A' && character <= 'Z' ? 0.7 : 0.62;
  }
  return ems;
}

/**
 * Whether a strip of metal runs from the label's place in one direction. The way is walked in
 * circles that touch the nearest edge, each of which covers the strip as far as the next.
 */
function hasRoom(shape: Shape, towards: Point, length: number, halfHeight: number): boolean {
  const { label } = shape;
  let walked = 0;
  let clearance = label.radius;
  while (clearance > halfHeight * 1.05) {
    walked += Math.sqrt(clearance ** 2 - halfHeight ** 2);
    if (walked >= length) return true;
    const reached = { x: label.x + towards.x * walked, y: label.y + towards.y * walked };
    clearance = distanceToEdges(shape, reached);
  }
  return false;
}

function styleThatFits(text: string, shape: Shape, piece: Piece, lens: Lens) {
  const halfHeight = (SMALL_FONT / 2) * lens.mmPerPoint;
  if (shape.label.radius < halfHeight) return null;
  const halfLength = estimateTextWidth(text) * halfHeight;
  if (shape.label.radius > 2 * (halfLength + halfHeight)) {
    return { fontSize: LARGE_FONT, upright: false };
  }

  const turning = { ...piece, x: 0, y: 0 };
  const runs = (x: number, y: number) =>
    hasRoom(shape, unplace(flip({ x, y }, lens.turned), turning), halfLength, halfHeight);
  if (runs(1, 0) && runs(-1, 0)) return { fontSize: SMALL_FONT, upright: false };
  return runs(0, 1) && runs(0, -1) ? { fontSize: SMALL_FONT, upright: true } : null;
}

/** The part numbers in view that fit inside the metal of their pieces, lying or upright. */
export function placeLabels(drawing: Drawing, lens: Lens): Label[] {
  const labels: Label[] = [];
  for (const piece of piecesNear(lens.seen, drawing)) {
    const text = piece.part !== null && drawing.partNos[piece.part];
    if (!text) continue;
    const shape = drawing.shapes[piece.shape];
    const style = styleThatFits(text, shape, piece, lens);
    if (!style) continue;
    const middle = place(shape.label, piece);
    if (isInView(middle, lens)) labels.push({ ...lens.project(middle), ...style, piece, text });
  }
  return labels;
}
