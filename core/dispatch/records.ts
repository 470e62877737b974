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
  /** The gateway's last word. One that dies cannot take it back, so ask `isOnline`. */
  online: boolean;
  /** When its link last passed a check. */
  lastSeenAt: Instant | null;
}

/** Every way in which a dispatch fails, with the text that its `error` holds. */
export const FAILURES = {
  noAnswer: 'machine did not acknowledge',
  linkLost: 'the link to the machine failed',
  storageFull: "the machine's storage is full",
  writeDenied: "the machine's storage refused the file",
  corrupted: 'the file read back differs from the program',
  nameTaken: 'a different file of that name is on the machine',
  programUnavailable: 'the gateway could not fetch the program',
} as const;

export type Failure = keyof typeof FAILURES;
export type Outcome = 'acknowledged' | Failure;

/** Which gateway is delivering a dispatch. */
export interface Claim {
  /** Lasts over restarts, so that a gateway knows what it held when it died. */
  instanceId: string;
  /** New at each start, so that one gateway started twice does not deliver twice. */
  runId: string;
}

/** A job's program that is, or may be, in a machine's storage. */
export interface HeldFile {
  machineId: string;
  machineCode: string;
  fileName: string;
  /** False when a gateway began the delivery and none has been acknowledged. */
  verified: boolean;
}

export interface Dispatch {
  id: string;
  jobId: string;
  jobNo: string;
  workshopId: string;
  machineId: string;
  machineCode: string;
  fileName: string;
  /** Copied from the job, which a gateway cannot read. */
  programKey: string;
  programBytes: number;
  status: 'queued' | 'sent' | 'acknowledged' | 'failed';
  failure: Failure | null;
  error: string | null;
  claim: Claim | null;
  /** The earlier copies that the sender confirmed knowing of. Any makes this a resend. */
  confirmedFiles: HeldFile[];
  sentBy: string;
  sentByName: string;
  createdAt: Instant;
  /** When it became `sent`. */
  claimedAt: Instant | null;
  deadline: Instant;
  /** Once acknowledged or failed, when that was. */
  updatedAt: Instant;
}

/** What a job carries of its dispatches. */
export interface JobDelivery {
  /** The machine that last acknowledged the program. */
  machine: Pick<Machine, 'id' | 'code'> | null;
  /** The dispatch that is queued or sent. It may be overdue, so ask `hasActiveDispatch`. */
  openDispatch: Pick<Dispatch, 'id' | 'machineCode' | 'sentByName' | 'deadline'> | null;
  heldFiles: HeldFile[];
}

export const UNDELIVERED: JobDelivery = { machine: null, openDispatch: null, heldFiles: [] };
