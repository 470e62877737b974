import { distance, TURN } from '@core/drawing/edges';
import type { Point, Vertex } from '@core/drawing/types';
import { vertexAt } from '../geometry/contours';
import { arcVertices } from '../geometry/curves';
import { rounded } from '../nest';
import { Undrawable } from './Undrawable';

/** Posts round their numbers, so an arc may end this far, in mm, off its circle. */
const MISS = 0.25;
const SAME_POINT = 1e-6;

/** 1 is anticlockwise. */
type Direction = 1 | -1;

/** The vertices of an I J arc, without its end. One that ends where it starts is a full circle. */
export function arcAbout(centre: Point, from: Point, to: Point, direction: Direction): Vertex[] {
  const radius = distance(centre, from);
  const miss = Math.abs(distance(centre, to) - radius);
  if (miss > MISS + radius / 1000) {
    throw new Undrawable(`the arc ends ${rounded(miss)} mm off its circle.`);
  }
  const start = Math.atan2(from.y - centre.y, from.x - centre.x);
  const turned = (Math.atan2(to.y - centre.y, to.x - centre.x) - start) * direction;
  const sweep = distance(from, to) < SAME_POINT ? TURN : (turned + TURN) % TURN;
  return arcVertices({ x: centre.x, y: centre.y, radius, start, sweep: sweep * direction });
}

/** The vertices of an R arc, without its end. A negative radius takes the long way round. */
export function arcOfRadius(
  radius: number,
  from: Point,
  to: Point,
  direction: Direction,
): Vertex[] {
  const halfChord = distance(from, to) / 2;
  if (halfChord > Math.abs(radius) + MISS || radius === 0) {
    throw new Undrawable('the radius is too small for the arc.');
  }
  const shortWay = 2 * Math.asin(Math.min(1, halfChord / Math.abs(radius)));
  const sweep = radius < 0 && halfChord > SAME_POINT ? TURN - shortWay : shortWay;
  return [vertexAt(from, Math.tan((sweep * direction) / 4))];
}
