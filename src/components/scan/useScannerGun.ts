import { useEffect, useRef } from 'react';
import type { TextInputProps } from 'react-native';

/** Longer than the delay between a gun's keystrokes, and shorter than a person's next tap. */
const IDLE_TIMEOUT_MS = 200;
/** Inside a line, a pause is more likely a stalled link, and submitting would truncate a value. */
const MID_LINE_TIMEOUT_MS = 1_500;

const insertLineBreaks = (text: string, lineEnds: number[]) =>
  [0, ...lineEnds].map((start, index) => text.slice(start, lineEnds[index])).join('\n');

/**
 * Collects a scanner gun's keystrokes in a single-line text field.
 *
 * A gun presses Enter after each line of a label and keeps typing. A native field changes its text
 * and focus asynchronously, so acting on each Enter would split lines between fields. `onSubmit` is
 * therefore called once, with all lines, when input has been idle after an Enter.
 */
export function useScannerGun(onSubmit: (text: string) => void) {
  const lineEnds = useRef<number[]>([]);
  const idleTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(idleTimer.current), []);

  /** Cancels the pending `onSubmit`, and returns `fieldText` with its line breaks restored. */
  function flushInput(fieldText: string): string {
    clearTimeout(idleTimer.current);
    const text = insertLineBreaks(fieldText, lineEnds.current).trim();
    lineEnds.current = [];
    return text;
  }

  function scheduleSubmit(fieldText: string, timeoutMs: number) {
    clearTimeout(idleTimer.current);
    idleTimer.current = setTimeout(() => onSubmit(flushInput(fieldText)), timeoutMs);
  }

  const inputProps = {
    // Both keep the focus on Enter: React Native reads the first, react-native-web the second.
    submitBehavior: 'submit',
    blurOnSubmit: false,
    onSubmitEditing({ nativeEvent: { text } }) {
      lineEnds.current.push(text.length);
      scheduleSubmit(text, IDLE_TIMEOUT_MS);
    },
    onChange({ nativeEvent: { text } }) {
      if (lineEnds.current.length > 0) scheduleSubmit(text, MID_LINE_TIMEOUT_MS);
    },
  } satisfies TextInputProps;

  return { inputProps, flushInput };
}
