import { useState } from 'react';
import { Keyboard } from 'react-native';
import { Scanner, type ScannerProps } from './Scanner';

/** Gives `scan`, and the `scanner` that the screen must render for it. */
export function useScanner() {
  const [request, setRequest] = useState<ScannerProps | null>(null);

  /**
   * Resolves with a code's text, or with null when the user closed the scanner or will type. A
   * screen with no field of its own names one in `field`, and typed text comes back like a code.
   */
  function scan(title: string, field?: string): Promise<string | null> {
    Keyboard.dismiss();
    return new Promise(resolve => {
      const onDone = (text: string | null) => {
        setRequest(null);
        // The scanner must be gone before the screen can take the focus or show a sheet.
        requestAnimationFrame(() => resolve(text));
      };
      setRequest({ title, field, onDone });
    });
  }

  return { scan, scanner: request && <Scanner {...request} /> };
}
