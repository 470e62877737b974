import { z } from 'zod';

export const TOLERANCE_MM = 0.5;
export const THICKEST_MM = 1000;

/** Thicknesses are compared in whole hundredths, since `8.3 - 7.8 > 0.5` in floats. */
const hundredths = (mm: number) => Math.round(Number((mm * 100).toFixed(6)));

/** In mm: over nominal when positive, under it when negative. */
export const offNominal = (mm: number, nominal: number) =>
  (hundredths(mm) - hundredths(nominal)) / 100;

export const withinTolerance = (mm: number, nominal: number) =>
  Math.abs(offNominal(mm, nominal)) <= TOLERANCE_MM;

/** Each message is the key of the text that a form shows. */
export const thickness = z
  .number('notAThickness')
  .min(0.01, 'thicknessOutOfRange')
  .max(THICKEST_MM, 'thicknessOutOfRange')
  .overwrite(mm => hundredths(mm) / 100);

/** Reads `10.8`, `10,8`, `10.8 mm` and what a Chinese keyboard makes of them. Null for all else. */
export function readMillimetres(typed: string): number | null {
  const text = typed.normalize('NFKC').replace(/[,。]/g, '.').trim();
  const figure = /^(\d+(?:\.\d*)?|\.\d+)\s*(?:mm|毫米)?$/i.exec(text)?.[1];
  return figure ? Number(figure) : null;
}

export const typedThickness = z
  .string()
  .trim()
  .min(1, 'required')
  .transform(readMillimetres)
  .pipe(thickness);
