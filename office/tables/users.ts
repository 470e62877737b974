import { z } from 'zod';
import { hasRole } from '@core/shop/access';
import type { Role, User } from '@core/shop/records';
import { store } from '@functions/store';
import { findAccounts } from '@functions/store/accounts';
import { converted, InputError, optional, quoted, readTable, someOf, text, yesOrNo } from '../csv';
import type { Row, Table } from '../csv';
import { passwordLinks, saveAccounts } from './accounts';
import type { Importer } from './kinds';
import { planImport } from './plan';
import { checkLeadingZeros, code, employeeNoColumn, finder, workshopColumn } from './references';

function addressOf(typed: string) {
  if (!z.regexes.email.test(typed))
    throw new InputError(`${quoted(typed)} is not an email address.`);
  return typed.toLowerCase();
}

const columns = {
  employeeNo: employeeNoColumn,
  name: text(['name', 'full name', '姓名']),
  email: converted(text(['email', 'email address', '邮箱', '电子邮箱']), addressOf),
  roles: someOf<Role>(['roles', 'role', '角色'], {
    operator: ['操作员', '操作工', '切割工'],
    receiver: ['接收员', '签收员'],
    inspector: ['质检员', '检验员'],
    supervisor: ['manager', '主管'],
    gateway: ['网关'],
  }),
  workshop: workshopColumn,
  station: optional(code(['station', 'station code', '工位', '工位编码'])),
  active: optional(yesOrNo(['active', 'enabled', 'status', '启用', '状态'])),
};

type Entry = { row: Row<typeof columns>; record: User };

function checkRoles({ error }: Table<typeof columns>, { row, record }: Entry) {
  if (hasRole(record, 'gateway') && record.roles.length > 1) {
    throw error(row, 'roles', "a gateway's account has no other role.");
  }
  if (hasRole(record, 'receiver') && !record.stationId) {
    throw error(row, 'station', 'a receiver needs the station that they sign for.');
  }
}

export const importUsers: Importer = async bytes => {
  const table = readTable(bytes, columns);
  const [workshopOf, stationOf, employees] = await Promise.all([
    finder(table, 'workshop', 'workshops'),
    finder(table, 'station', 'stations'),
    store.list({ from: 'employees' }),
  ]);
  checkLeadingZeros(table, employees);

  const { entries, save } = await planImport(table, {
    into: 'users',
    // A user has their employee record's id, by which the Employees screen finds their contact.
    idOf: 'employees',
    key: 'employeeNo',
    record: (row, stored) => ({
      employeeNo: row.employeeNo,
      name: row.name,
      email: row.email,
      roles: row.roles,
      workshopId: workshopOf(row).id,
      stationId: table.has('station')
        ? row.station && stationOf(row).id
        : (stored?.stationId ?? null),
      active: row.active ?? stored?.active ?? true,
    }),
  });
  const users = entries.map(({ record }) => record);
  const accounts = await findAccounts(users);

  const owners = new Map(
    accounts.map(({ email, id }) => [email, { id, where: 'belongs to another account' }]),
  );
  for (const { row, record } of entries) {
    checkRoles(table, { row, record });
    const owner = owners.get(row.email);
    if (owner && owner.id !== record.id)
      throw table.error(row, 'email', `${row.email} ${owner.where}.`);
    owners.set(row.email, { id: record.id, where: `is also on line ${row.line}` });
  }

  // The records come last: until then an account grants nothing, and a broken run is made whole by the next.
  await saveAccounts(users, accounts);
  const newcomers = entries.filter(({ record, stored }) => record.active && !stored);
  const links = await passwordLinks(newcomers.map(({ record }) => record));
  return { ...(await save()), links };
};
