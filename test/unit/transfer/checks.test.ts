import { isGradeOf } from '@core/transfer/grade';
import { mark, sameMark } from '@core/transfer/marks';
import { offNominal, typedThickness, withinTolerance } from '@core/transfer/thickness';

const problemOf = (schema, text) => schema.safeParse(text).error?.issues[0].message;

describe('a typed thickness', () => {
  it.each([
    '10.8',
    '10,8',
    ' 10.8 mm ',
    '10.80MM',
    '１０．８',
    '１０，８ ㎜',
    '10。8毫米',
    '010.8',
    '10.795',
  ])('reads %j as 10.8', text => expect(typedThickness.parse(text)).toBe(10.8));

  it.each([
    [' ', 'required'],
    ['10 8', 'notAThickness'],
    ['10.8.1', 'notAThickness'],
    ['1,010.8', 'notAThickness'],
    ['-10', 'notAThickness'],
    ['1e1', 'notAThickness'],
    ['1 cm', 'notAThickness'],
    ['3/8"', 'notAThickness'],
    ['0', 'thicknessOutOfRange'],
    ['0724518', 'thicknessOutOfRange'],
  ])('refuses %j', (text, problem) => expect(problemOf(typedThickness, text)).toBe(problem));
});

describe('the tolerance', () => {
  it('passes exactly 0.5 mm and no more, at every nominal up to 300 mm', () => {
    const wrong = [];
    for (let nominal = 60; nominal <= 30_000; nominal++) {
      for (const off of [-51, -50, 50, 51]) {
        const passes = withinTolerance((nominal + off) / 100, nominal / 100);
        if (passes !== (Math.abs(off) === 50)) wrong.push([nominal, off]);
      }
    }
    expect(wrong).toEqual([]);
  });

  it('says by how much, with no float dust', () => {
    expect(offNominal(10.8, 10)).toBe(0.8);
    expect(offNominal(7.1, 7.8)).toBe(-0.7);
  });
});

describe('a mark', () => {
  it('is the same however it is typed', () => {
    expect(mark.parse(' ｐ－088213 ')).toBe('P-088213');
    expect(mark.parse('p–088213')).toBe('P-088213');
    expect(sameMark('P-88213', 'p 88213')).toBe(true);
    expect(sameMark('P-88213', 'P88213')).toBe(true);
  });

  it('differs by a leading zero, or by where its digits part', () => {
    expect(sameMark('0724518', '724518')).toBe(false);
    expect(sameMark('A-1-12', 'A-11-2')).toBe(false);
  });

  it.each([
    [' ', 'required'],
    ['--', 'notAMark'],
    ['Heat: 1', 'notAMark'],
    ['=SUM(A1)', 'notAMark'],
    ['7'.repeat(41), 'markTooLong'],
  ])('refuses %j', (text, problem) => expect(problemOf(mark, text)).toBe(problem));
});

describe("a label's grade", () => {
  it.each([
    ['s355 j2', 'S355J2'],
    ['S355J2+N', 'S355J2'],
    ['EN 10025-2 S355J2 +N', 'S355J2+N'],
    ['EN-10028-3 P355NH', 'P355NH'],
    ['Ｑ３５５Ｂ GB/T 1591-2018', 'Q355B'],
    ['ASTM A516 Gr.70', 'A516-70'],
    ['304/304L', '304L'],
  ])('%s is %s', (grade, material) => expect(isGradeOf(grade, material)).toBe(true));

  it.each([
    ['S355JR', 'S355J2'],
    ['S355J2', 'S355J2+N'],
    ['S355J2+M', 'S355J2+N'],
    ['S355J2W', 'S355J2'],
    ['Q345B', 'Q355B'],
    ['316 L', '316'],
    ['304', '304/304L'],
    ['EN 10025-2', 'S355J2'],
  ])('%s is not %s', (grade, material) => expect(isGradeOf(grade, material)).toBe(false));
});
