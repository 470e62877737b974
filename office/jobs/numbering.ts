import type { Figure } from '../nest/geometry/figure';
import { squareUp } from '../nest/geometry/squareUp';
import { fitsOn } from '../nest/nest';
import type { GroupedPiece } from '../nest/shapes';
import type { ListedPart } from './partList';
import { likeness, LONGEST_PART_NO, partKey, stripped } from './partNumbers';

export interface NamedPiece extends GroupedPiece {
  partNo: string | null;
  /** Numbers that it carries but was not given: there are several, or the list lacks them. */
  unmatched: string[];
  /** Set where `partNo` is this name plus a generated suffix. */
  baseName?: string;
}

interface Context {
  jobNo: string;
  material: string;
  list: ListedPart[] | undefined;
  slack: number;
}

export function groupBy<Item, Key>(items: Item[], keyOf: (item: Item) => Key): Item[][] {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return [...groups.values()];
}

const distinct = (numbers: string[]) => groupBy(numbers, partKey).map(([first]) => first);
const byKind = (pieces: NamedPiece[]) => groupBy(pieces, piece => piece.kind);

/** The texts in a piece that look most like its number. */
function labelsOf({ texts, name }: GroupedPiece, material: string): string[] {
  const isMaterial = (word: string) => partKey(word) === partKey(material);
  const labels = texts.map(text =>
    stripped(text)
      .split(' ')
      .filter(word => !isMaterial(word))
      .join(' '),
  );
  // Beside a block's name, a bare "4" is a quantity.
  const best = labels.reduce((most, label) => Math.max(most, likeness(label)), name ? 2 : 1);
  return distinct(labels.filter(label => likeness(label) === best));
}

/** From the text inside each piece, else from its block or comment. */
function byOwnName(pieces: GroupedPiece[], { list, material }: Context): NamedPiece[] {
  const listed = new Map(list?.map(({ partNo }) => [partKey(partNo), partNo]));
  const onList = (texts: string[]) =>
    distinct(texts.flatMap(text => listed.get(partKey(text)) ?? []));
  const labels = pieces.map(piece => labelsOf(piece, material));
  // A name that also stands over a piece labelled otherwise is the nest's, not a part's.
  const overruled = new Set(
    pieces
      .filter(({ name = '' }, at) => labels[at].some(label => partKey(label) !== partKey(name)))
      .map(piece => piece.name),
  );

  return pieces.map((piece, at) => {
    const name = piece.name?.replace(/\p{Cc}/gu, '').slice(0, LONGEST_PART_NO);
    const names = name && !overruled.has(piece.name) ? [name] : [];
    const carried = labels[at].length > 0 ? labels[at] : names;
    const listedTexts = onList([...piece.texts, ...piece.texts.map(stripped), ...labels[at]]);
    const fromList = listedTexts.length > 0 ? listedTexts : onList(name ? [name] : []);
    const found = list ? fromList : carried;
    return found.length === 1
      ? { ...piece, partNo: found[0], unmatched: [] }
      : { ...piece, partNo: null, unmatched: found.length > 1 ? found : carried };
  });
}

/** CAM often labels one piece of each shape. Its twins take that number, if it is the only one. */
function shareAmongTwins(pieces: NamedPiece[]): void {
  for (const twins of byKind(pieces)) {
    const numbers = distinct(twins.flatMap(twin => twin.partNo ?? twin.unmatched));
    const named = twins.find(twin => twin.partNo);
    if (named && numbers.length === 1) twins.forEach(twin => (twin.partNo = named.partNo));
  }
}

function rowsThatFit(figure: Figure, rows: ListedPart[], slack: number): ListedPart[] {
  const size = squareUp(figure.outline);
  return rows.filter(({ length, width, area }) => {
    const checks: boolean[] = [];
    if (area) checks.push(Math.abs(area - figure.area) <= (figure.perimeter * slack) / 2);
    if (length && width) {
      checks.push(fitsOn(size, { length, width }, slack), fitsOn({ length, width }, size, slack));
    }
    return checks.length > 0 && checks.every(Boolean);
  });
}

/** A shape with no number takes a row's, if each is the only match of the other in count and size. */
function matchByFigures(pieces: NamedPiece[], list: ListedPart[], slack: number): void {
  const taken = new Set(pieces.map(piece => piece.partNo));
  const matches = byKind(pieces)
    .filter(twins => twins.every(twin => !twin.partNo))
    .map(twins => {
      const free = list.filter(row => row.qty === twins.length && !taken.has(row.partNo));
      return { twins, rows: rowsThatFit(twins[0].kind, free, slack) };
    });
  const claims = groupBy(
    matches.flatMap(match => match.rows),
    row => row,
  );
  const claimedOnce = new Set(claims.filter(rows => rows.length === 1).flat());
  for (const { twins, rows } of matches) {
    if (rows.length === 1 && claimedOnce.has(rows[0]))
      twins.forEach(twin => (twin.partNo = rows[0].partNo));
  }
}

/** NAME-1, NAME-2 and so on, from the largest shape down. */
function addSuffixes(baseName: string, pieces: NamedPiece[], usedKeys: Set<string>): void {
  let suffix = 1;
  for (const group of byKind(pieces).sort(([a], [b]) => b.kind.area - a.kind.area)) {
    while (usedKeys.has(partKey(`${baseName}-${suffix}`))) suffix++;
    for (const piece of group) {
      piece.partNo = `${baseName}-${suffix}`;
      piece.baseName = baseName;
    }
    suffix++;
  }
}

export const byPartNo = (pieces: NamedPiece[]) =>
  groupBy(
    pieces.filter(piece => piece.partNo),
    piece => partKey(piece.partNo!),
  );

/** Gives each piece its part number, or none where that would be a guess. */
export function numberPieces(grouped: GroupedPiece[], context: Context) {
  const { list, jobNo, slack } = context;
  const pieces = byOwnName(grouped, context);
  shareAmongTwins(pieces);
  if (list) matchByFigures(pieces, list, slack);

  const taken = new Set(pieces.map(piece => partKey(piece.partNo ?? '')));
  const suffixed: string[] = [];
  for (const namesakes of byPartNo(pieces).filter(group => byKind(group).length > 1)) {
    suffixed.push(namesakes[0].partNo!);
    addSuffixes(namesakes[0].partNo!, namesakes, taken);
  }
  if (!list && pieces.every(piece => !piece.partNo)) addSuffixes(jobNo, pieces, taken);
  return { pieces, suffixed };
}
