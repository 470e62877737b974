/** What a column sees of its file before it reads the first cell. */
export interface ColumnInFile {
  /** Every different text in the column. `1,234` or `03/04/2027` is judged by its neighbours. */
  cells: string[];
  separator: string;
  /** The header's bracketed text or the column's cell in a row of units, such as `kg`. */
  remark: string;
}

export interface Column<Value> {
  /** Its names. Messages use the first. Letter case, spaces and punctuation don't count. */
  headers: string[];
  optional?: true;
  /** A row of units under the header may give this column's unit. */
  numeric?: true;
  /** The function that it returns reads one filled cell. Either may throw an `InputError`. */
  reader: (file: ColumnInFile) => (cell: string) => Value;
}

export type Columns = Record<string, Column<unknown>>;

/** The column may be left out, and its cells empty. Both read as null. */
export const optional = <Value>(column: Column<Value>): Column<Value | null> => ({
  ...column,
  optional: true,
});

/** The spellings that fit every readable cell. A column that mixes them rules none out. */
export function spellingsInUse<Spelling>(
  spellings: readonly Spelling[],
  cells: string[],
  fits: (cell: string, spelling: Spelling) => boolean,
) {
  const readable = cells.filter(cell => spellings.some(spelling => fits(cell, spelling)));
  const fitAll = spellings.filter(spelling => readable.every(cell => fits(cell, spelling)));
  const isMixed = fitAll.length === 0;
  return { spellings: isMixed ? spellings : fitAll, isMixed };
}
