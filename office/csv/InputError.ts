/** Something that the person at the keyboard can put right. Its message is all that they see. */
export class InputError extends Error {
  override name = 'InputError';
}

const LONGEST_QUOTE = 60;

/** Shows a file's text in a message, cut short and with no control characters for the terminal. */
export const quoted = (text: string) =>
  JSON.stringify(text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text);
