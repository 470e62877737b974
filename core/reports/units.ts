/** Rounded for one piece, so that the same pieces weigh the same however they are batched. */
export const milligrams = (kg: number, qty = 1) => Math.round(kg * 1e6) * qty;
export const micrometres = (mm: number, qty: number) => Math.round(mm * 1e3) * qty;

export const sumBy = <Item>(items: Item[], amountOf: (item: Item) => number) =>
  items.reduce((sum, item) => sum + amountOf(item), 0);
