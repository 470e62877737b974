import fc from 'fast-check';
import { programFileName } from '@core/dispatch/fileName';

const programKey = '0000002a'.padEnd(64, '0');
const nameOf = (jobNo, fileNameLength = 32, attempt = 0) =>
  programFileName({ jobNo, programKey }, { fileExtension: 'NC', fileNameLength }, attempt);

test.each([
  ['N-0412', 8, 'N-0412.NC'],
  ['ｎ－０４１２', 8, 'N-0412.NC'],
  ['N/0412', 32, 'N-0412_016.NC'],
  ['2027.01.0412', 32, '2027-01-0412_016.NC'],
  ['HARBOUR-CRANE-0412', 8, '0412_016.NC'],
  ['港机-0412', 32, '0412_016.NC'],
  ['港机', 32, 'JOB_016.NC'],
  ['Brücke 7', 32, 'BRUCKE-7_016.NC'],
  ['../0412', 32, '0412_016.NC'],
  ['con', 32, 'CON_016.NC'],
])('job %s, on a control that takes %i characters, is %s', (jobNo, length, fileName) => {
  expect(nameOf(jobNo, length)).toBe(fileName);
});

test('any job number gives plain names that fit, and another at each attempt', () => {
  const jobNos = fc.oneof(fc.string({ minLength: 1 }), fc.string({ unit: 'grapheme' }));
  fc.assert(
    fc.property(jobNos, fc.integer({ min: 6, max: 64 }), (jobNo, length) => {
      const names = [0, 1, 2].map(attempt => nameOf(jobNo, length, attempt));
      const plain = new RegExp(`^[A-Z0-9][A-Z0-9_-]{0,${length - 1}}\\.NC$`);
      names.forEach(name => expect(name).toMatch(plain));
      expect(new Set(names).size).toBe(3);
    }),
    { seed: 412, numRuns: 500 },
  );
});
