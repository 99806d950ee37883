import type { Checkpoint } from '../../common/checkpoint';
import { countOf, shareOf } from '../counting';
import { columnRoleOf, namesColumns } from '../headings';
import { eachPaced, stage } from '../pacing';
import { sampleOf } from '../text';
import { guessDelimiter } from './delimiter';
import { readPreamble } from './preamble';
import { dialectOf, readRows } from './rows';

export type Table = {
  /** Trimmed cells, without blank rows and titles. The first row may name the columns. */
  rows: string[][];
  firstRowIsHeader: boolean;
  /** Names from outside the rows. */
  declaredNames: string[];
  /** Columns that hold no card text, each with what it holds. */
  reserved: Map<number, string>;
  markup: 'none' | 'ankiText' | 'ankiHtml';
  delimiter: string;
};

/** How many rows are looked at to tell what the columns hold. */
export const SAMPLE_ROWS = 200;
const MAX_TITLE_ROWS = 10;

/** Reads tidy CSV or TSV text. A delimiter that the text declares outranks the one given. */
export async function readTable(text: string, checkpoint: Checkpoint, given?: string): Promise<Table> {
  const preamble = readPreamble(text);
  const body = text.slice(preamble.length);
  const sample = sampleOf(body);
  const delimiter = preamble.delimiter ?? given ?? (await guessDelimiter(sample)).delimiter;
  const rawRows = await readRows(body, dialectOf(body, sample, delimiter), stage(checkpoint, 0, 70));

  const top = rawRows.slice(0, SAMPLE_ROWS).map(trimmed);
  const { start, headed } = preamble.fromAnki ? { start: 0, headed: false } : findStart(top);
  const width =
    ',;'.includes(delimiter) && !preamble.fromAnki
      ? intendedWidth(rawRows.slice(start, SAMPLE_ROWS), headed)
      : Infinity;
  const aligned = delimiter === '\t' && !headed && !preamble.fromAnki && isAlignedByTabs(top);
  const rows: string[][] = [];
  await eachPaced(rawRows, stage(checkpoint, 70, 100), (cells, index) => {
    const row = trimmed(cells.length > width ? rejoin(cells, width, delimiter) : cells);
    if (index >= start && row.some(Boolean)) rows.push(aligned ? row.filter(Boolean) : row);
  });
  return {
    rows,
    firstRowIsHeader: headed,
    declaredNames: trimmed(preamble.columns?.split(delimiter) ?? []),
    reserved: preamble.reserved,
    markup: preamble.html ? 'ankiHtml' : preamble.fromAnki ? 'ankiText' : 'none',
    delimiter,
  };
}

function trimmed(cells: string[]): string[] {
  return cells.map((cell) => cell.trim());
}

/** Where the table starts, below any titles, and whether it starts with a header. */
function findStart(top: string[][]): { start: number; headed: boolean } {
  const filled = top.map((cells) => countOf(cells, Boolean));
  const first = Math.max(
    filled.findIndex((count) => count >= 2),
    0,
  );
  // A title that holds the delimiter looks like a card, so a header below one must be beyond doubt.
  const lower = top.slice(0, MAX_TITLE_ROWS).findIndex((cells, index) => {
    const roles = cells.map(columnRoleOf);
    const plain = roles.includes('front') && roles.includes('back');
    return index > first && namesColumns(cells) && (filled[index - 1] === 0 || (plain && index <= first + 2));
  });
  if (first <= MAX_TITLE_ROWS && namesColumns(top[first] ?? [])) return { start: first, headed: true };
  if (lower >= 0) return { start: lower, headed: true };
  if (labelsNumbers(top.slice(first))) return { start: first, headed: true };
  // With no header, a lone cell is a title only if a blank row sets it off. Otherwise it lacks its back.
  return { start: first <= MAX_TITLE_ROWS ? filled.slice(0, first).lastIndexOf(0) + 1 : 0, headed: false };
}

/** Whether the first row is all short labels, one of them over a column of numbers. */
function labelsNumbers([first = [], ...rest]: string[][]): boolean {
  const body = rest.filter((cells) => cells.some(Boolean));
  const overNumbers = (_: string, column: number): boolean =>
    body.every((cells) => /^[\d.,]+$/.test(cells[column] ?? ''));
  return body.length >= 5 && first.every((cell) => /^[^\d?]{0,30}$/.test(cell)) && first.some(overNumbers);
}

/** Whether pairs were lined up by hand, with more tabs after the short fronts. */
function isAlignedByTabs(top: string[][]): boolean {
  const pairs = top.filter((cells) => cells[0]);
  return (
    pairs.every((cells) => countOf(cells, Boolean) <= 2) &&
    pairs.some((cells) => !cells[1] && countOf(cells, Boolean) === 2)
  );
}

/** How many columns the writer meant. Typed by hand, "to speak, to talk" often lacks its quotes. */
function intendedWidth(rows: string[][], headed: boolean): number {
  if (headed) return rows[0]?.length ?? Infinity;
  const surplus = rows.flatMap((cells) => cells.slice(2)).filter(Boolean);
  const padded = shareOf(rows, (cells) => cells[1]?.startsWith(' ')) > 0.5;
  const reads = shareOf(surplus, (cell) => cell.startsWith(' ')) > 0.5;
  const mostlyPairs = shareOf(rows, (cells) => cells.length === 2) > (padded ? 0.2 : 0.9);
  return (reads && !padded) || mostlyPairs || surplus.length === 0 ? 2 : Infinity;
}

function rejoin(cells: string[], width: number, delimiter: string): string[] {
  const kept = [...cells];
  while (kept.length > width && !kept[kept.length - 1]?.trim()) kept.pop();
  // A delimiter with a space after it is punctuation, if the others give the right number of cells.
  const tight = kept
    .map((cell, index) => (index > 0 ? (cell.startsWith(' ') ? delimiter : '\0') : '') + cell)
    .join('')
    .split('\0');
  return tight.length === width
    ? tight
    : [...kept.slice(0, width - 1), kept.slice(width - 1).join(delimiter)];
}
