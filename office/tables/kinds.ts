import type { Clock } from '@core/shop/time';

/** In an order in which each finds what it refers to. */
export const KINDS = [
  'company',
  'workshops',
  'stations',
  'machines',
  'employees',
  'users',
  'projects',
  'required-parts',
  'budgets',
  'money-entries',
  'attendance',
] as const;

export type Kind = (typeof KINDS)[number];

export interface Imported {
  added: number;
  changed: number;
  unchanged: number;
  /** Headers that name none of the kind's columns. */
  ignored: string[];
  /** For new users, to set their password. */
  links?: { email: string; link: string }[];
}

/** Checks the whole file, also against what is stored, before its first write. */
export type Importer = (bytes: Uint8Array, clock: Clock) => Promise<Imported>;
