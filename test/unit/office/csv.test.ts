import fc from 'fast-check';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { day, decimal, optional, readTable, text, wallTime, wholeNumber } from '@office/csv';

const columns = {
  no: text(['part no', '零件号']),
  qty: wholeNumber(['quantity', 'qty', '数量'], { min: 1 }),
  note: optional(text(['note', '备注'])),
};
const read = file => readTable(Buffer.from(file), columns);

/** Reads cells as one column of a file with that separator. */
function column(type, cells, delimiter = ';', header = 'value') {
  const file = Papa.unparse([['no', header], ...cells.map(cell => ['A', cell])], { delimiter });
  return readTable(Buffer.from(file), { no: text(['no']), value: type }).rows.map(row => row.value);
}

describe('the table in a file', () => {
  test.each(
    Object.entries({
      clean: 'part no,qty,note\n007,2,\nB,3,x\n',
      'byte-order mark and CRLF': '\ufeffpart no,qty,note\r\n007,2,\r\nB,3,x\r\n',
      semicolons: 'sep=;\npart no;qty;note\n007;2;\nB;3;x',
      tabs: 'part no\tqty\tnote\n007\t2\nB\t3\tx',
      'title, empty and total rows':
        'Parts, week 2\n\nPart No.,QTY,Note\n007,2,\n,,\nB,3,x\nTotal,5,',
      'other order and spelling': 'NOTE,Quantity*,PART_NO,,\n-, 2 ,="007",,\nx,３,B,,',
      'Chinese headers': '零件号,数量,备注\n007,2,\nB,3,x',
      'a header on each page': 'part #,qty,note\n007,2,\npart #,qty,note\nB,3,x',
    }),
  )('%s', (_, file) => {
    expect(read(file).rows).toMatchObject([
      { no: '007', qty: 2, note: null },
      { no: 'B', qty: 3, note: 'x' },
    ]);
  });

  test.each([
    ['gbk', '王喆'],
    ['gbk', '是'],
    ['utf-16', '李小明'],
    ['utf-16be', 'Hélène'],
    ['windows-1252', 'Hélène'],
    ['windows-1252', 'Größe – 12 €'],
  ])('a short file in %s keeps %s', (encoding, note) => {
    expect(read(iconv.encode(`part no,qty,note\nA,1,${note}\n`, encoding)).rows[0].note).toBe(note);
  });

  test('tells which optional columns are there, and which headers it left aside', () => {
    const table = read('part no,qty,Noet\nA,1,x');
    expect([table.has('qty'), table.has('note'), table.ignored]).toEqual([true, false, ['Noet']]);
  });

  test.each([
    [
      'List\npart no,Qty,note\nA,1,"two\nlines"\n\nB,x,',
      'Line 6, column "Qty": "x" is not a number.',
    ],
    ['part no,qty\n,1', 'Line 2, column "part no": the cell is empty.'],
    ['part no,qty\nA,1.5', '1.5 is not a whole number'],
    ['part no,qty\nA,0', '0 is less than 1'],
    ['part no,qty\n1.23457E+11,1', 'Format the column as text'],
    ['part no,qty\n#REF!,1', 'a formula that failed'],
    ['part no,qty\nA,1,200', 'Line 2 has more cells than the header'],
    ['part no,qty\nA,1\n"B,2\nC,3', 'Line 3: a quotation mark is not closed'],
    ['part no,note\nA,x', 'Line 1: the header has no column "quantity"'],
    ['part no,qty,quantity\nA,1,2', '"qty" and "quantity" name the same column'],
    ['part no,qty\n', 'There are no rows'],
    ['', 'No header row was found'],
    ['PK\x03\x04\x14\x00\x06\x00[Content_Types].xml', 'Save the sheet as CSV'],
  ])('refuses %j', (file, message) => {
    expect(() => read(file)).toThrow(message);
  });

  test('rejects a file above the row limit', () => {
    expect(() => read(`part no,qty\n${'A\n'.repeat(500_001)}`)).toThrow('more than 500000 rows');
  });

  test('rejects a file above the size limit', () => {
    expect(() => read(Buffer.alloc(21 * 2 ** 20, 'a'))).toThrow('larger than 20 MB');
  });
});

