/** One entry of a label, under whatever name the label gives it. */
export type Field = [name: string, value: string];

const ADDRESS = /\b(?:[a-z]+:\/\/|www\.)[^\s;|]*/gi;
/** A comma between digits is a decimal comma, and a slash or dash counts only between spaces. */
const BETWEEN_FIELDS = /[\p{Cc};|&、]|,(?!\d)| [/·-] /u;
const CHINESE = /[\u4e00-\u9fff]+/g;

const hasDigit = (word: string) => /\d/.test(word);
/** Shorter words end a value, as in `S355 JR` and `10 mm`. */
const canStartName = (word: string) => /\p{L}{3}|[\u4e00-\u9fff]/u.test(word);
const wordsOf = (text: string) => text.replace(CHINESE, ' $& ').split(' ').filter(Boolean);

/** `HEAT NO 0724518 PLATE P-88213` becomes `HEAT NO :0724518 PLATE :P-88213`. */
function withColons(line: string): string {
  if (/[:=]/.test(line)) return line;
  const words = wordsOf(line);
  const startsValue = (place: number) =>
    place > 0 && hasDigit(words[place]) && !hasDigit(words[place - 1]);
  return words.map((word, place) => (startsValue(place) ? `:${word}` : word)).join(' ');
}

/** Between two colons on one line stand a value and the name of the next. */
function splitValueFromName(text: string): [value: string, name: string] {
  const words = wordsOf(text);
  let nameStart = words.length - 1;
  for (let place = nameStart - 1; place > 0 && !hasDigit(words[place]); place--) {
    if (canStartName(words[place])) nameStart = place;
  }
  return [words.slice(0, nameStart).join(' '), words.slice(nameStart).join(' ')];
}

function fieldsOnLine(line: string): Field[] {
  const [firstName, ...rest] = withColons(line).split(/[:=]/);
  const fields: Field[] = [];
  let name = firstName;
  rest.forEach((text, place) => {
    const [value, nextName] = place < rest.length - 1 ? splitValueFromName(text) : [text, ''];
    fields.push([name, value]);
    name = nextName;
  });
  return fields;
}

/** Names and values, as in `Heat No: 0724518; Plate: P-88213`. An address holds none. */
export const namedFields = (text: string): Field[] =>
  text
    .normalize('NFKC')
    .replace(ADDRESS, ';')
    .replace(/毫米/g, 'mm')
    .split(BETWEEN_FIELDS)
    .flatMap(fieldsOnLine);

/** The texts and numbers of a JSON label, at any depth. Null when the text is not meant as JSON. */
export function jsonFields(text: string): Field[] | null {
  if (!/^[[{]/.test(text)) return null;
  const fields: Field[] = [];
  try {
    JSON.parse(text, (name, value: unknown) => {
      // A longer number has lost digits already.
      const exact = typeof value === 'number' && value <= Number.MAX_SAFE_INTEGER;
      if (exact || typeof value === 'string') fields.push([name, String(value)]);
      return value;
    });
    return fields;
  } catch {
    return [];
  }
}
