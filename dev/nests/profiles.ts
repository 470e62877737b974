import { TURN } from '@core/drawing/edges';
import type { Path, Point } from '@core/drawing/types';

/** A part's geometry. Outlines run anticlockwise and holes clockwise, so scrap is on the right. */
export interface Profile {
  outline: Path;
  holes: Path[];
  /** A point on the metal, where the part's number is written. */
  label: Point;
  marks?: Path[];
  bends?: Path[];
  /** The radius of a hole at the origin that other parts can be nested in. */
  bore?: number;
}

type Corner = [x: number, y: number, bulge?: number];

const QUARTER = Math.tan(TURN / 16);

const loop = (...corners: Corner[]): Path => ({
  vertices: corners.map(([x, y, bulge = 0]) => ({ x, y, bulge })),
  closed: true,
});
const line = (...corners: Corner[]): Path => ({ ...loop(...corners), closed: false });
const hole = (x: number, y: number, size: number) =>
  loop([x + size / 2, y, -1], [x - size / 2, y, -1]);
const slot = (left: number, right: number, y: number, size: number) =>
  loop(
    [left, y + size / 2],
    [right, y + size / 2, -1],
    [right, y - size / 2],
    [left, y - size / 2, -1],
  );

const rounded = (length: number, width: number, radius: number) =>
  loop(
    [radius, 0],
    [length - radius, 0, QUARTER],
    [length, radius],
    [length, width - radius, QUARTER],
    [length - radius, width],
    [radius, width, QUARTER],
    [0, width - radius],
    [0, radius, QUARTER],
  );

const spread = (from: number, to: number, count: number) =>
  Array.from({ length: count }, (_, at) => from + ((to - from) * at) / (count - 1));

export function flange(outside: number, inside: number, bolts: number, bolt = 0): Profile {
  const pitch = (outside + inside) / 4;
  const angles = Array.from({ length: bolts }, (_, at) => (TURN * (at + 0.5)) / bolts);
  return {
    outline: loop([outside / 2, 0, 1], [-outside / 2, 0, 1]),
    holes: [
      ...angles.map(angle => hole(pitch * Math.sin(angle), pitch * Math.cos(angle), bolt)),
      hole(0, 0, inside),
    ],
    label: { x: 0, y: pitch },
    bore: inside / 2,
  };
}

export const gusset = (length: number, height: number, snipe: number): Profile => ({
  outline: loop([snipe, 0], [length, 0], [length, snipe], [snipe, height], [0, height], [0, snipe]),
  holes: [],
  label: { x: length / 3, y: height / 3 },
});

export function lug(base: number, height: number, eye: number): Profile {
  const middle = base / 2;
  const lean = Math.atan2(middle - eye, height * 0.85);
  const [across, up] = [eye * Math.cos(lean), height + eye * Math.sin(lean)];
  return {
    outline: loop(
      [0, 0],
      [base, 0],
      [base, height * 0.15],
      [middle + across, up, Math.tan((TURN / 2 - 2 * lean) / 4)],
      [middle - across, up],
      [0, height * 0.15],
    ),
    holes: [hole(middle, height, eye)],
    label: { x: middle, y: height * 0.3 },
  };
}

export function basePlate(length: number, width: number, bolt: number, inset = 2 * bolt): Profile {
  const [x, y] = [length / 2, width / 2];
  return {
    outline: rounded(length, width, bolt / 2),
    holes: [inset, length - inset].flatMap(at => [
      hole(at, inset, bolt),
      hole(at, width - inset, bolt),
    ]),
    label: { x, y },
    marks: [
      line([x, bolt / 2], [x, inset]),
      line([x, width - inset], [x, width - bolt / 2]),
      line([bolt / 2, y], [inset, y]),
      line([length - inset, y], [length - bolt / 2, y]),
    ],
  };
}

export const stiffener = (length: number, width: number, cope: number): Profile => ({
  outline: loop(
    [length, width],
    [0, width],
    [0, cope, -QUARTER],
    [cope, 0],
    [length - cope, 0, -QUARTER],
    [length, cope],
  ),
  holes: [],
  label: { x: length / 2, y: width / 2 },
});

export const splice = (length: number, width: number, bolts: number, bolt: number): Profile => ({
  outline: loop([0, 0], [length, 0], [length, width], [0, width]),
  holes: spread(2 * bolt, length - 2 * bolt, bolts / 2).flatMap(x => [
    hole(x, width * 0.22, bolt),
    hole(x, width * 0.78, bolt),
  ]),
  label: { x: length / 2, y: width / 2 },
});

export const bracket = (length: number, width: number, bolt: number): Profile => ({
  outline: rounded(length, width, bolt),
  holes: [0.25, 0.75].flatMap(share => [
    hole(2 * bolt, width * share, bolt),
    slot(length - 4 * bolt, length - 2 * bolt, width * share, bolt),
  ]),
  label: { x: length / 2, y: width / 2 },
  bends: [line([length * 0.3, 0], [length * 0.3, width])],
});

export const link = (centres: number, width: number, pin: number): Profile => ({
  outline: loop([0, 0], [centres, 0, 1], [centres, width], [0, width, 1]),
  holes: [hole(0, width / 2, pin), hole(centres, width / 2, pin)],
  label: { x: centres / 2, y: width / 2 },
});

/** Five lines, two arcs and a hole, with no symmetry. */
export const cleat = (length: number, width: number, holeAt: number): Profile => ({
  outline: loop(
    [12, 0],
    [length, 0],
    [length, width - 20, QUARTER],
    [length - 20, width],
    [8, width, QUARTER],
    [0, width - 8],
    [0, 12],
  ),
  holes: [hole(holeAt, width / 2, 14)],
  label: { x: length * 0.65, y: width / 2 },
});
