import type { LucideIcon } from 'lucide-react-native';
import { createContext, useContext, type ReactNode } from 'react';

export interface Question {
  title: string;
  message?: string;
  accept: string;
  /** Defaults to Cancel. Null makes the sheet a plain message with one button. */
  decline?: string | null;
  /** Shows a warning sign, and makes declining the main button. */
  risky?: boolean;
}

export interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
  icon?: LucideIcon;
}

export interface Menu<Value> {
  title: string;
  choices: Choice<Value>[];
  selected?: Value;
}

export interface Prompt {
  title: string;
  message?: string;
  label: string;
  accept: string;
  /** Shown when the field is left empty. */
  whenEmpty?: string;
  /** The sheet closes once this resolves. If it rejects, the sheet shows why and keeps the text. */
  onSubmit(text: string): Promise<unknown>;
}

export interface Overlay {
  toast(message: string): void;
  /** Resolves with what its content passes to `close`, or undefined when it is dismissed. */
  sheet<Result>(
    title: string,
    content: (close: (result?: Result) => void) => ReactNode,
  ): Promise<Result | undefined>;
  confirm(question: Question): Promise<boolean>;
  choose<Value>(menu: Menu<Value>): Promise<Value | undefined>;
  /** Asks for a reason or a comment. Resolves true once it was submitted. */
  ask(prompt: Prompt): Promise<boolean>;
}

export const SheetsContext = createContext<Overlay | null>(null);

/** Toasts and bottom sheets, in place of system alerts. */
export function useSheets(): Overlay {
  const overlay = useContext(SheetsContext);
  if (!overlay) throw new Error('useSheets needs an OverlayHost above it.');
  return overlay;
}
