import { searchTokens } from '@core/search';
import { shopDay } from '@core/shop/time';
import { store } from '@functions/store';
import { day, optional, readTable, text } from '../csv';
import { needCompany } from './company';
import type { Importer } from './kinds';
import { planImport } from './plan';
import { checkLeadingZeros, employeeNoColumn } from './references';

const columns = {
  employeeNo: employeeNoColumn,
  name: text(['name', 'full name', 'employee name', '姓名']),
  department: text(['department', 'dept', '部门']),
  position: text(['position', 'job title', '岗位', '职位']),
  hired: day(['hired', 'hired at', 'hired on', 'hire date', 'start date', '入职日期']),
  left: optional(day(['left', 'left at', 'left on', 'leaving date', 'end date', '离职日期'])),
};

export const importEmployees: Importer = async (bytes, clock) => {
  const table = readTable(bytes, columns);
  const today = shopDay(clock(), await needCompany());
  checkLeadingZeros(table, await store.list({ from: 'employees' }));

  const { save } = await planImport(table, {
    into: 'employees',
    key: 'employeeNo',
    record: (row, stored) => {
      const { employeeNo, name, department, position, hired: hiredAt } = row;
      const leftAt = table.has('left') ? row.left : (stored?.leftAt ?? null);
      if (leftAt && leftAt < hiredAt) {
        throw table.error(row, 'left', `${leftAt} is before the day of hiring, ${hiredAt}.`);
      }
      const isGone = leftAt !== null && leftAt < today;
      const onDuty = !isGone && (stored?.onDuty ?? false);
      const search = searchTokens(employeeNo, name);
      return { employeeNo, name, department, position, hiredAt, leftAt, onDuty, search };
    },
  });
  return save();
};
