import { getAuth } from 'firebase-admin/auth';
import type { Contact } from '@core/people/records';
import { idFor, putAll } from '@functions/store';
import type { DemoCalendar } from './calendar';
import { addressOf, GATEWAYS, PASSWORD } from './cast';
import { load } from './load';

const DEPARTMENTS: Record<string, [employeeNo: string, name: string, position: string][]> = {
  Cutting: [
    ['0107', 'Marek Novak', 'CNC operator'],
    ['0112', '王建国', 'Flame cutter'],
    ['0131', 'Priya Raman', 'Laser operator'],
    ['0138', '李小明', 'CNC operator'],
    ['0119', 'Tom Becker', 'CNC operator'],
    ['0164', 'Yusuf Demir', 'Apprentice'],
    ['0096', '赵德胜', 'Crane driver'],
    ['0042', 'Daniel Okafor', 'Shift foreman'],
  ],
  Welding: [
    ['0088', 'Rosa Lindqvist', 'Lead welder'],
    ['0123', '陈志强', 'Lead welder'],
    ['0141', 'Andrei Popescu', 'Welder'],
    ['0152', '刘洋', 'Welder'],
    ['0165', 'Sofia Marino', 'Welder'],
  ],
  Assembly: [
    ['0074', 'Luis Herrera', 'Lead fitter'],
    ['0146', '黄丽华', 'Fitter'],
    ['0157', 'Noah Fischer', 'Painter'],
  ],
  Quality: [
    ['0065', 'Inês Duarte', 'Quality inspector'],
    ['0149', '吴婷', 'NDT technician'],
  ],
  Stores: [
    ['0059', 'Kofi Mensah', 'Storekeeper'],
    ['0160', 'Amira Haddad', 'Forklift driver'],
  ],
  'Production office': [
    ['0018', 'Helen Zhou', 'Production manager'],
    ['0027', '张伟', 'Workshop supervisor'],
    ['0101', 'Oliver Grant', 'Nesting programmer'],
    ['0134', '孙晓梅', 'Planner'],
    ['0081', 'Farah Siddiqui', 'Cost accountant'],
  ],
};

const EMPLOYEES = Object.entries(DEPARTMENTS).flatMap(([department, people]) =>
  people.map(([employeeNo, name, position]) => ({ employeeNo, name, department, position })),
);

/** Days from today. Everyone else has been here for longer, the lower their number. */
const HIRED: Record<string, number> = { '0164': -19, '0165': 0 };
const LEFT: Record<string, number> = { '0119': -4 };
const OFF_TODAY = ['0141', '0149', '0157', '0160', '0081'];

/** By mailbox. */
const USERS = {
  operator: ['0107', 'operator', 'W1', ''],
  'wang.jianguo': ['0112', 'operator', 'W2', ''],
  'priya.raman': ['0131', 'operator', 'W1', ''],
  'li.xiaoming': ['0138', 'operator', 'W1', ''],
  disabled: ['0119', 'operator', 'W1', ''],
  foreman: ['0042', 'operator, receiver, inspector, supervisor', 'W1', 'WELD-1'],
  receiver: ['0088', 'receiver', 'W1', 'WELD-1'],
  'chen.zhiqiang': ['0123', 'receiver', 'W2', 'WELD-2'],
  'luis.herrera': ['0074', 'receiver', 'W1', 'ASM-1'],
  storekeeper: ['0059', 'receiver', 'W1', 'STORE'],
  inspector: ['0065', 'inspector', 'W1', ''],
  supervisor: ['0018', 'supervisor', 'W1', ''],
  'zhang.wei': ['0027', 'supervisor', 'W2', ''],
} satisfies Record<string, [employeeNo: string, roles: string, workshop: string, station: string]>;

export type Person = keyof typeof USERS;

const STAFF_USERS = Object.entries(USERS).map(
  ([mailbox, [employeeNo, roles, workshop, station]]) => ({
    employeeNo,
    name: EMPLOYEES.find(employee => employee.employeeNo === employeeNo)?.name,
    email: addressOf(mailbox),
    roles,
    workshop,
    station,
    active: !(employeeNo in LEFT),
  }),
);

const GATEWAY_USERS = GATEWAYS.map(({ workshop, login }) => ({
  employeeNo: `GW-${workshop}`,
  name: `Gateway ${workshop}`,
  email: login.email,
  roles: 'gateway',
  workshop,
}));

const userId = ({ employeeNo }: { employeeNo: string }) => idFor('employees', employeeNo);

/** The numbers are from a range that is kept for fiction. */
const CONTACTS = STAFF_USERS.filter(user => user.active).map((user, at): Contact => ({
  id: userId(user),
  phone: `+44 7700 90${user.employeeNo}`,
  visibleTo: at % 3 === 2 ? 'supervisors' : 'colleagues',
}));

function punches({ during }: DemoCalendar) {
  return EMPLOYEES.filter(({ employeeNo }) => !(employeeNo in LEFT)).map(({ employeeNo }) => {
    const isOff = OFF_TODAY.includes(employeeNo);
    const time = new Date(isOff ? during(-1, 1) : during(0, 0)).toISOString();
    return { employeeNo, time, direction: isOff ? 'out' : 'in' };
  });
}

export async function loadPeople(calendar: DemoCalendar) {
  const { now, day, during } = calendar;
  const employees = EMPLOYEES.map(employee => {
    const { employeeNo } = employee;
    const hired = day(HIRED[employeeNo] ?? (Number(employeeNo) - 165) * 29);
    return { ...employee, hired, left: employeeNo in LEFT ? day(LEFT[employeeNo]) : '' };
  });
  const users = [...STAFF_USERS, ...GATEWAY_USERS];

  await load('employees', employees, now);
  await load('users', users, now);
  await Promise.all([
    load('attendance', punches(calendar), during(0, 0.95)),
    putAll('contacts', CONTACTS),
    ...users.map(user => getAuth().updateUser(userId(user), { password: PASSWORD })),
  ]);
}
