import { type Box, boundsOf, widthOf } from '../geometry';
import { median } from '../statistics';
import { type Band, bandsOf, isLine, type Item, itemsOf } from './bands';
import { type Grid, gridOf, looksLikeTable } from './tables';

/** A column's items from the top down, or a table. */
export type Flow = { items: Item[] } | { grid: Grid };

/** A blank strip at `x` that runs through the bands from `first` up to `end`. */
type Gutter = { x: number; first: number; end: number; weight: number };

const PROBES = 240;
const MAX_DEPTH = 24;

const weightOf = (item: Item): number => (isLine(item) ? Math.min(item.text.length, 40) + 10 : 10);

/** The gutter that has the most on both of its sides. */
function bestGutter(bands: Band[]): Gutter | null {
  const items = itemsOf(bands);
  const bounds = boundsOf(items);
  const clearance = median(items.filter(isLine).map((line) => line.size)) * 0.3;
  let best: Gutter | null = null;
  for (let probe = 1; probe < PROBES; probe++) {
    const x = bounds.left + (widthOf(bounds) * probe) / PROBES;
    let [first, before, after] = [0, 0, 0];
    for (let index = 0; index <= bands.length; index++) {
      const band = bands[index];
      if (band?.items.every((item) => item.right < x - clearance || item.left > x + clearance)) {
        for (const item of band.items) {
          if (item.left > x) after += weightOf(item);
          else before += weightOf(item);
        }
        continue;
      }
      const weight = Math.min(before, after);
      if (weight > (best?.weight ?? 0) && standSideBySide(bands.slice(first, index), x)) {
        best = { x, first, end: index, weight };
      }
      [first, before, after] = [index + 1, 0, 0];
    }
  }
  return best;
}

function sidesOf(bands: Band[], x: number): [Item[], Item[]] {
  const items = itemsOf(bands);
  return [items.filter((item) => item.left < x), items.filter((item) => item.left > x)];
}

/** One wide space in a line is no gutter, and nor is a centred line above a short one. */
function standSideBySide(bands: Band[], x: number): boolean {
  const [before, after] = sidesOf(bands, x);
  const [a, b] = [boundsOf(before), boundsOf(after)];
  const hasFigure = ![...before, ...after].every(isLine);
  return a.top < b.bottom && b.top < a.bottom && (hasFigure || after.length > 1);
}

/** Cuts a page at its gutters until only single columns and tables are left. */
export function flowsOf(items: Item[], rules: Box[], depth = 0): Flow[] {
  if (items.length === 0) return [];
  const bands = bandsOf(items);
  const gutter = depth < MAX_DEPTH ? bestGutter(bands) : null;
  if (!gutter) return [{ items: itemsOf(bands) }];

  const within = (part: Item[]): Flow[] => flowsOf(part, rules, depth + 1);
  const around = (first: number, end: number, middle: Flow[]): Flow[] => [
    ...within(itemsOf(bands.slice(0, first))),
    ...middle,
    ...within(itemsOf(bands.slice(end))),
  ];
  const parted = bands.slice(gutter.first, gutter.end);
  const [before, after] = sidesOf(parted, gutter.x);
  // A heading above both sides may be too short to cross the gutter.
  const opening = parted.findIndex((band) => band.items.some((item) => item.left > gutter.x));
  if (looksLikeTable(before.filter(isLine), after.filter(isLine), rules, gutter.x)) {
    const { grid, bandCount } = gridOf(parted.slice(opening), rules, gutter.x);
    const first = gutter.first + opening;
    return around(first, first + bandCount, [{ grid }]);
  }
  return around(gutter.first, gutter.end, [...within(before), ...within(after)]);
}
