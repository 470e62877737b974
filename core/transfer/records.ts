import type { Instant } from '../shop/time';

export interface DataTransfer {
  id: string;
  jobId: string;
  heatNo: string;
  plateId: string;
  actualThickness: number;
  confirmedBy: string;
  confirmedByName: string;
  confirmedAt: Instant;
}

/** The data transfer that stands, as its job carries it. */
export type ConfirmedPlate = Omit<DataTransfer, 'jobId'>;
