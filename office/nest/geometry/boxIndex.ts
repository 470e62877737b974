import Flatbush from 'flatbush';
import type { Box, Point } from '@core/drawing/types';
import { InputError } from '../../csv';

/** Real drawings give a few hits a search. Thousands would take hours to work through. */
const HITS_PER_SEARCH = 40;
const SPARE_HITS = 2_000_000;

export const tooTangled = () =>
  new InputError('Too many lines lie on top of each other to tell the parts apart.');

/** Finds things by where they are. */
export class BoxIndex<Item> {
  private readonly tree?: Flatbush;
  private allowance = SPARE_HITS;

  constructor(
    private readonly items: Item[],
    boxOf: (item: Item) => Box,
  ) {
    if (items.length === 0) return;
    this.tree = new Flatbush(items.length);
    for (const item of items) {
      const { minX, minY, maxX, maxY } = boxOf(item);
      this.tree.add(minX, minY, maxX, maxY);
    }
    this.tree.finish();
  }

  overlapping({ minX, minY, maxX, maxY }: Box): Item[] {
    const hits = this.tree?.search(minX, minY, maxX, maxY) ?? [];
    this.allowance += HITS_PER_SEARCH - hits.length;
    if (this.allowance < 0) throw tooTangled();
    return hits.map(at => this.items[at]);
  }

  around({ x, y }: Point, reach = 0): Item[] {
    return this.overlapping({ minX: x - reach, minY: y - reach, maxX: x + reach, maxY: y + reach });
  }
}
