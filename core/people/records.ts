import type { Day, Instant } from '../shop/time';

export interface Employee {
  id: string;
  employeeNo: string;
  name: string;
  department: string;
  position: string;
  onDuty: boolean;
  hiredAt: Day;
  leftAt: Day | null;
  search: string[];
}

/** Its id is its owner's user id. */
export interface Contact {
  id: string;
  phone: string;
  visibleTo: 'colleagues' | 'supervisors';
}

export const TIME_CLOCK_ID = 'main';

export interface TimeClock {
  id: string;
  syncedAt: Instant;
  /** Each employee's latest punch, by id, so that an older export cannot undo a newer one. */
  lastPunches: Record<string, Instant>;
}
