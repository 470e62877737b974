import { readFileSync, statSync } from 'node:fs';
import { basename } from 'node:path';
import { InvalidArgumentError } from 'commander';
import { day, decimal, InputError, wholeNumber, type Column } from '../csv';
import type { PlateSize } from '../nest/nest';
import { LENGTHS } from './partList';
import { checkFileSize, type InputFile } from './request';

/** Reads a flag as the same value would be read in a spreadsheet's cell. */
function flag<Value>(column: Column<Value>) {
  return (typed: string) => {
    try {
      return column.reader({ cells: [typed], separator: ',', remark: '' })(typed.trim());
    } catch (problem) {
      throw problem instanceof InputError ? new InvalidArgumentError(problem.message) : problem;
    }
  };
}

const length = (min: number, max: number) => flag(decimal([], { min, max, units: LENGTHS }));

export const thicknessFlag = length(0.1, 1_000);
export const kerfFlag = length(0, 20);
export const densityFlag = flag(decimal([], { min: 100, max: 25_000 }));
export const platesFlag = flag(wholeNumber([], { min: 1, max: 200 }));
export const dayFlag = flag(day([]));

/** A unit on only one side applies to both. */
export function parsePlateSize(text: string): PlateSize {
  const [, firstSide, firstUnit, secondSide, secondUnit] =
    /^([\d.,]+) ?([a-z]*) ?[x×*] ?([\d.,]+) ?([a-z]*)$/i.exec(text.trim()) ?? [];
  if (!firstSide) throw new InvalidArgumentError('Write it as 3000x1500, or as 96x48in.');
  const parseSide = length(10, 100_000);
  return {
    length: parseSide(firstSide + (firstUnit || secondUnit)),
    width: parseSide(secondSide + (secondUnit || firstUnit)),
  };
}

export function torchFlag(typed: string) {
  const [, on, off] = /^M?(\d+)[/,]M?(\d+)$/i.exec(typed.trim())?.map(Number) ?? [];
  if (on === off) throw new InvalidArgumentError('Write the two M codes as M20/M21.');
  return { on, off };
}

export function openFile(path: string): InputFile {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new InputError(`There is no file ${path}.`);
  checkFileSize(path, stats.size);
  return { name: basename(path), bytes: readFileSync(path) };
}
