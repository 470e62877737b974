import { dxfRecord } from '@dev/nests/writeDxf';
import { inspect } from '@office/jobs/inspect';
import {
  createBlock,
  createCircle,
  createDxf,
  createFile,
  createInsert,
  createLine,
  createRange,
  createRectangle,
  inspectDxf,
  inspectProgram,
  planJob,
} from './fixtures';

const MAX_FILE_BYTES = 20 * 1024 * 1024;

describe('file size', () => {
  function createPaddedDxf(byteCount) {
    const bytes = Buffer.alloc(byteCount, ' ');
    createDxf([createCircle(0, 0, 5)]).bytes.copy(bytes);
    return createFile('nest.dxf', bytes);
  }

  test('accepts 20 MB', () => {
    expect(inspect(createPaddedDxf(MAX_FILE_BYTES)).parts).toBe(1);
  });

  test('refuses one byte more', () => {
    expect(() => inspect(createPaddedDxf(MAX_FILE_BYTES + 1))).toThrow('larger than 20 MB');
  });
});

describe('piece count', () => {
  const createDiscs = count => createRange(count).map(index => createCircle(index * 12, 0, 5));

  test('accepts 5,000', () => {
    expect(inspectDxf(createDiscs(5000)).parts).toBe(5000);
  });

  test('refuses 5,001', () => {
    expect(() => inspectDxf(createDiscs(5001))).toThrow('at most 5000 pieces');
  });
});

describe('part number count', () => {
  function planDistinctParts(count) {
    const strips = createRange(count).map(index => createRectangle(index * 12, 0, 10, 20 + index));
    return planJob({ drawing: createDxf(strips), plate: { length: 7000, width: 1000 } });
  }

  test('accepts 500', () => {
    expect(planDistinctParts(500).lines).toHaveLength(500);
  });

  test('refuses 501', () => {
    expect(() => planDistinctParts(501)).toThrow('at most 500 part numbers');
  });
});

describe('block depth', () => {
  function inspectNestedBlocks(depth) {
    const blocks = createRange(depth).map(level =>
      createBlock(`B${level}`, [
        level === 0 ? createCircle(0, 0, 5) : createInsert(`B${level - 1}`, 0, 0),
      ]),
    );
    return inspectDxf([createInsert(`B${depth - 1}`, 0, 0)], { blocks });
  }

  test('accepts 16', () => {
    expect(inspectNestedBlocks(16).parts).toBe(1);
  });

  test('refuses 17', () => {
    expect(() => inspectNestedBlocks(17)).toThrow('more than 16 blocks deep');
  });

  test('refuses a block that inserts itself', () => {
    const blocks = [createBlock('A', [createInsert('A', 0, 0)])];
    expect(() => inspectDxf([createInsert('A', 0, 0)], { blocks })).toThrow('holds itself');
  });
});

test('refuses an insert array that expands past a million points', () => {
  const insert = createInsert('A', 0, 0, { 70: 30_000, 71: 30_000 });
  expect(() => inspectDxf([insert], { blocks: [createBlock('A', [])] })).toThrow(
    'more than 1000000 points',
  );
});

test('refuses a single spline that samples past a million points', () => {
  const fitPoints = createRange(5000).map(angle => ({
    11: 1e8 * Math.cos(angle),
    21: 1e8 * Math.sin(angle),
  }));
  expect(() => inspectDxf([dxfRecord('SPLINE', { 71: 3 }, ...fitPoints)])).toThrow(
    'One of its curves has more than',
  );
});

test('refuses thousands of overlapping lines', () => {
  const lines = createRange(3000).map(index => createLine(index / 10, 0, index / 10 + 5000, 5000));
  expect(() => inspectDxf(lines)).toThrow('Too many lines lie on top of each other');
});

test('refuses an infinite loop', () => {
  const lines = ['o1 while [1]', `(${'-'.repeat(100)})`, 'o1 endwhile'];
  expect(() => inspectProgram(lines)).toThrow('a loop runs for too long');
});

test('refuses infinite recursion', () => {
  expect(() => inspectProgram(['o1 sub', 'o1 call', 'o1 endsub', 'o1 call'])).toThrow(
    'calls go too deep',
  );
});
