import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Papa from 'papaparse';
import { InputError } from '@office/csv';
import { openFile } from '@office/jobs/flags';
import { inspect } from '@office/jobs/inspect';

// The corpus files are third-party work, so they are kept outside the repository.
const corpusDirectory = process.env.CORPUS_DIR;

const RELATIVE_TOLERANCE = 0.005;
const SIZE_TOLERANCE_MM = 0.2;

const SIZE_FIELDS = { width_mm: 'widthMm', height_mm: 'heightMm' };
const COUNT_FIELDS = { parts: 'parts', holes: 'holes', pierces: 'pierces' };
const FIELDS_BY_COLUMN = {
  ...SIZE_FIELDS,
  ...COUNT_FIELDS,
  net_area_mm2: 'netAreaMm2',
  perimeter_mm: 'perimeterMm',
  cut_length_mm: 'cutLengthMm',
};

function matchesExpected(column, expected, actual) {
  if (expected.startsWith('>')) return actual > Number(expected.slice(1));
  if (column in COUNT_FIELDS) return actual === Number(expected);
  const minTolerance = column in SIZE_FIELDS ? SIZE_TOLERANCE_MM : 0;
  return Math.abs(actual - expected) <= Math.max(expected * RELATIVE_TOLERANCE, minTolerance);
}

function inspectRow({ file, flags }) {
  const options = [...flags.matchAll(/--(\w+) (\w+)/g)].map(match => match.slice(1));
  return inspect(openFile(join(corpusDirectory, file)), Object.fromEntries(options));
}

function findMismatches(row) {
  try {
    const actual = inspectRow(row);
    return Object.entries(FIELDS_BY_COLUMN)
      .filter(
        ([column, field]) =>
          row[column] !== '' && !matchesExpected(column, row[column], actual[field]),
      )
      .map(([column, field]) => `${field}: expected ${row[column]}, got ${actual[field]}`);
  } catch (error) {
    if (error instanceof InputError && row.may_refuse === 'yes') return [];
    throw error;
  }
}

if (corpusDirectory) {
  const table = readFileSync(join(corpusDirectory, 'expected.tsv'), 'utf8');
  const rows = Papa.parse(table, { header: true, delimiter: '\t', skipEmptyLines: true }).data;

  test.each(rows)('$file gives its expected figures', row => {
    expect(findMismatches(row)).toEqual([]);
  });

  test('the nests together take a tenth of the bytes of gzipped SVG', () => {
    const nests = rows.filter(row => row.file.startsWith('dxf/nest-'));
    const byteCount = nests.reduce((sum, row) => sum + inspectRow(row).drawingBytes, 0);
    const baselineByteCount = nests.reduce((sum, row) => sum + Number(row.baseline_gzip_bytes), 0);
    expect(baselineByteCount / byteCount).toBeGreaterThanOrEqual(10);
  });
} else {
  test.todo('public files are checked when CORPUS_DIR is set');
}
