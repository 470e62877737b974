export const LONGEST_PART_NO = 60;

/** Two spellings with one key are one part, as they are in the store. */
export const partKey = (partNo: string) => partNo.normalize('NFKC').trim().toUpperCase();

const CAPTION =
  /^(part ?(no|number|name)?|p\/n|pos|mark|item|零件号|件号|图号) ?(\.? ?[:#=]|\. ) ?/i;
const QUANTITY =
  /(^|[ ,(])([x×*] ?\d+|\d+ ?([x×件个]|pcs?|off|ea|stk)\.?|(qty|quantity|数量)\.? ?[:=]? ?\d+)(\)|(?=[ ,]|$))/gi;
const MEASURE =
  /(^|[ ,])(([øφ⌀δ]|(t|thk|r|d) ?[=:]) ?[\d.,]+( ?mm)?|[\d.,]+ ?(mm|kg|°|"))(?=[ ,]|$)/gi;
const NOTE =
  /^(draft|sample|copy|demo|trial|preliminary|confidential|top|bottom|up|down|scrap|remnant)\b/i;

/** What is left of a text without its caption, quantity and measures. */
export const stripped = (line: string) =>
  line
    .normalize('NFKC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .replace(CAPTION, '')
    .replace(QUANTITY, '')
    .replace(MEASURE, '')
    .replace(/^[ ,]+|[ ,]+$/g, '');

/** How much a text looks like a part number, from 0 (not at all) to 3. */
export function likeness(text: string): number {
  const words = text.split(' ').length;
  if (text.length > LONGEST_PART_NO || words > 2 || NOTE.test(text)) return 0;
  const [hasDigit, hasLetter] = [/\d/.test(text), /\p{L}/u.test(text)];
  if (hasDigit) return hasLetter || /\d{3}|\d-\d/.test(text) ? 3 : 1;
  return hasLetter && words === 1 && !/[.:@!]/.test(text) ? 2 : 0;
}
