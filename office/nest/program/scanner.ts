import { quoted } from '../../csv';
import { Undrawable } from './Undrawable';

const DEEPEST_BRACKET = 50;
const DEGREE = Math.PI / 180;

const FUNCTIONS: Record<string, (value: number) => number> = {
  ABS: Math.abs,
  ACOS: value => Math.acos(value) / DEGREE,
  ASIN: value => Math.asin(value) / DEGREE,
  COS: value => Math.cos(value * DEGREE),
  SIN: value => Math.sin(value * DEGREE),
  TAN: value => Math.tan(value * DEGREE),
  FIX: Math.floor,
  FUP: Math.ceil,
  ROUND: Math.round,
  SQRT: Math.sqrt,
};

/** Each with how tightly it binds. */
const OPERATORS: Record<string, [number, (a: number, b: number) => number | boolean]> = {
  '**': [5, (a, b) => a ** b],
  '*': [4, (a, b) => a * b],
  '/': [4, (a, b) => a / b],
  MOD: [4, (a, b) => a - b * Math.floor(a / b)],
  '+': [3, (a, b) => a + b],
  '-': [3, (a, b) => a - b],
  EQ: [2, (a, b) => Math.abs(a - b) < 1e-6],
  NE: [2, (a, b) => Math.abs(a - b) >= 1e-6],
  GT: [2, (a, b) => a > b],
  GE: [2, (a, b) => a >= b],
  LT: [2, (a, b) => a < b],
  LE: [2, (a, b) => a <= b],
  AND: [1, (a, b) => a !== 0 && b !== 0],
  OR: [1, (a, b) => a !== 0 || b !== 0],
};

const NUMBER = /[+-]?(?:\d+\.?\d*|\.\d+)/y;
const OPERATOR = /\*\*|[*/+-]|MOD|EQ|NE|[GL][TE]|AND|OR/y;

export interface Variables {
  /** NaN for one that only the machine knows. */
  get(name: string): number;
  set(name: string, value: number): void;
}

/** A line's codes. Only G and M may come more than once. */
export interface Words {
  g: number[];
  m: number[];
  values: Record<string, number | undefined>;
}

/** Reads one line of a program, in upper case and with no spaces or comments. */
export class Scanner {
  private at = 0;
  private depth = 0;

  constructor(
    private readonly code: string,
    private readonly variables: Variables,
  ) {}

  words(): Words {
    const words: Words = { g: [], m: [], values: {} };
    const assignments: [string, number][] = [];
    while (this.at < this.code.length) {
      const letter = this.expect(/[A-Z$#]/y);
      if (letter === '#') assignments.push([this.variableName(), this.valueAfter(/[=]/y)]);
      else if (letter === 'G') words.g.push(this.value());
      else if (letter === 'M') words.m.push(this.value());
      else if (/[XYIJ]/.test(letter) && letter in words.values) throw this.unreadable();
      else words.values[letter] = this.value();
    }
    for (const [name, value] of assignments) this.variables.set(name, value);
    return words;
  }

  /** The arguments of a call, or the condition of a loop. */
  values(): number[] {
    const values: number[] = [];
    while (this.at < this.code.length) values.push(this.value());
    return values;
  }

  private value(): number {
    const number = this.take(NUMBER);
    if (number) return Number(number);
    if (++this.depth > DEEPEST_BRACKET) throw this.unreadable();
    const value = this.computedValue();
    this.depth--;
    return value;
  }

  private computedValue(): number {
    const start = this.expect(/[-+#[]|[A-Z]+(?=\[)/y);
    if (start === '+') return this.value();
    if (start === '-') return -this.value();
    if (start === '#') return this.variables.get(this.variableName());
    if (start === 'ATAN') return Math.atan2(this.value(), this.valueAfter(/\//y)) / DEGREE;
    if (start !== '[') return (FUNCTIONS[start] ?? (() => NaN))(this.value());
    const value = this.expression(0);
    this.expect(/]/y);
    return value;
  }

  private expression(bindsOver: number): number {
    let left = this.value();
    for (let operator = this.take(OPERATOR); operator; operator = this.take(OPERATOR)) {
      const [binding, apply] = OPERATORS[operator];
      if (binding <= bindsOver) {
        this.at -= operator.length;
        break;
      }
      const right = this.expression(binding);
      left = Number.isNaN(left + right) ? NaN : Number(apply(left, right));
    }
    return left;
  }

  private variableName(): string {
    return this.take(/<[^>]*>/y) ?? String(this.value());
  }

  private valueAfter(sign: RegExp): number {
    this.expect(sign);
    return this.value();
  }

  private take(pattern: RegExp): string | undefined {
    const start = (pattern.lastIndex = this.at);
    if (!pattern.test(this.code)) return undefined;
    this.at = pattern.lastIndex;
    return this.code.slice(start, this.at);
  }

  private expect(pattern: RegExp): string {
    const text = this.take(pattern);
    if (!text) throw this.unreadable();
    return text;
  }

  private unreadable() {
    return new Undrawable(`${quoted(this.code)} is not G-code that can be read.`);
  }
}
