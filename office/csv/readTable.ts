import type { Column, Columns } from './column';
import { InputError, quoted } from './InputError';
import { readSheet } from './sheet';

export type Row<C extends Columns> = { line: number } & {
  [Key in keyof C]: C[Key] extends Column<infer Value> ? Value : never;
};

export interface Table<C extends Columns> {
  rows: Row<C>[];
  /** Headers that name none of the columns. */
  ignored: string[];
  /** Whether the file has this optional column at all. */
  has(key: keyof C): boolean;
  /** For a fault that only shows beside other rows or records. */
  error(row: { line: number }, key: keyof C, problem: string): InputError;
}

const NO_VALUE = /^(|[-–—/]|n\/a|null|none|无)$/i;
const FAILED_FORMULA = /^#(N\/A|REF!|VALUE!|DIV\/0!|NAME\?|NUM!|#+)$/;

/** Reads a CSV file, as a spreadsheet saved it, into typed rows. The first bad cell stops it. */
export function readTable<C extends Columns>(bytes: Uint8Array, columns: C): Table<C> {
  const { separator, headerLine, headings, rows } = readSheet(bytes, columns);
  const placeOf = (key: keyof C) => headings.findIndex(heading => heading.key === key);

  const error: Table<C>['error'] = ({ line }, key, problem) => {
    const header = headings[placeOf(key)]?.text ?? columns[key].headers[0];
    return new InputError(`Line ${line}, column ${quoted(header)}: ${problem}`);
  };

  function at<Value>(line: number, key: string, read: () => Value): Value {
    try {
      return read();
    } catch (problem) {
      throw problem instanceof InputError ? error({ line }, key, problem.message) : problem;
    }
  }

  function cellReader(key: string, { optional, reader }: Column<unknown>) {
    const place = placeOf(key);
    if (place < 0) return () => null;
    const cells = [...new Set(rows.map(row => row.cells[place] ?? ''))];
    const { remark } = headings[place];
    const read = at(headerLine, key, () => reader({ cells, separator, remark }));

    return ({ [place]: cell = '' }: string[]) => {
      if (optional && NO_VALUE.test(cell)) return null;
      if (cell === '') throw new InputError('the cell is empty.');
      if (FAILED_FORMULA.test(cell)) throw new InputError(`${cell} is a formula that failed.`);
      return read(cell);
    };
  }

  const readers = Object.entries(columns).map(([key, column]) => ({
    key,
    read: cellReader(key, column),
  }));
  return {
    rows: rows.map(({ line, cells }) => {
      const row: Record<string, unknown> = { line };
      for (const { key, read } of readers) row[key] = at(line, key, () => read(cells));
      return row as Row<C>;
    }),
    ignored: headings.filter(({ key, text }) => text && !key).map(({ text }) => text),
    has: key => placeOf(key) >= 0,
    error,
  };
}
