import Papa from 'papaparse';
import { LIMITS } from '@core/fields';
import { plain } from '@core/search';
import type { Columns } from './column';
import { decodeText } from './decode';
import { InputError, quoted } from './InputError';

/** Above a year of attendance for 300 employees at four punches a day. */
const MAX_ROW_COUNT = 500_000;
const MOST_TITLE_LINES = 30;
const SEPARATORS = [',', ';', '\t', '|'];
const TOTAL = /^(total|totals|grandtotal|sum|合计|总计)$/;
/** A unit has no digit, except as the exponent in `mm2`. */
const UNIT_PATTERN = /^\D*(m\^?[23]\D*)?$/i;

export interface SheetRow {
  line: number;
  cells: string[];
}

export interface Heading {
  text: string;
  remark: string;
  /** The column of the definition that it names. */
  key: string | undefined;
}

/** Spreadsheets guard leading zeros as `="007"` or `'007`. */
const tidy = (cell: string) =>
  cell
    .normalize('NFC')
    .replace(/[\u200b\u200e\u200f]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^="(.*)"$|^'(\d+)$/, '$1$2');

function splitRows(text: string, separator: string, preview: number) {
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter: separator,
    newline: '\n',
    preview,
  });
  let nextLine = 1;
  const rows = data.map(cells => {
    const line = nextLine;
    nextLine += cells.join('').split('\n').length;
    return { line, cells: cells.map(tidy) };
  });
  return { rows, badQuote: errors.length > 0 ? rows[errors[0].row ?? 0] : null };
}

function headingReader(columns: Columns) {
  const keys = new Map(
    Object.entries(columns).flatMap(([key, { headers }]) =>
      headers.map(name => [plain(name), key]),
    ),
  );
  return (text: string): Heading => {
    const [, name = text, remark = ''] =
      /^([^([]+)[([](.*)[)\]]$/.exec(text.normalize('NFKC')) ?? [];
    return { text, remark, key: keys.get(plain(name.replace('#', 'no'))) ?? keys.get(plain(name)) };
  };
}

/** The header is the line that names most columns, which also tells the separator. */
function findHeader(text: string, columns: Columns) {
  const readHeading = headingReader(columns);
  let best = { separator: ',', line: 1, headings: [] as Heading[], known: 0 };
  for (const separator of SEPARATORS) {
    for (const [index, line] of text.split('\n', MOST_TITLE_LINES).entries()) {
      const headings = splitRows(line, separator, 1).rows[0]?.cells.map(readHeading) ?? [];
      const known = new Set(headings.flatMap(({ key }) => key ?? [])).size;
      if (known > best.known) best = { separator, line: index + 1, headings, known };
    }
  }
  return best;
}

function checkHeader(line: number, headings: Heading[], columns: Columns) {
  const missing: string[] = [];
  for (const [key, { headers, optional }] of Object.entries(columns)) {
    const found = headings.filter(heading => heading.key === key).map(({ text }) => quoted(text));
    if (found.length > 1) {
      throw new InputError(`Line ${line}: ${found.join(' and ')} name the same column. Keep one.`);
    }
    if (found.length === 0 && !optional) missing.push(quoted(headers[0]));
  }
  if (headings.length === 0) {
    throw new InputError(`No header row was found. It needs the columns ${missing.join(', ')}.`);
  }
  if (missing.length > 0) {
    throw new InputError(`Line ${line}: the header has no column ${missing.join(' or ')}.`);
  }
}

function readText(bytes: Uint8Array) {
  if (bytes.length > LIMITS.fileBytes) {
    throw new InputError(`The file is larger than ${LIMITS.fileBytes / 2 ** 20} MB. Split it.`);
  }
  const text = decodeText(bytes);
  if (text.includes('\0')) throw new InputError('This is not a text file. Save the sheet as CSV.');
  return text.replace(/\r\n?/g, '\n');
}

/** True for a row such as `,,pcs,kg`: among the known columns it fills only numeric ones, with units. */
function isUnitsRow({ cells }: SheetRow, headings: Heading[], columns: Columns) {
  const filledCells = headings.flatMap(({ key }, index) =>
    key && cells[index] ? { column: columns[key], cell: cells[index] } : [],
  );
  return (
    filledCells.length > 0 &&
    filledCells.every(({ column, cell }) => column.numeric && UNIT_PATTERN.test(cell))
  );
}

function applyUnitsRow({ line, cells }: SheetRow, headings: Heading[]) {
  return headings.map((heading, index): Heading => {
    const unit = (cells[index] ?? '').normalize('NFKC').replace(/^[-–—/]$|[()[\]]/g, '');
    if (!unit || !heading.key) return heading;
    if (heading.remark && plain(heading.remark) !== plain(unit)) {
      throw new InputError(
        `Line ${line}, column ${quoted(heading.text)}: the unit ${quoted(unit)} differs from the header's. Keep one.`,
      );
    }
    return { ...heading, remark: unit };
  });
}

/** Locates the table in a file, and returns its header and its data rows as normalised text. */
export function readSheet(bytes: Uint8Array, columns: Columns) {
  const text = readText(bytes);
  const { separator, line: headerLine, headings } = findHeader(text, columns);
  checkHeader(headerLine, headings, columns);

  const { rows: allRows, badQuote } = splitRows(text, separator, 0);
  if (badQuote) throw new InputError(`Line ${badQuote.line}: a quotation mark is not closed.`);

  const repeatsHeader = (cells: string[]) =>
    headings.every((heading, index) => heading.text === cells[index]);
  const rows = allRows.filter(
    ({ line, cells }) => line > headerLine && cells.some(Boolean) && !repeatsHeader(cells),
  );
  const unitsRow = rows.length > 0 && isUnitsRow(rows[0], headings, columns) ? rows.shift() : null;
  if (TOTAL.test(plain(rows.at(-1)?.cells.find(Boolean) ?? ''))) rows.pop();
  if (rows.length === 0)
    throw new InputError(`There are no rows under the header on line ${headerLine}.`);
  if (rows.length > MAX_ROW_COUNT)
    throw new InputError(`The file has more than ${MAX_ROW_COUNT} rows. Split it.`);

  const overlongRow = rows.find(({ cells }) => cells.slice(headings.length).some(Boolean));
  if (overlongRow) {
    throw new InputError(
      `Line ${overlongRow.line} has more cells than the header. ` +
        `Put a value that holds ${quoted(separator)} in quotation marks.`,
    );
  }
  return {
    separator,
    headerLine,
    headings: unitsRow ? applyUnitsRow(unitsRow, headings) : headings,
    rows,
  };
}
