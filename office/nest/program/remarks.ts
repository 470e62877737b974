import { MACHINE_TYPES, type MachineType } from '@core/dispatch/records';
import { MM_PER_UNIT, rounded, type PlateSize } from '../nest';

/** What a program's comments say of its job. */
export interface Remarks {
  material?: string;
  thickness?: number;
  plate?: PlateSize;
  processes: MachineType[];
}

const PART = /^(?:part(?:[ _]?(?:name|no\.?|number))?|零件(?:号|名称?)?) ?[:=：] ?(.*)/i;
const MATERIAL = /^material ?[:=] ?(.+)/i;
const THICKNESS = /^thickness ?[:=] ?(\d*[.,]?\d+) ?(mm|in|inch|")?$/i;
const SHEET =
  /^(?:sheet|plate)(?: size)? ?[:=] ?(\d+\.?\d*) ?[x×*] ?(\d+\.?\d*) ?(mm|in|inch|")?$/i;
const NAMES_A_FILE = /^(file|program)/i;

const PROCESSES = {
  plasma: /plasma|等离子/i,
  laser: /laser|激光/i,
  flame: /oxy.?fuel|\bflame\b|火焰/i,
};

/** SheetCam appends `[1]`, `[2]` and so on to the copies of one part. */
export const parsePartName = (comment: string) => PART.exec(comment)?.[1].replace(/ ?\[\d+]$/, '');

/** Lengths with no unit are in the program's own. */
export function readRemarks(comments: string[], mmPerUnit: number): Remarks {
  const first = (pattern: RegExp) =>
    comments.find(comment => pattern.test(comment))?.match(pattern);
  const mm = (length: string, unit?: string) => {
    const stated = unit && MM_PER_UNIT[/mm/i.test(unit) ? 'mm' : 'inch'];
    return rounded(Number(length.replace(',', '.')) * (stated || mmPerUnit));
  };
  const thickness = first(THICKNESS);
  const sheet = first(SHEET);
  const notes = comments.filter(comment => !PART.test(comment) && !NAMES_A_FILE.test(comment));
  return {
    material: first(MATERIAL)?.[1],
    thickness: thickness ? mm(thickness[1], thickness[2]) : undefined,
    plate: sheet ? { length: mm(sheet[1], sheet[3]), width: mm(sheet[2], sheet[3]) } : undefined,
    processes: MACHINE_TYPES.filter(type => notes.some(note => PROCESSES[type].test(note))),
  };
}
