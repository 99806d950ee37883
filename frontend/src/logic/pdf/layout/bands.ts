import { type Box, heightOf } from '../geometry';
import type { Figure, Line } from '../page';

export type Item = Line | Figure;

/** Items that stand side by side, from left to right. */
export type Band = { top: number; bottom: number; items: Item[] };

export const isLine = (item: Item): item is Line => 'text' in item;
export const itemsOf = (bands: Band[]): Item[] => bands.flatMap((band) => band.items);

/** Close-set lines overlap a little, so only an item's core counts. */
const inset = (box: Box): number => Math.min(heightOf(box) * 0.3, 6);

/** Cuts items into bands, from the top down. */
export function bandsOf(items: Item[]): Band[] {
  const bands: Band[] = [];
  for (const item of [...items].sort((a, b) => a.top + inset(a) - b.top - inset(b))) {
    const [top, bottom] = [item.top + inset(item), item.bottom - inset(item)];
    const last = bands.at(-1);
    if (last && top < last.bottom) {
      last.items.push(item);
      last.bottom = Math.max(last.bottom, bottom);
    } else bands.push({ top, bottom, items: [item] });
  }
  for (const band of bands) band.items.sort((a, b) => a.left - b.left);
  return bands;
}
