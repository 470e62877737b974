import { z } from 'zod';

/** The marks that identify a plate. */
export const MARK_NAMES = ['plateId', 'heatNo'] as const;
export type MarkName = (typeof MARK_NAMES)[number];

export const LONGEST_MARK = 40;

/** A plate id or heat number as it is stored: what is stamped on steel has no case or width. */
const tidyMark = (text: string) =>
  text
    .normalize('NFKC')
    .replace(/\p{Pd}/gu, '-')
    .replace(/\s+/g, ' ')
    .trim()
    .toUpperCase();

/** `P-88213` and `p 88213` are one mark. `1-12` and `11-2` are two, so runs of digits stay apart. */
export const markKey = (text: string) => (tidyMark(text).match(/\p{L}|\p{N}+/gu) ?? []).join(' ');

export const sameMark = (one: string, other: string) => markKey(one) === markKey(other);

/** Each message is the key of the text that a form shows. */
export const mark = z
  .string()
  .overwrite(tidyMark)
  .min(1, 'required')
  .max(LONGEST_MARK, 'markTooLong')
  .regex(/^[\p{L}\p{N} ._/#*+()-]*$/u, 'notAMark')
  .regex(/[\p{L}\p{N}]/u, 'notAMark');
