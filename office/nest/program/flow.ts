import { Scanner, type Variables, type Words } from './scanner';
import { Undrawable } from './Undrawable';

/** How many characters loops and subroutines may add to a program. */
const MOST_REPEATED = 10_000_000;
const DEEPEST_CALL = 20;
const LONGEST_LINE = 2_000;

const COMMENT = /\((?:[^()]|\([^()]*\))*\)|\([^)]*\)?|;.*|\/\/.*/g;
const O_WORD = /^O(<[^>]*>|\d+)((?:END)?(?:SUB|IF|WHILE|REPEAT)|CALL|RETURN|ELSEIF|ELSE)(.*)/;
const LOCAL_VARIABLE = /^([12]?\d|30|<[^_].*)$/;
/** LinuxCNC's G54 offsets and rotation. The drawing's origin is theirs, so they are 0. */
const WORK_ORIGIN = ['5221', '5222', '5230'];

const codeOf = (line: string) =>
  line
    .replace(COMMENT, '')
    .replace(/[\s\p{Cc}]/gu, '')
    .toUpperCase()
    .replace(/^%.*|^\/?(N[\d.]+)?/, '');

const commentsOf = (line: string) =>
  (line.match(COMMENT) ?? []).map(comment =>
    comment
      .replace(/^\((.*)\)$|^[(;/]+/, '$1')
      .replace(/\s+/g, ' ')
      .trim(),
  );

/** Goes through a program's lines as LinuxCNC would, with its variables, loops and subroutines. */
export class Flow implements Variables {
  /** The line being read, counted from 1. */
  line = 0;
  private next = 0;
  private allowance: number;
  private readonly lines: string[];
  private readonly globals = new Map(WORK_ORIGIN.map(name => [name, 0]));
  private locals = new Map<string, number>();
  private readonly callers: { next: number; locals: Map<string, number> }[] = [];
  /** The first line of each subroutine and loop, by its label. */
  private readonly starts = new Map<string, number>();
  private readonly repeatsLeft = new Map<string, number>();

  constructor(text: string) {
    this.lines = text.split(/\r\n|\r|\n/);
    this.allowance = text.length + MOST_REPEATED;
  }

  get isAtLastLine(): boolean {
    return this.line === this.lines.length;
  }

  *blocks(): Generator<{ words: Words; comments: string[] }> {
    while (this.next < this.lines.length) {
      const line = this.readLine();
      const code = codeOf(line);
      const [, label, keyword, rest] = O_WORD.exec(code) ?? [];
      if (label) this.steer(label, keyword, rest);
      else yield { words: new Scanner(code, this).words(), comments: commentsOf(line) };
    }
  }

  get(name: string): number {
    return this.scopeOf(name).get(name) ?? NaN;
  }

  set(name: string, value: number): void {
    this.scopeOf(name).set(name, value);
  }

  private scopeOf(name: string) {
    return LOCAL_VARIABLE.test(name) ? this.locals : this.globals;
  }

  private readLine(): string {
    const line = this.lines[this.next];
    this.line = ++this.next;
    this.allowance -= line.length + 1;
    if (this.allowance < 0) throw new Undrawable('a loop runs for too long.');
    if (line.length > LONGEST_LINE) throw new Undrawable('it is too long to be G-code.');
    return line;
  }

  private steer(label: string, keyword: string, rest: string): void {
    if (['SUB', 'WHILE', 'REPEAT'].includes(keyword)) this.starts.set(label, this.next);
    switch (keyword) {
      case 'SUB':
        return void this.skipTo(label, 'ENDSUB');
      case 'CALL':
        return this.call(label, new Scanner(rest, this).values());
      case 'RETURN':
      case 'ENDSUB':
        return void Object.assign(this, this.callers.pop());
      case 'IF':
        return this.chooseBranch(label, rest);
      case 'ELSEIF':
      case 'ELSE':
        return void this.skipTo(label, 'ENDIF');
      case 'WHILE':
        if (!this.known(rest)) this.skipTo(label, 'ENDWHILE');
        return;
      case 'ENDWHILE':
        this.next = this.startOf(label) - 1;
        return;
      case 'REPEAT':
        this.repeatsLeft.set(label, this.known(rest));
        this.skipTo(label, 'ENDREPEAT');
        return this.repeat(label);
      case 'ENDREPEAT':
        return this.repeat(label);
    }
  }

  private call(label: string, values: number[]): void {
    if (this.callers.length === DEEPEST_CALL) throw new Undrawable('calls go too deep.');
    this.callers.push({ next: this.next, locals: this.locals });
    this.locals = new Map(values.map((value, at) => [String(at + 1), value]));
    this.next = this.startOf(label);
  }

  private chooseBranch(label: string, firstCondition: string): void {
    let condition = firstCondition;
    while (condition && !this.known(condition)) {
      condition = this.skipTo(label, 'ENDIF', 'ELSEIF', 'ELSE');
    }
  }

  private repeat(label: string): void {
    const left = this.repeatsLeft.get(label) ?? 0;
    this.repeatsLeft.set(label, left - 1);
    if (left >= 1) this.next = this.startOf(label);
  }

  private known(expression: string): number {
    const [value = NaN] = new Scanner(expression, this).values();
    if (Number.isNaN(value))
      throw new Undrawable('it turns on a value that only the machine knows.');
    return value;
  }

  private startOf(label: string): number {
    const start = this.starts.get(label);
    if (!start) throw new Undrawable(`o${label.toLowerCase()} is not defined in this file.`);
    return start;
  }

  /** Returns what follows the keyword. */
  private skipTo(label: string, ...keywords: string[]): string {
    while (this.next < this.lines.length) {
      const [, found, keyword, rest] = O_WORD.exec(codeOf(this.readLine())) ?? [];
      if (found === label && keywords.includes(keyword)) return rest;
    }
    throw new Undrawable(`o${label} has no ${keywords[0]}.`.toLowerCase());
  }
}
