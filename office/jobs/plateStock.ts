import { plain } from '@core/search';
import { InputError, quoted } from '../csv';
import { describeSize, rounded, sameSize, type PlateSize } from '../nest/nest';
import type { Remarks } from '../nest/program/remarks';
import type { JobRequest } from './request';

/** The plate that a job is cut from. */
export interface PlateStock extends PlateSize {
  material: string;
  thickness: number;
  /** In kg/m³. */
  density: number;
}

/** The first match counts, so stainless comes before steel. */
const DENSITIES: [RegExp, number][] = [
  [/^(sus|ss|aisi)? ?316|^1\.4(40[14]|571)|cr17ni12/i, 7980],
  [/stainless|inox|不锈|^(sus|ss|aisi)? ?(201|30[149]|310|321)|^1\.4\d{3}|cr1[89]ni/i, 7930],
  [/alumin|铝|^al(u|mg|\b|\d)|^(en )?aw|^(1050|1060|1100|2024|3003|5\d{3}|60\d\d|7075)\b/i, 2700],
  [/brass|黄铜|^cuzn|^h6\d/i, 8500],
  [/copper|紫铜|^cu\b/i, 8940],
  [/titan|钛/i, 4510],
  [
    /steel|stahl|钢|hardox|corten|^ms\b|^([sqpe]|ss|sm|nm|ar) ?\d{3}|^(astm )?s?a ?(36|5\d\d)/i,
    7850,
  ],
  [
    /^([ade]h3\d|r?st ?\d\d|d[cdx]\d\d|sp[ch]c|c[1-6]\d\b|1[26](mn|mo)|42crmo|10[0-4]\d\b|\d\d#)/i,
    7850,
  ],
];

export const densityOf = (material: string) =>
  DENSITIES.find(([grade]) => grade.test(material.normalize('NFKC')))?.[1];

/** In kg, for an area in mm². */
export const weightOf = (area: number, { thickness, density }: PlateStock) =>
  (area * thickness * density) / 1e9;

export const sameThickness = (a: number, b: number) => rounded(a) === rounded(b);

/** Takes each figure from `request`, or else from the program's comments. */
export function resolveStock(request: JobRequest, remarks?: Remarks): PlateStock {
  const material = request.material?.trim() ?? remarks?.material;
  const thickness = request.thickness ?? remarks?.thickness;
  const plate = request.plate ?? remarks?.plate;
  if (!material || !thickness || !plate) {
    const missingFlags = [
      !material && '--material (as S355J2)',
      !thickness && '--thickness (in mm)',
      !plate && '--plate (in mm, as 3000x1500)',
    ].filter(Boolean);
    throw new InputError(`Give ${missingFlags.join(' and ')}: the program does not say.`);
  }
  const { length, width } = plate;
  const density = request.density ?? densityOf(material);
  if (!density) {
    throw new InputError(
      `The density of ${quoted(material)} is not known. Give --density in kg/m³.`,
    );
  }
  return {
    material,
    thickness,
    density,
    length: Math.max(length, width),
    width: Math.min(length, width),
  };
}

/** Where the program's comments name another plate than the office did. */
export function stockWarnings(
  stock: PlateStock,
  { material, thickness, plate }: Remarks,
): string[] {
  return [
    material && plain(material) !== plain(stock.material) && quoted(material),
    thickness && !sameThickness(thickness, stock.thickness) && `a thickness of ${thickness} mm`,
    plate && !sameSize(plate, stock) && `a plate of ${describeSize(plate)}`,
  ]
    .filter(Boolean)
    .map(remark => `The program says that it was made for ${remark}.`);
}
