import type { Field } from './fields';

/** What a reader makes of FNC1, which ends a field of variable length. */
const SEPARATOR = '\u001d';

/** How readers announce GS1-128, DataMatrix, QR and DataBar. */
const ANNOUNCEMENTS = [']C1', ']d2', ']Q3', ']e0', SEPARATOR];

const NAMES: Record<string, string> = { 10: 'heat', 21: 'plate' };

/** An element that needs no separator, since its first two digits tell its length. */
const FIXED_LENGTH = /^(?:00\d{18}|(?:0[1-3]|41)\d{14}|04\d{16}|1[1-9]\d{6}|20\d{2}|3[1-6]\d{8})/;

function startsWithItemNumber(text: string): boolean {
  const digits = [...(/^0[12](\d{14})./.exec(text)?.[1] ?? '')].map(Number);
  const checksum = digits.reduce((sum, digit, place) => sum + digit * (place % 2 ? 1 : 3), 0);
  return digits.length > 0 && checksum % 10 === 0;
}

function splitFixed(run: string): string[] {
  const [fixed] = FIXED_LENGTH.exec(run) ?? [];
  return fixed ? [fixed, ...splitFixed(run.slice(fixed.length))] : [run];
}

/** A batch that may have a serial run into it, or the other way round. */
const mayBeTwo = (element: string) => /^(?:10.+21|21.+10)./.test(element);

/** Each element is an application identifier with its value. */
function elementsOf(text: string, typed: boolean): string[] | null {
  const announcement = ANNOUNCEMENTS.find(start => text.startsWith(start));
  const data = text.slice(announcement?.length);

  if (/^\(\d{2,4}\)/.test(data)) {
    return data.split(/\((?=\d{2,4}\))/).map(element => element.replace(')', ''));
  }
  const linkPath = /^https?:\/\/\S+?\/01\/\d{8,14}((?:\/\d+\/[^/?#\s]+)+)/i.exec(data)?.[1];
  if (linkPath) {
    return [...linkPath.matchAll(/\/(\d+)\/([^/]+)/g)].map(([, id, value]) => id + value);
  }
  if (!announcement && !startsWithItemNumber(data)) return null;

  const elements = data.split(SEPARATOR).flatMap(splitFixed);
  // A keyboard has no key for the separator, so most scanner guns leave it out.
  const unsure = typed && !data.includes(SEPARATOR) && elements.some(mayBeTwo);
  return unsure ? [] : elements;
}

/** The batch as the heat and the serial as the plate. Null when the text is not GS1's at all. */
export function gs1Fields(text: string, typed: boolean): Field[] | null {
  const elements = elementsOf(text, typed);
  return elements && elements.map(element => [NAMES[element.slice(0, 2)] ?? '', element.slice(2)]);
}
