import type { Layer } from 'dxf';

/** What a line is for. A guide is drawn, and is part of no piece. */
export type Role = 'cut' | 'mark' | 'bend' | 'plate' | 'guide';

/** Held against a layer's name in lower case, with spaces between its words. The first match counts. */
const ROLES: [Role, RegExp][] = [
  ['bend', /\b(bend|fold|bieg)|折弯|折线/],
  ['mark', /\b(mark(s|er|ing|ings|ierung)?\b|etch|engrav|scrib|gravur)|标记|划线|打标|喷粉|刻/],
  ['plate', /^(raw )?(plate|sheet|stock|tafel)s?\b(?! metal)|板材|钢板|板框|母板/],
  [
    'guide',
    /\b(dims?|dimensions?|defpoints|cent(er|re) ?lines?|construction|annotations?|title ?block|tangent)\b|标注|中心线|图框/,
  ],
];

const BROKEN_LINE = /cent(er|re)|dash|hidden|phantom|divide/i;
const FROZEN = 1;

export function roleOf(layerName: string, layer: Layer = {}, ownLineType = 'BYLAYER'): Role {
  const words = layerName
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/\P{L}+/gu, ' ')
    .trim()
    .toLowerCase();
  const named = ROLES.find(([, pattern]) => pattern.test(words));
  if (named) return named[0];

  const { colorNumber = 0, flags = 0, lineTypeName = '' } = layer;
  const isSwitchedOff = colorNumber < 0 || (flags & FROZEN) !== 0;
  const lineType = /^bylayer$/i.test(ownLineType) ? lineTypeName : ownLineType;
  return isSwitchedOff || BROKEN_LINE.test(lineType) ? 'guide' : 'cut';
}
