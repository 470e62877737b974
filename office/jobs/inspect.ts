import { heightOf, widthOf } from '@core/drawing/boxes';
import { encodeDrawing } from '@core/drawing/codec';
import { pathLength, signedArea } from '@core/drawing/paths';
import type { Path } from '@core/drawing/types';
import { nestDrawing } from '../nest/drawing';
import { isCadFile } from '../nest/dxf/parse';
import { readDxf } from '../nest/dxf/readDxf';
import { rounded } from '../nest/nest';
import { readProgram, type ProgramOptions } from '../nest/program/readProgram';
import { groupShapes } from '../nest/shapes';
import { readInput, type InputFile } from './request';

/** What `import-job` would find in a drawing or a program. */
export function inspect(file: InputFile, options: ProgramOptions = {}) {
  const isDrawing = isCadFile(file.bytes);
  const nest = readInput(file, bytes => (isDrawing ? readDxf : readProgram)(bytes, options));
  const pieces = groupShapes(nest.pieces).map(piece => ({ ...piece, part: null }));
  const drawing = nestDrawing(nest, pieces, [], nest.plates.at(0) ?? null);
  const loops = pieces.flatMap(({ outline, holes }) => [outline, ...holes]);
  const total = (of: (path: Path) => number) =>
    rounded(loops.reduce((sum, path) => sum + of(path), 0));
  return {
    widthMm: rounded(widthOf(nest.bounds)),
    heightMm: rounded(heightOf(nest.bounds)),
    parts: pieces.length,
    holes: loops.length - pieces.length,
    netAreaMm2: total(signedArea),
    perimeterMm: total(pathLength),
    ...(!isDrawing && { cutLengthMm: rounded(drawing.cutLength), pierces: drawing.cuts.length }),
    drawingBytes: encodeDrawing(drawing).length,
    warnings: nest.warnings,
  };
}

export type Inspection = ReturnType<typeof inspect>;
