import type { Point } from '@core/drawing/types';
import { vertexAt } from '../geometry/contours';
import { MM_PER_UNIT } from '../nest';
import { arcAbout, arcOfRadius } from './arcs';
import type { Dialect } from './dialects';
import { Head } from './head';
import { Origins } from './origins';
import type { Words } from './scanner';
import { Undrawable } from './Undrawable';

/** G codes that may share a line with a move, and leave it as it is. */
const HARMLESS = [9, 15, 40, 43, 44, 49, 50, 61, 61.1, 64, 69, 80, 93, 94, 95, 96, 97, 98, 99];
/** Polar coordinates, scaling, mirroring, rotation, macros and repeated patterns. */
const RESHAPING = [16, 22, 25, 51, 51.1, 65, 68, 75, 76];
const TO_MACHINE_POSITION = [28, 28.1, 30, 53];
const SUBPROGRAM_CALLS = [96, 97, 98];
const PROGRAM_ENDS = [2, 30];

/** Depending on the control, U, V and W are incremental moves, extra axes or macro calls. */
function rejectSecondaryAxes(values: Words['values']): void {
  const letter = ['U', 'V', 'W'].find(axis => axis in values);
  if (letter) throw new Undrawable(`${letter} shapes the path in a way that cannot be drawn.`);
}

/** Obeys a program's words, one line at a time. */
export class Control {
  readonly head = new Head();
  mmPerUnit: number;
  hasEnded = false;
  /** With G41 or G42 the path is the part's own edge. Without, CAM has moved it by half a kerf. */
  compensatesKerf = false;
  private readonly origins = new Origins(this.head);
  private incremental: boolean;
  private motion = 0;
  private plane = 17;
  private absoluteCentres = false;
  /** A grbl laser is put out with S0. */
  private hasPower = true;

  constructor(private readonly dialect: Dialect) {
    this.mmPerUnit = MM_PER_UNIT[dialect.units];
    this.incremental = dialect.incremental;
  }

  executeBlock({ g, m, values }: Words): void {
    if (g.includes(NaN) || m.includes(NaN))
      throw new Undrawable('only the machine knows this code.');
    const nonModalCodes = g.filter(code => !this.setMode(code));
    const coordinateCodes = nonModalCodes.filter(code => this.takeCoordinates(code, values));
    for (const code of m) this.switchTool(code, values);
    if (values.S !== undefined) this.hasPower = values.S !== 0;
    // Beside any other code, U, V and W are that code's parameters.
    if (nonModalCodes.length + m.length === 0) rejectSecondaryAxes(values);
    if (coordinateCodes.length === 0) this.move(values);
    if (m.some(code => PROGRAM_ENDS.includes(code))) this.hasEnded = true;
  }

  private setMode(code: number): boolean {
    if ([0, 1, 2, 3].includes(code)) this.motion = code;
    else if ([17, 18, 19].includes(code)) this.plane = code;
    else if (code === 20 || code === 70) this.mmPerUnit = MM_PER_UNIT.inch;
    else if (code === 21 || code === 71) this.mmPerUnit = MM_PER_UNIT.mm;
    else if (code === 90 || code === 91) this.incremental = code === 91;
    else if (code === 90.1 || code === 91.1) this.absoluteCentres = code === 90.1;
    else if ([41, 41.1, 42, 42.1].includes(code)) this.compensatesKerf = true;
    else return false;
    return true;
  }

  /** Acts on a G code whose X and Y are no move, and says whether this is one. */
  private takeCoordinates(code: number, values: Words['values']): boolean {
    const { dialect, origins } = this;
    const point = { x: this.mm(values.X), y: this.mm(values.Y) };
    const namesPoint = 'X' in values || 'Y' in values;

    if (dialect.setUp.includes(code)) return true;
    if (code === dialect.reshape) origins.reshape(values);
    else if (code === dialect.offset) origins.shiftTo(point);
    else if (code === 92 || (code === 10 && values.L === 20)) origins.callHere(point);
    else if (code === 10 && values.L === 2) origins.define(values.P ?? 0, point, values.R);
    else if (TO_MACHINE_POSITION.includes(code)) {
      if (namesPoint || !('Z' in values)) this.head.travel({ x: NaN, y: NaN });
    } else if (code !== 10) {
      this.allowBesideMove(code, values);
      return false;
    }
    return true;
  }

  private allowBesideMove(code: number, values: Words['values']): void {
    if (code >= 54 && code < 60) return this.origins.select(code - 53);
    if (code === 92.1 || code === 92.2) return this.origins.shiftTo({ x: 0, y: 0 });
    const has = (letters: string) => [...letters].some(letter => letter in values);
    // Hypertherm repeats with G97 T, and Amada lays out a grid with G98 I J P K.
    const repeats = (code === 97 && has('T')) || (code === 98 && has('IJPK'));
    if (repeats || RESHAPING.includes(code) || (has('XYIJ') && !HARMLESS.includes(code))) {
      throw new Undrawable(`G${code} shapes the path in a way that cannot be drawn.`);
    }
  }

  private switchTool(code: number, { $: spindle = 0 }: Words['values']): void {
    const { dialect, head } = this;
    if (dialect.torchOn.includes(code)) {
      head.switchOn(spindle > 0 ? 'marker' : 'torch');
      this.hasPower = true;
    } else if (dialect.torchOff.includes(code)) head.switchOff();
    else if (dialect.markerOn.includes(code)) head.switchOn('marker');
    else if (dialect.markerOff.includes(code) && head.tool === 'marker') head.switchOff();
    else if (SUBPROGRAM_CALLS.includes(code)) {
      throw new Undrawable(`M${code} calls a subprogram, which cannot be drawn.`);
    }
  }

  private move({ X, Y, I, J, R }: Words['values']): void {
    const { head, motion } = this;
    const hasCentre = motion > 1 && (I ?? J) !== undefined;
    if ((X ?? Y) === undefined && !hasCentre) return;

    const from = head.position;
    const to = this.pointAt(X, Y, this.incremental);
    if (motion === 0 || !head.tool || !this.hasPower) return head.travel(to);
    this.origins.checkBeforeCut();
    if (Number.isNaN(to.x + to.y)) throw new Undrawable('only the machine knows where this leads.');
    if (motion === 1) return head.feed([vertexAt(from)], to);

    const direction = motion === 3 ? 1 : -1;
    if (this.plane !== 17) throw new Undrawable('the arc does not lie flat on the plate.');
    if (hasCentre) {
      head.feed(arcAbout(this.pointAt(I, J, !this.absoluteCentres), from, to, direction), to);
    } else if (R !== undefined) head.feed(arcOfRadius(R * this.mmPerUnit, from, to, direction), to);
    else throw new Undrawable('the arc has no I, J or R.');
  }

  private pointAt(x: number | undefined, y: number | undefined, fromHead: boolean): Point {
    const at = this.head.position;
    if (fromHead) return { x: at.x + (this.mm(x) ?? 0), y: at.y + (this.mm(y) ?? 0) };
    return { x: this.mm(x) ?? at.x, y: this.mm(y) ?? at.y };
  }

  private mm(length?: number): number | undefined {
    return length === undefined ? undefined : length * this.mmPerUnit;
  }
}
