import { type Box, boundsOf, middleOf } from '../geometry';
import type { Line } from '../page';
import { median, share } from '../statistics';
import { wordCount } from '../text';
import { type Band, isLine, type Item, itemsOf } from './bands';

/** Rows of cells. A cell holds its items from the top down. */
export type Grid = Item[][][];

const OWN_SEPARATOR = /\S(?: [-–—=] |: |：)\S/u;

const rulesAcross = (rules: Box[], x: number): number[] =>
  rules.filter((rule) => rule.left < x + 2 && rule.right > x - 2).map((rule) => rule.top);

/** The lines that have blank space above them. */
const blockStarts = (lines: Line[]): Line[] =>
  [...lines]
    .sort((a, b) => a.baseline - b.baseline)
    .filter((line, i, all) => i === 0 || line.baseline - all[i - 1]!.baseline > line.size * 1.55);

function shareLevelWith(lines: Line[], others: Line[]): number {
  const levels = new Set(others.map((line) => Math.round(line.baseline)));
  return share(lines, (line) => [-1, 0, 1].some((step) => levels.has(Math.round(line.baseline) + step)));
}

/** Whether the two sides of a gutter are read across, as rows, and not one after the other. */
export function looksLikeTable(before: Line[], after: Line[], rules: Box[], x: number): boolean {
  if (before.length < 2 || after.length < 2) return false;
  const both = (test: (line: Line) => boolean, least: number): boolean =>
    share(before, test) >= least && share(after, test) >= least;
  if (both((line) => line.marker !== null, 0.3) || both((line) => OWN_SEPARATOR.test(line.text), 0.4))
    return false;

  const { top, bottom } = boundsOf([...before, ...after]);
  const ruled = new Set(
    rulesAcross(rules, x)
      .filter((y) => y > top && y < bottom)
      .map((y) => Math.round(y / 4)),
  );
  if (ruled.size >= 2 && ruled.size >= before.length / 8) return true;

  const starts = blockStarts(before);
  const isProse = share(before, (line) => wordCount(line.text) >= 5) > 0.5;
  if (isProse) return starts.length >= 3 && shareLevelWith(starts, blockStarts(after)) >= 0.75;
  return Math.max(shareLevelWith(before, after), shareLevelWith(after, before)) >= 0.6;
}

/** Where each column ends. Only full rows count, since a heading among them may span columns. */
function columnEdges(bands: Band[]): number[] {
  const edges: number[] = [];
  const items = itemsOf(bands.filter((band) => band.items.length > 1));
  for (const item of items.sort((a, b) => a.left - b.left)) {
    if (item.left > (edges.at(-1) ?? -Infinity)) edges.push(item.right);
    else edges[edges.length - 1] = Math.max(edges.at(-1)!, item.right);
  }
  return edges;
}

function splitWhere(bands: Band[], startsRow: (band: Band, above: Band) => boolean): Band[][] {
  const rows: Band[][] = [];
  bands.forEach((band, index) => {
    if (index === 0 || startsRow(band, bands[index - 1]!)) rows.push([band]);
    else rows.at(-1)!.push(band);
  });
  return rows;
}

/** Sorts the bands along a gutter into rows and cells. Trailing bands that are no rows are left over. */
export function gridOf(candidates: Band[], rules: Box[], x: number): { grid: Grid; bandCount: number } {
  const size = median(
    itemsOf(candidates)
      .filter(isLine)
      .map((line) => line.size),
  );
  const gapAbove = (band: Band, above: Band): number => band.top - above.bottom;
  let bandCount = candidates.findLastIndex((band) => band.items.some((item) => item.left > x)) + 1;
  while (
    candidates[bandCount] &&
    gapAbove(candidates[bandCount]!, candidates[bandCount - 1]!) < size * 0.95
  ) {
    bandCount++;
  }
  const bands = candidates.slice(0, bandCount);

  const found = columnEdges(bands);
  const edges = found.length > 1 ? found : [x, Infinity];
  const columnOf = (item: Item): number => {
    const column = edges.findIndex((edge) => item.left < edge);
    return column < 0 ? edges.length - 1 : column;
  };
  const opensRow = (band: Band): boolean => columnOf(band.items[0]!) === 0;
  const ruleLevels = rulesAcross(rules, x);
  const isRuledOff = (band: Band, above: Band): boolean =>
    ruleLevels.some((y) => y > above.bottom && y < band.top);
  const tightest = bands.slice(1).reduce((gap, band, i) => Math.min(gap, gapAbove(band, bands[i]!)), size);
  const isSetOff = (band: Band, above: Band): boolean =>
    gapAbove(band, above) > Math.max(tightest, size * 0.65) + size * 0.2;

  // Rules or spacing mark the rows if they part most of them. Otherwise each first cell starts one.
  const partsRows = (rows: Band[][]): boolean =>
    rows.length >= 2 && rows.every((row) => row.filter(opensRow).length <= (rows.length > 3 ? 4 : 2));
  const rows =
    [splitWhere(bands, isRuledOff), splitWhere(bands, isSetOff)].find(partsRows) ??
    splitWhere(bands, (band, above) => opensRow(band) && (band.items.length > 1 || isSetOff(band, above)));

  const grid: Grid = [];
  for (const row of rows) {
    if (grid.length === 0 || row.some(opensRow)) grid.push(edges.map(() => []));
    const items = row.flatMap((band) =>
      [...band.items].sort((a, b) => Math.round((middleOf(a) - middleOf(b)) / size)),
    );
    for (const item of items) grid.at(-1)![columnOf(item)]!.push(item);
  }
  return { grid, bandCount };
}
