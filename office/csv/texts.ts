import { plain } from '@core/search';
import type { Column } from './column';
import { InputError, quoted } from './InputError';

/** Text as it stands, leading zeros and all. */
export const text = (headers: string[], longest = 100): Column<string> => ({
  headers,
  reader: () => cell => {
    if (cell.length > longest) {
      throw new InputError(`${quoted(cell)} is longer than ${longest} characters.`);
    }
    if (/^\d([.,]\d+)?E\+\d+$/.test(cell)) {
      throw new InputError(
        `a spreadsheet has shortened this to ${cell}. Format the column as text.`,
      );
    }
    if (/[\p{Cc}\ufffd]/u.test(cell)) {
      throw new InputError(
        `${quoted(cell)} has unreadable characters. Save the file as CSV UTF-8.`,
      );
    }
    return cell;
  },
});

/** Reads on from another column's value. `convert` may throw an `InputError`. */
export const converted = <From, To>(
  column: Column<From>,
  convert: (value: From) => To,
): Column<To> => ({
  headers: column.headers,
  numeric: column.numeric,
  reader: file => {
    const read = column.reader(file);
    return cell => convert(read(cell));
  },
});

/** For each value, the other words that mean it. */
type Words<Value extends string> = Record<Value, string[]>;

function chooser<Value extends string>(words: Words<Value>) {
  const values = Object.keys(words) as Value[];
  const meanings = new Map(
    values.flatMap(value => [value, ...words[value]].map(word => [plain(word), value])),
  );
  return (word: string) => {
    const value = meanings.get(plain(word));
    if (!value) throw new InputError(`${quoted(word)} is not one of ${values.join(', ')}.`);
    return value;
  };
}

export const oneOf = <Value extends string>(headers: string[], words: Words<Value>) =>
  converted(text(headers), chooser(words));

const YES_OR_NO = {
  yes: ['y', 'true', '1', 'active', 'enabled', '是', '启用'],
  no: ['n', 'false', '0', 'inactive', 'disabled', '否', '停用', '禁用'],
};

export const yesOrNo = (headers: string[]) =>
  converted(oneOf(headers, YES_OR_NO), answer => answer === 'yes');

/** Several texts in one cell, each kept once. */
export const list = (headers: string[]) =>
  converted(text(headers, 1000), cell => {
    const items = cell
      .split(/[,;|+，；、]/)
      .map(item => item.trim())
      .filter(Boolean);
    if (items.length === 0) throw new InputError('the list is empty.');
    return [...new Set(items)];
  });

export const someOf = <Value extends string>(headers: string[], words: Words<Value>) =>
  converted(list(headers), items => [...new Set(items.map(chooser(words)))].sort());
