import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Papa from 'papaparse';
import { InputError } from '@office/csv';
import { openFile } from '@office/jobs/flags';
import { inspect } from '@office/jobs/inspect';

// Public drawings and programs with their answers. They are others' work, so they are kept apart.
const folder = process.env.CORPUS_DIR;
const table = folder ? readFileSync(join(folder, 'expected.tsv'), 'utf8') : '';
const rows = Papa.parse(table, { header: true, delimiter: '\t', skipEmptyLines: true }).data;

const SIZES = { width_mm: 'widthMm', height_mm: 'heightMm' };
const AMOUNTS = {
  net_area_mm2: 'netAreaMm2',
  perimeter_mm: 'perimeterMm',
  cut_length_mm: 'cutLengthMm',
};
const COUNTS = { parts: 'parts', holes: 'holes', pierces: 'pierces' };

function holds(column, expected, found) {
  if (expected.startsWith('>')) return found > Number(expected.slice(1));
  const allowed = column in COUNTS ? 0 : Math.max(expected * 0.005, column in SIZES ? 0.2 : 0);
  return Math.abs(found - expected) <= allowed;
}

function faultsOf(row) {
  const options = Object.fromEntries(
    [...row.flags.matchAll(/--(\w+) (\w+)/g)].map(flag => flag.slice(1)),
  );
  try {
    const found = inspect(openFile(join(folder, row.file)), options);
    return Object.entries({ ...SIZES, ...AMOUNTS, ...COUNTS })
      .filter(([column, key]) => row[column] && !holds(column, row[column], found[key]))
      .map(([column, key]) => `${key} is ${found[key]}, not ${row[column]}`);
  } catch (problem) {
    if (problem instanceof InputError && row.may_refuse === 'yes') return [];
    throw problem;
  }
}

if (folder)
  test.each(rows)('$file gives its known figures', row => expect(faultsOf(row)).toEqual([]));
else test.todo('public files are checked when CORPUS_DIR is set');
