import { describeSize, rounded } from '../nest/nest';
import type { Imported } from './importJob';
import type { Inspection } from './inspect';

/** The first column is text, and the others are figures. */
function table(rows: (string | number)[][]): string[] {
  const cells = rows.map(row => row.map(String));
  const widths = cells[0].map((_, at) => Math.max(...cells.map(row => row[at].length)));
  return cells.map(row =>
    row
      .map((cell, at) => (at === 0 ? cell.padEnd(widths[at]) : cell.padStart(widths[at])))
      .join('  '),
  );
}

const warningLines = (warnings: string[]) => warnings.map(warning => `Warning: ${warning}`);

export function describeInspection(found: Inspection): string {
  const rows = Object.entries({
    'Width, mm': found.widthMm,
    'Height, mm': found.heightMm,
    Pieces: found.parts,
    Holes: found.holes,
    'Net area, mm²': found.netAreaMm2,
    'Perimeter, mm': found.perimeterMm,
    'Cut length, mm': found.cutLengthMm,
    Pierces: found.pierces,
    'Drawing, bytes': found.drawingBytes,
  }).flatMap(([name, figure]) => (figure === undefined ? [] : [[name, figure]]));
  return [...table(rows), ...warningLines(found.warnings)].join('\n');
}

function outcome({ jobs, added }: Imported, dryRun: boolean): string {
  const numbers = (added.length > 0 ? added : jobs).map(job => job.jobNo).join(', ');
  if (added.length === 0) return `Already imported: ${numbers}. Nothing was changed.`;
  return dryRun ? `Would import ${numbers}. Nothing was written.` : `Imported ${numbers}.`;
}

export function describeImport(imported: Imported, dryRun = false): string {
  const {
    jobs: [job],
    parts,
    project,
    workshop,
    warnings,
  } = imported;
  const plate = describeSize({ length: job.plateLength, width: job.plateWidth });
  const rows = parts.map(({ part, qty, isNew }) => [
    part.revision ? `${part.partNo} rev ${part.revision}` : part.partNo,
    qty,
    part.perimeter.toFixed(1),
    part.area.toFixed(0),
    part.netWeight.toFixed(3),
    isNew ? 'new' : 'on record',
  ]);
  return [
    `${project.name}, ${workshop.name}, ${job.machineType}`,
    `${job.plateMaterial}, ${job.nominalThickness} mm, ${plate}`,
    `Pieces ${job.plannedQty}, net weight ${rounded(job.netWeight, 1)} kg, utilisation ${rounded(job.utilisation, 1)}%`,
    '',
    ...table([['Part', 'Qty', 'Perimeter, mm', 'Area, mm²', 'Weight, kg', 'Record'], ...rows]),
    '',
    ...warningLines(warnings),
    outcome(imported, dryRun),
  ].join('\n');
}
