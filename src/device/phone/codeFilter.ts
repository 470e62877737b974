/** A label unseen for this long has left the picture. Shorter gaps are blur or a shaking hand. */
const OUT_OF_VIEW_MS = 1000;

/**
 * Makes a function that takes the texts read in each camera frame, and returns the one to act on,
 * once. A single frame can misread a scratched bar code, so two readings in a row must agree.
 */
export function createCodeFilter(): (texts: string[], now: number) => string | null {
  let previous = { texts: [] as string[], at: -Infinity };
  const reported = new Set<string>();

  return (texts, now) => {
    if (texts.length === 0) return null;
    const stillInView = now - previous.at <= OUT_OF_VIEW_MS;
    if (!stillInView) reported.clear();
    const agreed = stillInView ? texts.filter(text => previous.texts.includes(text)) : [];
    previous = { texts, at: now };

    // A mill's label often has several codes, and the longest holds the most fields.
    const [longest] = agreed.sort((a, b) => b.length - a.length);
    if (longest === undefined || reported.has(longest)) return null;
    agreed.forEach(text => reported.add(text));
    return longest;
  };
}
