import { InputError } from '../csv';
import { combineNests } from '../nest/combine';
import { isCadFile } from '../nest/dxf/parse';
import { readDxf } from '../nest/dxf/readDxf';
import {
  describeSize,
  fitsOn,
  MM_PER_UNIT,
  sameSize,
  sizeOf,
  type Nest,
  type PlateSize,
  type Units,
} from '../nest/nest';
import { readProgram, type ProgramNest } from '../nest/program/readProgram';
import { Undrawable } from '../nest/program/Undrawable';
import { readPicture } from './picture';
import { checkFit, scaled } from './plateBox';
import { readInput, type JobRequest } from './request';

/** For dispatch a program is only bytes, so one that cannot be drawn is let through with a drawing. */
export function followProgram(request: JobRequest): ProgramNest | Undrawable {
  try {
    return readInput(request.program, bytes => {
      if (isCadFile(bytes) || readPicture(bytes)) {
        throw new InputError('This is a drawing. Give the program first, and this as --drawing.');
      }
      return readProgram(bytes, request);
    });
  } catch (problem) {
    if (!(problem instanceof Undrawable)) throw problem;
    if (request.drawing) return problem;
    throw new InputError(
      `${problem.message} To import it as it is, add a DXF or a picture with --drawing.`,
    );
  }
}

interface Context {
  units?: Units;
  plate: PlateSize;
  /** How far, in mm, a cut may lie from the edge that it makes. */
  slack: number;
  program?: ProgramNest;
  linesDivide?: boolean;
}

/** A drawing that would fit its plate in either unit is told by its program or its plate outline. */
function unitOf(asMm: Nest, { plate, slack, program }: Context): Units | undefined {
  const size = sizeOf(asMm.bounds);
  const asInches = scaled(size, MM_PER_UNIT.inch);
  if (!fitsOn(plate, asInches, slack)) return 'mm';
  if (program) return fitsOn(scaled(size, 5), sizeOf(program.bounds), slack) ? 'mm' : 'inch';
  return sameSize(asInches, plate) ? 'inch' : undefined;
}

function readInItsUnit(bytes: Uint8Array, context: Context): Nest {
  const nest = readDxf(bytes, context);
  if (context.units || (nest.mmPerUnit ?? 1) !== 1) return nest;
  const unit = unitOf(nest, context);
  if (unit === 'mm') return nest;

  const size = describeSize(sizeOf(nest.bounds));
  const doubt = `The drawing spans only ${size}. If its numbers are inches, give --units inch.`;
  if (nest.mmPerUnit && !unit) return { ...nest, warnings: [...nest.warnings, doubt] };
  if (nest.mmPerUnit) throw new InputError(doubt);
  if (!unit) throw new InputError(`It states no unit. ${doubt} If not, give --units mm.`);
  const inInches = readDxf(bytes, { ...context, units: unit });
  inInches.warnings.push('The drawing states no unit, and was read in inches.');
  return inInches;
}

/** Lines across an outline divide it only where the program cuts just that many pieces. */
function readAsCut(bytes: Uint8Array, context: Context): Nest {
  const whole = readInItsUnit(bytes, context);
  const piecesCut = context.program?.pieces.length ?? 0;
  if (whole.strays.length === 0 || whole.pieces.length >= piecesCut) return whole;
  const divided = readInItsUnit(bytes, { ...context, linesDivide: true });
  return divided.pieces.length === piecesCut ? divided : whole;
}

/** The nest of a DXF file, held against its plate and its program. */
export function readDrawnNest(bytes: Uint8Array, context: Context): Nest {
  const { plate, slack, program } = context;
  if (!isCadFile(bytes)) throw new InputError('This is not a DXF, PNG or JPEG file.');
  const drawn = readAsCut(bytes, context);
  checkFit(drawn, plate, slack);
  for (const size of drawn.plates.map(sizeOf)) {
    if (!sameSize(size, plate))
      drawn.warnings.push(`The drawing shows a plate of ${describeSize(size)}.`);
  }
  return program ? combineNests(drawn, program, slack) : drawn;
}
