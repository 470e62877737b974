import { spellingsInUse, type Column, type ColumnInFile } from './column';
import { InputError, quoted } from './InputError';

export interface NumberRules {
  /** 0 unless given. */
  min?: number;
  max?: number;
  /** The most decimal places that a value may have. */
  decimals?: number;
  /** What a header's brackets or a cell may name, each with its factor: `{ kg: 1, t: 1000 }`. */
  units?: Record<string, number>;
}

const DECIMAL_MARKS = ['.', ','] as const;
type DecimalMark = (typeof DECIMAL_MARKS)[number];

const SPELLINGS = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[, '’]\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3})(?:\.(\d*))?(e[+-]?\d+)?$/i,
  ',': /^(\d*|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,(\d*))?(e[+-]?\d+)?$/i,
};

/** The separator that spreadsheets pair with each decimal mark. */
const USUAL_MARK: Record<string, DecimalMark> = { ',': '.', ';': ',' };
const LONGEST_NUMBER = 50;

/** Takes the sign and the unit off a cell. Accountants write a minus as `(5)` or `5-`. */
function takeApart(cell: string) {
  const written = cell.length > LONGEST_NUMBER ? '' : cell.normalize('NFKC');
  const [digits = ''] = /[.,]?\d([\d., '’]*\d)?\.?(e[+-]?\d+)?/i.exec(written) ?? [];
  const around = written.replace(/\((.*\d.*)\)|[−–]/, '-$1').replace(digits, '');
  return { digits, sign: around.includes('-') ? -1 : 1, unit: around.replace(/[-+]/, '').trim() };
}

function valueOf(digits: string, mark: DecimalMark): number | null {
  const match = digits ? SPELLINGS[mark].exec(digits) : null;
  if (!match) return null;
  const [, whole, fraction = '', exponent = ''] = match;
  return Number(`0${whole.replace(/\D/g, '')}.${fraction}0${exponent}`);
}

function digitsReader({ cells, separator }: ColumnInFile, decimals = Infinity) {
  const column = cells.map(cell => takeApart(cell).digits);
  const fits = (digits: string, mark: DecimalMark) => valueOf(digits, mark) !== null;
  const { spellings: marks, isMixed } = spellingsInUse(DECIMAL_MARKS, column, fits);
  const usualMark = isMixed ? undefined : USUAL_MARK[separator];
  const takesThreeDecimals = decimals >= 3;

  return (digits: string) => {
    const values = [...new Set(marks.flatMap(mark => valueOf(digits, mark) ?? []))];
    if (values.length < 2) return values.at(0) ?? null;

    // `1.234` or `1,234`, and no neighbour tells. It stands only where two hints agree: the file's
    // separator, and whether the column takes three decimals at all.
    if (usualMark && digits.includes(usualMark) === takesThreeDecimals) {
      return valueOf(digits, usualMark);
    }
    throw new InputError(
      `${digits} could be ${values.join(' or ')}. ` +
        'Write it with no thousands mark, or with another number of decimals.',
    );
  };
}

function factorOf(unit: string, units: Record<string, number>) {
  const spelt = (name: string) => name.normalize('NFKC').toLowerCase().replace(/[\s^]/g, '');
  return Object.entries(units).find(([name]) => spelt(name) === spelt(unit))?.[1];
}

function checked(cell: string, value: number, { min = 0, max = 1e12, decimals }: NumberRules) {
  if (value < min) throw new InputError(`${cell} is less than ${min}.`);
  if (value > max) throw new InputError(`${cell} is more than ${max}.`);
  if (decimals !== undefined && Number(value.toFixed(decimals)) !== value) {
    const problem = decimals === 0 ? 'is not a whole number' : `has more than ${decimals} decimals`;
    throw new InputError(`${cell} ${problem}.`);
  }
  return value;
}

/** A number with either decimal mark, with or without thousands marks. */
export const decimal = (headers: string[], rules: NumberRules = {}): Column<number> => ({
  headers,
  numeric: true,
  reader: file => {
    const { units = {} } = rules;
    const headerFactor = file.remark ? factorOf(file.remark, units) : 1;
    if (!headerFactor) {
      const known = Object.keys(units).join(', ') || 'none';
      throw new InputError(`the unit ${quoted(file.remark)} is not known here (known: ${known}).`);
    }
    const readDigits = digitsReader(file, rules.decimals);

    return cell => {
      const { digits, sign, unit } = takeApart(cell);
      const factor = unit ? factorOf(unit, units) : headerFactor;
      const value = readDigits(digits);
      if (value === null || !factor) {
        const inUnits = rules.units ? ` in ${Object.keys(units)[0]}` : '';
        throw new InputError(`${quoted(cell)} is not a number${inUnits}.`);
      }
      // Fifteen digits are what a spreadsheet holds; the rest is the noise of binary fractions.
      return checked(cell, Number((sign * value * factor).toPrecision(15)), rules);
    };
  },
});

export const wholeNumber = (headers: string[], rules: NumberRules = {}) =>
  decimal(headers, { ...rules, decimals: 0 });
