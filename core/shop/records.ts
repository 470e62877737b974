import type { Day } from './time';

export const STAFF_ROLES = ['operator', 'receiver', 'inspector', 'supervisor'] as const;
export type StaffRole = (typeof STAFF_ROLES)[number];
/** A gateway's account has that role alone, and is not part of "everyone". */
export type Role = StaffRole | 'gateway';

export interface User {
  id: string;
  employeeNo: string;
  name: string;
  email: string;
  roles: Role[];
  workshopId: string;
  stationId: string | null;
  active: boolean;
}

/** What the server copies from a user's record to their token. */
export type Claims = Pick<User, 'roles' | 'active' | 'workshopId'>;

/** One Firebase project is one company, so its record has a fixed id. */
export const COMPANY_ID = 'main';

export interface Company {
  id: string;
  name: string;
  /** An IANA name, such as Asia/Shanghai. */
  timeZone: string;
  /** Work that ends before this hour counts on the day before. */
  dayStartHour: number;
  /** An ISO 4217 code. */
  currency: string;
  processSteps: string[];
}

export interface Workshop {
  id: string;
  code: string;
  name: string;
}

export const STATION_KINDS = ['cutting', 'process', 'store'] as const;

/** A workshop has one cutting station, where its good pieces land. */
export interface Station {
  id: string;
  code: string;
  name: string;
  kind: (typeof STATION_KINDS)[number];
  workshopId: string;
}

export interface Project {
  id: string;
  code: string;
  name: string;
  shortName: string;
  subcontractor: string | null;
  dueDay: Day | null;
  active: boolean;
}
