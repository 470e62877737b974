import type { Entity, Text } from 'dxf';
import type { Point } from '@core/drawing/types';
import type { Label } from '../pieces';
import { apply, compose, inOwnPlane, moving, turning, type Transform } from './transform';

/** A letter's width against its height, near enough to find the middle of a text. */
const LETTER_WIDTH = 0.8;
const LONGEST_TEXT = 1_000;
const SYMBOLS: Record<string, string> = { c: 'Ø', d: '°', p: '±' };

/** The words of a text, without the codes for fonts, colours and underlining. */
const linesOf = (text = '') =>
  text
    .slice(0, LONGEST_TEXT)
    .replace(/\\U\+([\da-f]{4})/gi, (_, hex) => String.fromCharCode(parseInt(hex, 16)))
    .replace(/%%([a-z])/gi, (_, code) => SYMBOLS[code.toLowerCase()] ?? '')
    .replace(/\\[ACcFfHQTWp][^;\\]*;|\\[LlOoKk]|[{}]/g, '')
    .replaceAll('\\~', ' ')
    .split(/\\P|\^J/);

function pointsOf(text: Text): Point[] {
  const { x, y, x2, y2, textHeight = 0, rotation = 0, string = '' } = text;
  if ((text.hAlign || text.vAlign) && x2 !== undefined && y2 !== undefined) {
    return [{ x: x2, y: y2 }];
  }
  const middle = { x: (string.length * textHeight * LETTER_WIDTH) / 2, y: textHeight / 2 };
  return [text, apply(compose(moving(x, y), turning(rotation)), middle)];
}

/** The text that an entity shows, if it shows one. */
export function entityLabel(entity: Entity, transform: Transform): Label | undefined {
  if (entity.type === 'MTEXT') {
    return { lines: linesOf(entity.string), points: [apply(transform, entity)] };
  }
  if (entity.type !== 'TEXT' && entity.type !== 'ATTRIB') return undefined;
  const text = entity.type === 'TEXT' ? entity : entity.text;
  const points = pointsOf(text).map(point => apply(inOwnPlane(transform, text), point));
  return { lines: linesOf(text.string), points };
}
