import type { ApprovalDoc } from './approvals/records';
import type { CutReport } from './cutting/records';
import type { Dispatch, Machine } from './dispatch/records';
import type * as flow from './flow/records';
import type { NestingJob, NestingPart, Part } from './jobs/records';
import type { Contact, Employee, TimeClock } from './people/records';
import type { ReportCollections } from './reports/records';
import type { Company, Project, Station, User, Workshop } from './shop/records';
import type { Instant } from './shop/time';
import type { DataTransfer } from './transfer/records';

/** Every collection in Firestore, by path, with the record that it holds. */
export interface Collections extends ReportCollections {
  company: Company;
  workshops: Workshop;
  stations: Station;
  projects: Project;
  users: User;
  employees: Employee;
  contacts: Contact;
  timeClock: TimeClock;
  machines: Machine;
  nestingJobs: NestingJob;
  [path: JobPartsPath]: NestingPart;
  parts: Part;
  dataTransfers: DataTransfer;
  dispatches: Dispatch;
  cutReports: CutReport;
  stock: flow.Stock;
  partTotals: flow.PartTotal;
  transferSlips: flow.TransferSlip;
  processReports: flow.ProcessReport;
  inspections: flow.Inspection;
  approvalDocs: ApprovalDoc;
  /** The last number given to a slip or a document. */
  counters: { id: string; last: number };
  /** What each client id was first used for, so that a resend gets the same answer. */
  submissions: { id: string; fingerprint: string; result: unknown; receivedAt: Instant };
}

export type Collection = keyof Collections;

type JobPartsPath = `nestingJobs/${string}/parts`;
export const jobParts = (jobId: string): JobPartsPath => `nestingJobs/${jobId}/parts`;
