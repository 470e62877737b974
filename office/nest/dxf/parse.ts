import { isUtf8 } from 'node:buffer';
import { parseString, type Parsed } from 'dxf';
import iconv from 'iconv-lite';
import { decodeText, InputError } from '../../csv';

const HEAD_BYTES = 16_384;
const RECORDS_TO_MEND = /\n0\n(VERTEX|SPLINE|HATCH|DIMENSION)(?:\n[1-9]\d*\n.*)*/g;
const UNREAD_GEOMETRY = /(?<=\n0\n)(REGION|3DSOLID|BODY|MLINE|HELIX|ACAD_PROXY_ENTITY)(?=\n)/g;
const SPLINE_FRAME_FLAG = 16;
/** The lookbehind and the bounded `\r` keep matching linear on long runs of whitespace. */
const PADDED_LINE_BREAK = /(?:(?<![ \t])[ \t]+)?(?:\r{0,2}\n|\r)[ \t]*/g;

const headOf = (bytes: Uint8Array) =>
  Buffer.from(bytes.subarray(0, HEAD_BYTES)).toString('latin1').replaceAll('\0', '');

/** By content, since an extension proves nothing. DWG counts, so that its refusal can say so. */
export const isCadFile = (bytes: Uint8Array) =>
  /^(AutoCAD Binary DXF|AC10\d\d)|0[ \t]*[\r\n]+[ \t]*SECTION\s/.test(headOf(bytes));

function decode(bytes: Uint8Array): string {
  const page = /\$DWGCODEPAGE\s+3\s+(?:ANSI_|DOS)(\d+)/i.exec(headOf(bytes))?.[1];
  const encoding = `cp${page}`;
  // Many programs write UTF-8 whatever their header says.
  const isInPage = iconv.encodingExists(encoding) && !isUtf8(bytes) && !bytes.includes(0);
  return isInPage ? iconv.decode(Buffer.from(bytes), encoding) : decodeText(bytes);
}

/** Makes up for what the parser does not read: a vertex's flags, and a spline's fit points. */
function mend(record: string, type: string): string {
  const fields = [...record.matchAll(/\n(\d+)\n(.*)/g)];
  const valueOf = (wanted: string) => fields.find(([, code]) => code === wanted)?.[2];
  if (type === 'VERTEX') return Number(valueOf('70')) & SPLINE_FRAME_FLAG ? '' : record;
  if (type !== 'SPLINE') return '';
  if (valueOf('10')) return record;
  const asControlPoint: Record<string, string> = { 11: '10', 21: '20' };
  return fields
    .filter(([, code]) => code !== '40')
    .map(([, code, value]) => `\n${asControlPoint[code] ?? code}\n${value}`)
    .join('');
}

/** The parser accepts any text, so it would read a truncated or misaligned file in part. */
function checkStructure(text: string): void {
  const lastSectionEnd = text.lastIndexOf('\nENDSEC');
  const groupPattern = /-?\d+\n[^\n]*\n?/y;
  while (groupPattern.lastIndex < lastSectionEnd) {
    const offset = groupPattern.lastIndex;
    if (groupPattern.test(text)) continue;
    const lineNumber = text.slice(0, offset).split('\n').length;
    throw new InputError(`The DXF file is damaged at line ${lineNumber}.`);
  }
  if (lastSectionEnd < text.lastIndexOf('\nSECTION')) {
    throw new InputError('The DXF file is cut short.');
  }
}

export function parseDxf(bytes: Uint8Array): Parsed & { unread: string[] } {
  if (/^A(utoCAD|C10)/.test(headOf(bytes))) {
    throw new InputError('This is a DWG or binary DXF file. Save it as ASCII DXF.');
  }
  const text = decode(bytes).trim().replace(PADDED_LINE_BREAK, '\n');
  checkStructure(text);

  const unread = [...new Set(text.match(UNREAD_GEOMETRY))];
  try {
    return { ...parseString(text.replace(RECORDS_TO_MEND, mend)), unread };
  } catch (cause) {
    throw new InputError('The DXF file is damaged: its records are out of order.', { cause });
  }
}
