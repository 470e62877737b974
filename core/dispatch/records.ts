import type { Instant } from '../shop/time';

export const MACHINE_TYPES = ['plasma', 'flame', 'laser'] as const;
export type MachineType = (typeof MACHINE_TYPES)[number];

export interface Machine {
  id: string;
  code: string;
  type: MachineType;
  control: string | null;
  workshopId: string;
  /** Without the dot. */
  fileExtension: string;
  /** The most characters that the control takes before the dot. */
  fileNameLength: number;
  online: boolean;
  lastSeenAt: Instant | null;
}

export interface Dispatch {
  id: string;
  jobId: string;
  workshopId: string;
  machineId: string;
  machineCode: string;
  fileName: string;
  status: 'queued' | 'sent' | 'acknowledged' | 'failed';
  error: string | null;
  sentBy: string;
  sentByName: string;
  createdAt: Instant;
  updatedAt: Instant;
}

/** What a job carries of its dispatches. */
export interface JobDelivery {
  /** The machine that last acknowledged the program. */
  machine: Pick<Machine, 'id' | 'code'> | null;
}

export const UNDELIVERED: JobDelivery = { machine: null };
