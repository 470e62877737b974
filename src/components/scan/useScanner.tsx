import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { Scanner, type ScannerProps } from './Scanner';

interface ScanRequest extends Omit<ScannerProps, 'onDone'> {
  resolve(result: string | null): void;
  /** Undefined while the scanner is open. */
  result?: string | null;
}

/** Returns `scanCode`, and the `scanner` element that the screen must render for it. */
export function useScanner() {
  const [request, setRequest] = useState<ScanRequest | null>(null);

  // An open modal holds the focus, so the promise resolves only after the scanner has unmounted.
  useEffect(() => {
    if (request?.result === undefined) return;
    const { resolve, result } = request;
    const frameId = requestAnimationFrame(() => resolve(result));
    return () => cancelAnimationFrame(frameId);
  }, [request]);

  /**
   * Resolves with the scanned text, or with null if the user closed the scanner. If `field` is
   * given, the scanner shows a text field with that label, whose text is returned like a scan.
   */
  function scanCode(title: string, field?: string): Promise<string | null> {
    Keyboard.dismiss();
    return new Promise(resolve => setRequest({ title, field, resolve }));
  }

  const scanner = request && request.result === undefined && (
    <Scanner
      title={request.title}
      field={request.field}
      onDone={result => setRequest({ ...request, result })}
    />
  );
  return { scanCode, scanner };
}
