import type { JobCutting } from '../cutting/records';
import type { JobDelivery, MachineType } from '../dispatch/records';
import type { Day, Instant } from '../shop/time';
import type { ConfirmedPlate } from '../transfer/records';

/** In the only order that a job moves through them. */
export const JOB_STATUSES = ['assigned', 'data_confirmed', 'dispatched', 'cut', 'closed'] as const;
export type JobStatus = (typeof JOB_STATUSES)[number];

/** What the office imported. It never changes. Lengths are mm, weights kg. */
export interface JobPlan {
  id: string;
  jobNo: string;
  projectId: string;
  assignedWorkshopId: string;
  machineType: MachineType;
  /** The control that the program was written for, where the office named one. */
  control: string | null;
  plateMaterial: string;
  nominalThickness: number;
  plateLength: number;
  plateWidth: number;
  plateWeight: number;
  /** Per cent. */
  utilisation: number;
  plannedQty: number;
  netWeight: number;
  dueDay: Day | null;
  drawingKey: string;
  drawingBytes: number;
  /** Set when the drawing is a picture and not a nest. Sizes are pixels. */
  picture: { type: 'png' | 'jpeg'; width: number; height: number } | null;
  /** A coarse copy of the drawing in base64, so that a list needs no download. */
  thumbnail: string | null;
  /** The program's SHA-256 in hex, which a machine's copy is held against. */
  programKey: string;
  programBytes: number;
}

/** One plate: its plan, and how far the shop has come with it. */
export interface NestingJob extends JobPlan, JobDelivery, JobCutting {
  status: JobStatus;
  plate: ConfirmedPlate | null;
  /** What the machine filter matches: the machine type, then the id of the machine that got it. */
  machineFilter: string;
  /** Sorts by due day, then number, with undated jobs last. */
  dueOrder: string;
  search: string[];
  importedAt: Instant;
  updatedAt: Instant;
}

/** A line of a job's part list. Its id is the part's. */
export interface NestingPart {
  id: string;
  jobId: string;
  partId: string;
  partNo: string;
  /** The line's place in the list, and in the drawing's `partNos`. */
  order: number;
  plannedQty: number;
  cutQty: number;
  scrapQty: number;
  /** The cut reports that were counted here, so that a phone does not add a queued one again. */
  reportIds: string[];
}

/** The only source of a part's figures. It never changes: another shape is a new revision. */
export interface Part {
  id: string;
  partNo: string;
  revision: string | null;
  projectId: string;
  material: string;
  thickness: number;
  /** Null for a part known only from a list that gives no size. */
  length: number | null;
  width: number | null;
  perimeter: number;
  area: number;
  netWeight: number;
  /** Null for a part of a job that has only a picture. */
  drawingKey: string | null;
  search: string[];
}
