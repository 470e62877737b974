import type { Collections } from '@core/collections';
import { store } from '@functions/store';
import { quoted, text, type Columns, type Row, type Table } from '../csv';

const CODE_LENGTH = 40;

export const code = (headers: string[]) => text(headers, CODE_LENGTH);

export const workshopColumn = code(['workshop', 'workshop code', '车间', '车间编码', '车间编号']);
export const projectColumn = code([
  'project',
  'project code',
  'project no',
  '项目',
  '项目编码',
  '项目编号',
]);
export const employeeNoColumn = code([
  'employee no',
  'employee number',
  'employee id',
  'emp no',
  'staff no',
  'ac no',
  '工号',
  '员工编号',
  '考勤号码',
]);

const sameCode = (typed: string) => typed.normalize('NFKC').toUpperCase();

type Coded = 'workshops' | 'stations' | 'projects' | 'employees';

const codeOf = (record: Collections[Coded]) => ('code' in record ? record.code : record.employeeNo);

/** Gives the stored record whose code a row has in that column, and refuses an unknown code. */
export async function finder<C extends Columns, From extends Coded>(
  table: Table<C>,
  key: keyof C,
  from: From,
) {
  const records = new Map(
    (await store.list({ from })).map(record => [sameCode(codeOf(record)), record]),
  );
  return (row: Row<C>): Collections[From] => {
    const typed = String(row[key]);
    const record = records.get(sameCode(typed));
    if (!record) throw table.error(row, key, `${quoted(typed)} is not among the imported ${from}.`);
    return record;
  };
}

const withoutZeros = (employeeNo: string) => sameCode(employeeNo).replace(/^0+/, '');

/** A spreadsheet turns 0042 into 42, which would make a second person of the same one. */
export function checkLeadingZeros(
  table: Table<{ employeeNo: typeof employeeNoColumn }>,
  known: { employeeNo: string }[],
) {
  const numbers = new Set(known.map(({ employeeNo }) => sameCode(employeeNo)));
  const lookalikes = new Map(known.map(({ employeeNo }) => [withoutZeros(employeeNo), employeeNo]));
  for (const row of table.rows) {
    const lookalike = lookalikes.get(withoutZeros(row.employeeNo));
    if (lookalike && !numbers.has(sameCode(row.employeeNo))) {
      const problem = `${row.employeeNo} is stored as ${lookalike}. Format the column as text, to keep its zeros.`;
      throw table.error(row, 'employeeNo', problem);
    }
  }
}
