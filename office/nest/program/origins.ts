import { TURN } from '@core/drawing/edges';
import type { Point } from '@core/drawing/types';
import type { Head } from './head';
import type { Words } from './scanner';
import { Undrawable } from './Undrawable';

const UNMOVED = { x: 0, y: 0, angle: 0 };
const radians = (degrees: number) => (degrees * TURN) / 360;

/** The codes that move, turn or scale a program's coordinates. */
export class Origins {
  /** 1 for G54, up to 6 for G59. */
  private system = 1;
  private firstCutIn?: number;
  private readonly setByProgram = new Map<number, typeof UNMOVED>();

  constructor(private readonly head: Head) {}

  /** G92. Before the first move it only says where the head is parked. */
  callHere({ x, y }: Partial<Point>): void {
    const { position, frame, hasMoved } = this.head;
    const here = { x: x ?? position.x, y: y ?? position.y };
    if (!hasMoved) this.head.position = here;
    else if (x !== undefined || y !== undefined) {
      this.shiftTo({
        x: frame.shift.x + position.x - here.x,
        y: frame.shift.y + position.y - here.y,
      });
    }
  }

  shiftTo({ x, y }: Partial<Point>): void {
    const { shift } = this.head.frame;
    this.head.reframe({ shift: { x: x ?? shift.x, y: y ?? shift.y } });
  }

  /** Hypertherm's G99: X scales, Y turns, and I and J mirror the two axes. */
  reshape({ X = 1, Y = 0, I = 0, J = 0 }: Words['values']): void {
    this.head.reframe({ scale: X, mirrored: !I !== !J, angle: radians(J ? Y + 180 : Y) });
  }

  /** G10 L2. System 0 is the one in use. */
  define(system: number, { x, y }: Partial<Point>, degrees?: number): void {
    const before = this.setByProgram.get(system || this.system) ?? UNMOVED;
    const angle = degrees === undefined ? before.angle : radians(degrees);
    this.setByProgram.set(system || this.system, { x: x ?? before.x, y: y ?? before.y, angle });
    this.select(this.system);
  }

  select(system: number): void {
    this.system = system;
    if (this.setByProgram.size > 0) this.head.reframe(this.setByProgram.get(system) ?? UNMOVED);
  }

  /** One origin kept by the machine is the drawing's own. Where a second lies, we cannot know. */
  checkBeforeCut(): void {
    this.firstCutIn ??= this.system;
    if (this.system === this.firstCutIn || this.setByProgram.has(this.system)) return;
    throw new Undrawable(
      `it cuts from G${53 + this.system}, an origin that only the machine knows.`,
    );
  }
}
