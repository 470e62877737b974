import type { MachineType } from '@core/dispatch/records';
import { LIMITS } from '@core/fields';
import type { Day } from '@core/shop/time';
import { InputError } from '../csv';
import type { PlateSize } from '../nest/nest';
import type { ProgramOptions } from '../nest/program/readProgram';

export interface InputFile {
  name: string;
  bytes: Uint8Array;
}

/** What `office import-job` is told. Lengths are mm. */
export interface JobRequest extends ProgramOptions {
  program: InputFile;
  /** A DXF, PNG or JPEG. */
  drawing?: InputFile;
  partList?: InputFile;
  /** These three may be left to the program's comments. */
  material?: string;
  thickness?: number;
  plate?: PlateSize;
  /** In kg/m³. */
  density?: number;
  kerf?: number;
  jobNo?: string;
  /** Codes. Each may be left out where the shop has only one. */
  project?: string;
  workshop?: string;
  machineType?: MachineType;
  control?: string | null;
  dueDay?: Day | null;
  plates?: number;
  dryRun?: boolean;
}

export function checkFileSize(name: string, size: number): void {
  if (size === 0) throw new InputError(`${name}: The file is empty.`);
  if (size > LIMITS.fileBytes) {
    throw new InputError(`${name}: The file is larger than ${LIMITS.fileBytes / 2 ** 20} MB.`);
  }
}

/** Reads a file, and puts its name before any refusal. */
export function readInput<Result>(file: InputFile, read: (bytes: Uint8Array) => Result): Result {
  checkFileSize(file.name, file.bytes.length);
  try {
    return read(file.bytes);
  } catch (problem) {
    if (problem instanceof InputError) problem.message = `${file.name}: ${problem.message}`;
    throw problem;
  }
}
