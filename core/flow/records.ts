export interface Stock {
  id: string;
  partId: string;
  stationId: string;
  qty: number;
}

export interface TransferSlip {
  id: string;
}

export interface ProcessReport {
  id: string;
}

export interface StepTotal {
  id: string;
}

export interface PartTotal {
  id: string;
}

export interface Inspection {
  id: string;
  inspectorId: string;
  photoKey: string | null;
}
