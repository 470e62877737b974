/** Rounded for one piece, so that the same pieces weigh the same however they are batched. */
export const milligrams = (kg: number, qty = 1) => Math.round(kg * 1e6) * qty;
export const micrometres = (mm: number, qty: number) => Math.round(mm * 1e3) * qty;

export const sumBy = <Item>(items: Item[], amountOf: (item: Item) => number) =>
  items.reduce((sum, item) => sum + amountOf(item), 0);

/** Adds the amounts that are set. If there are items and none is set, neither is the sum. */
export function sumOfSet<Item>(items: Item[], amountOf: (item: Item) => number | null) {
  const noneSet = items.length > 0 && items.every(item => amountOf(item) === null);
  return noneSet ? null : sumBy(items, item => amountOf(item) ?? 0);
}

/** Groups items by name, ignoring letter case and character width. A group keeps its first spelling. */
export function groupByName<Item>(items: Item[], getName: (item: Item) => string | null) {
  const groups = new Map<string, { id: string; name: string | null; members: Item[] }>();
  for (const item of items) {
    const name = getName(item);
    const id = name?.normalize('NFKC').toLowerCase() ?? '';
    const group = groups.get(id) ?? { id, name, members: [] };
    group.members.push(item);
    groups.set(id, group);
  }
  return [...groups.values()];
}
