/** Longer text is matched by its end, which keeps a long name's tokens few. */
const LONGEST_TOKEN = 20;

/** Drops what people type differently: letter case, full-width forms, spaces and punctuation. */
export const plain = (text: string) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');

/** Firestore has no substring search, so a record stores every piece of its texts. */
export function searchTokens(...texts: string[]): string[] {
  const tokens = new Set<string>();
  for (const text of texts) {
    const letters = [...plain(text)];
    letters.forEach((_, start) => {
      const last = Math.min(letters.length, start + LONGEST_TOKEN);
      for (let end = start + 1; end <= last; end++) tokens.add(letters.slice(start, end).join(''));
    });
  }
  return [...tokens];
}

/** The token that finds what was typed, for `array-contains`. Empty when nothing is searchable. */
export const searchToken = (typed: string) => [...plain(typed)].slice(-LONGEST_TOKEN).join('');
