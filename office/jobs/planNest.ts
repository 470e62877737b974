import { parse } from 'node:path';
import type { MachineType } from '@core/dispatch/records';
import { encodeDrawing } from '@core/drawing/codec';
import type { JobPlan } from '@core/jobs/records';
import { InputError, quoted } from '../csv';
import { nestDrawing } from '../nest/drawing';
import { firstFew, type Nest } from '../nest/nest';
import type { ProgramNest } from '../nest/program/readProgram';
import { Undrawable } from '../nest/program/Undrawable';
import { groupShapes } from '../nest/shapes';
import { thumbnailOf } from '../nest/thumbnail';
import { checkLimits, buildJobLines, buildListedLine, type JobLine } from './jobLines';
import { numberPieces } from './numbering';
import { readPartList, type ListedPart } from './partList';
import { partKey } from './partNumbers';
import { readPicture } from './picture';
import { checkFit, plateBox } from './plateBox';
import { resolveStock, stockWarnings, type PlateStock } from './plateStock';
import { readInput, type JobRequest } from './request';
import { followProgram, readDrawnNest } from './sources';

/** In mm, where the office names none. These serve only as allowances. */
const USUAL_KERF = { laser: 0.5, plasma: 2, flame: 3 };
const FIT_ALLOWANCE = 0.5;
const JOB_NO = /^(?=.*[\p{L}\p{N}])\P{Cc}{1,50}$/u;

interface Basis {
  jobNo: string;
  stock: PlateStock;
  slack: number;
  list: ListedPart[] | undefined;
  program: ProgramNest | undefined;
}

interface Shown extends Pick<JobPlan, 'picture' | 'thumbnail'> {
  /** As sent to the phone. */
  drawing: Uint8Array;
  lines: JobLine[];
  warnings: string[];
}

export interface NestPlan extends Shown {
  jobNo: string;
  stock: PlateStock;
  machineType: MachineType | undefined;
  kerf: number;
  /** How far the lines' figures lie outside the parts' true edges. */
  oversize: number;
}

function jobNoOf({ jobNo, program }: JobRequest): string {
  const number = (jobNo ?? parse(program.name).name).trim();
  if (JOB_NO.test(number)) return number;
  throw new InputError(
    `${quoted(number)} cannot be a job number. Give --job, in up to 50 characters.`,
  );
}

function showNest(nest: Nest, { jobNo, stock, slack, list }: Basis): Shown {
  const context = { jobNo, material: stock.material, list, slack };
  const { pieces, suffixed } = numberPieces(groupShapes(nest.pieces), context);
  const { lines, warnings } = buildJobLines(pieces, list);
  checkLimits(lines);
  if (suffixed.length > 0) {
    warnings.unshift(`Several shapes are called ${firstFew(suffixed)}, so each got a suffix.`);
  }

  const partNos = lines.map(line => line.partNo);
  const order = new Map(partNos.map((partNo, at) => [partKey(partNo), at]));
  const numbered = pieces.map(piece => ({
    ...piece,
    part: order.get(partKey(piece.partNo ?? '')) ?? null,
  }));
  const drawing = nestDrawing(nest, numbered, partNos, plateBox(nest, stock, slack));
  return {
    drawing: encodeDrawing(drawing),
    picture: null,
    thumbnail: thumbnailOf(drawing),
    lines,
    warnings: [...nest.warnings, ...warnings],
  };
}

function readContent(request: JobRequest, basis: Basis): Shown {
  const { drawing, units } = request;
  const { stock: plate, slack, list, program } = basis;
  if (!drawing) {
    readInput(request.program, () => checkFit(program!, plate, slack));
    return showNest(program!, basis);
  }
  const picture = readInput(drawing, readPicture);
  if (!picture) {
    const context = { units, plate, slack, program };
    return showNest(
      readInput(drawing, bytes => readDrawnNest(bytes, context)),
      basis,
    );
  }

  if (!list?.length) throw new InputError('A picture needs a part list. Add one with --parts.');
  if (program?.pieces.length) readInput(request.program, () => checkFit(program, plate, slack));
  const lines = list.map(buildListedLine);
  checkLimits(lines);
  const listedCount = lines.reduce((sum, line) => sum + line.qty, 0);
  const warnings =
    program && program.pieces.length !== listedCount
      ? [`The part list has ${listedCount} pieces, but the program cuts ${program.pieces.length}.`]
      : [];
  return { drawing: drawing.bytes, picture, thumbnail: null, lines, warnings };
}

/** Warns where the program's comments name a process other than `machineType`. */
function describeProcessConflict(processes: MachineType[], machineType?: MachineType): string[] {
  if (!machineType || processes.length === 0 || processes.includes(machineType)) return [];
  return [`The program says that it was made for ${processes.join(' or ')}, not ${machineType}.`];
}

/** Reads and cross-checks a job's files. It needs no Firebase. */
export function planNest(request: JobRequest): NestPlan {
  const jobNo = jobNoOf(request);
  const programResult = followProgram(request);
  const program = programResult instanceof Undrawable ? undefined : programResult;
  const stock = resolveStock(request, program?.remarks);
  const processes = program?.remarks.processes ?? [];
  const machineType = request.machineType ?? (processes.length === 1 ? processes[0] : undefined);
  const kerf = request.kerf ?? USUAL_KERF[machineType ?? 'plasma'];
  const partList = request.partList && readInput(request.partList, readPartList);

  const content = readContent(request, {
    jobNo,
    stock,
    slack: kerf + FIT_ALLOWANCE,
    list: partList?.rows,
    program,
  });
  const programWarnings =
    programResult instanceof Undrawable
      ? [`The job has no cut path, and its program was not checked. ${programResult.message}`]
      : stockWarnings(stock, programResult.remarks);
  const isOffsetByKerf = !request.drawing && !program?.compensatesKerf;
  return {
    ...content,
    jobNo,
    stock,
    machineType,
    kerf,
    oversize: isOffsetByKerf ? (request.kerf ?? 0) / 2 : 0,
    warnings: [
      ...programWarnings,
      ...describeProcessConflict(processes, machineType),
      ...(partList?.warnings ?? []),
      ...content.warnings,
    ],
  };
}