describe('numbers', () => {
  const weight = decimal(['value'], { min: -1e9, units: { kg: 1, t: 1000 } });
  const count = wholeNumber(['value']);

  test.each([
    [
      ['1,234', '0,5'],
      [1.234, 0.5],
    ],
    [
      ['1,234', '0.5'],
      [1234, 0.5],
    ],
    [
      ['1.234', '1.000.000'],
      [1234, 1e6],
    ],
    [
      ['1 234,5', "1'234,5", '１２'],
      [1234.5, 1234.5, 12],
    ],
    [
      ['(5)', '5-', '−5', '1.5E+3', '.5'],
      [-5, -5, -5, 1500, 0.5],
    ],
    [
      ['12 kg', '0.0079t'],
      [12, 7.9],
    ],
  ])('%j are read by their column', (cells, values) => {
    expect(column(weight, cells, '\t')).toEqual(values);
  });

  test('with no telling neighbour, the separator and the kind of column must agree', () => {
    expect(column(weight, ['7.850'], ',')).toEqual([7.85]);
    expect(column(weight, ['7,850'], ';')).toEqual([7.85]);
    expect(column(count, ['1,000'], ',')).toEqual([1000]);
    expect(() => column(weight, ['7,850'], ',')).toThrow('7,850 could be 7850 or 7.85');
    expect(() => column(weight, ['7.850'], '\t')).toThrow('could be');
    expect(() => column(count, ['1.000'], ',')).toThrow('could be 1 or 1000');
    expect(() => column(weight, ['7.850', '1,5', '2.5'], ',')).toThrow('could be');
  });

  test("a header's unit is converted, and an unknown one refused", () => {
    expect(column(weight, ['1,5'], ';', 'Value (t)')).toEqual([1500]);
    expect(() => column(weight, ['1,5'], ';', 'Value [oz]')).toThrow('the unit "oz" is not known');
  });

  describe('a row of units under the header', () => {
    const readRows = file =>
      readTable(Buffer.from(file), { no: text(['no']), qty: wholeNumber(['qty']), value: weight })
        .rows;

    test('sets the unit of each column', () => {
      expect(readRows('no,qty,value\n,-,[t]\nA,2,1.5')).toEqual([
        { line: 3, no: 'A', qty: 2, value: 1500 },
      ]);
    });

    test('is rejected when it contradicts the header', () => {
      expect(() => readRows('no,qty,value (kg)\n,,t\nA,2,1.5')).toThrow(
        'Line 2, column "value (kg)": the unit "t" differs',
      );
    });

    test('is not confused with a data row that lacks its text', () => {
      expect(() => readRows('no,qty,value\n,,12 kg\nA,2,1.5')).toThrow(
        'Line 2, column "no": the cell is empty',
      );
    });
  });

  test.each(['12 oz', '1,2,3', '10-12', 'NaN', '0x10', '5%', '--5', '5 (kg)'])(
    '%s is no number',
    cell => {
      expect(() => column(weight, [cell])).toThrow('is not a number');
    },
  );

  test('in any country, a column is read right or refused, never wrong', () => {
    const countries = [
      ['en-US', ','],
      ['en-IN', ','],
      ['de-DE', ';'],
      ['fr-FR', ';'],
      ['de-CH', ';'],
      ['de-DE', '\t'],
    ];
    const grams = fc.array(fc.integer({ min: -1e9, max: 1e9 }), { minLength: 1, maxLength: 4 });
    const property = fc.property(
      fc.constantFrom(...countries),
      grams,
      ([locale, separator], all) => {
        const values = all.map(value => value / 1000);
        let result;
        try {
          result = column(
            weight,
            values.map(value => value.toLocaleString(locale)),
            separator,
          );
        } catch (error) {
          return error.message.includes('could be');
        }
        expect(result).toEqual(values);
      },
    );
    fc.assert(property, { seed: 7, numRuns: 300 });
  });
});

describe('dates', () => {
  const date = day(['value']);

  test.each([
    '2027-02-01',
    '2027/2/1',
    '2027年2月1日',
    '20270201',
    '01.02.2027',
    '1 Feb 2027',
    '01-Feb-27',
    'Monday, February 1st, 2027',
    '1 Feb 2027 00:00',
    '2027-02-01T00:00:00',
  ])('%s', cell => expect(column(date, [cell])).toEqual(['2027-02-01']));

  test('the order of day and month is judged over the column', () => {
    expect(column(date, ['01/02/2027', '13/02/2027'])).toEqual(['2027-02-01', '2027-02-13']);
    expect(column(date, ['01/02/27', '02/13/27'])).toEqual(['2027-01-02', '2027-02-13']);
    expect(column(date, ['03/03/2027'])).toEqual(['2027-03-03']);
  });

  test.each([
    [['01/02/2027'], 'could be 2027-02-01 or 2027-01-02'],
    [['01/02/2027', '13/02/2027', '02/13/2027'], 'could be'],
    [['2027-02-30'], 'is not a date'],
    [['46419'], 'Format the column as dates'],
    [['08:00'], 'is not a date'],
  ])('%j is refused', (cells, message) => expect(() => column(date, cells)).toThrow(message));

  test.each([
    ['2027-02-01 7:30', 7.5, null],
    ['2027-02-01 12:30 AM', 0.5, null],
    ['2027/2/1 下午 5:30:00', 17.5, null],
    ['2027-02-01T17:30:00.000Z', 17.5, '+00:00'],
  ])('a time: %s', (cell, hours, zone) => {
    expect(column(wallTime(['value']), [cell])).toEqual([
      { day: '2027-02-01', time: hours * 3_600_000, zone },
    ]);
  });
});
