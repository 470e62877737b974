import type { Instant } from '../shop/time';

/** What a scanned label said of the plate, beside its marks. */
export interface LabelClaims {
  grade: string | null;
  thickness: number | null;
}

/** A sign that the wrong plate is on the table. Its kind is also the reason of its refusal. */
export type PlateWarning =
  | { kind: 'thicknessOff'; measured: number; nominal: number }
  | { kind: 'labelGradeDiffers'; grade: string; material: string }
  | { kind: 'labelThicknessDiffers'; thickness: number; nominal: number }
  | { kind: 'plateInUse'; plateId: string; jobNo: string };

export const WARNING_KINDS = [
  'thicknessOff',
  'labelGradeDiffers',
  'labelThicknessDiffers',
  'plateInUse',
] as const satisfies PlateWarning['kind'][];

/** A warning, and who used the plate all the same. */
export type Override = PlateWarning & { by: string; byName: string };

/** The data transfer that stands, as its job carries it. */
export interface ConfirmedPlate {
  id: string;
  heatNo: string;
  plateId: string;
  /** The plate id as it is looked up, however it was typed. */
  plateKey: string;
  actualThickness: number;
  label: LabelClaims | null;
  /** On a job, also those of the entries that agreed with this one. */
  overrides: Override[];
  confirmedBy: string;
  confirmedByName: string;
  confirmedAt: Instant;
}

export interface DataTransfer extends ConfirmedPlate {
  jobId: string;
  /** An agreement repeats the plate and heat that stood already, and leaves that entry standing. */
  kind: 'confirmation' | 'agreement' | 'correction';
  /** The entry that a correction replaced. */
  supersedes: string | null;
  reason: string | null;
  /** It arrived after the job was closed. */
  late: boolean;
}
