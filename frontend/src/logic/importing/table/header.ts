import { countOf } from '../../common/counting';
import { columnRoleOf, namesColumns } from '../headings';

const MAX_TITLE_ROWS = 10;

/** Where the table starts, below any titles, and whether it starts with a header. */
export function findStart(top: string[][]): { start: number; headed: boolean } {
  const filled = top.map((cells) => countOf(cells, Boolean));
  const first = Math.max(
    filled.findIndex((count) => count >= 2),
    0,
  );
  if (first <= MAX_TITLE_ROWS && namesColumns(top[first] ?? []) && !recurs(top.slice(first)))
    return { start: first, headed: true };
  // A title that holds the delimiter looks like a card, so a header below one must be beyond doubt.
  const lower = top.slice(0, MAX_TITLE_ROWS).findIndex((cells, index) => {
    const roles = cells.map(columnRoleOf);
    const plain = roles.includes('front') && roles.includes('back');
    return index > first && namesColumns(cells) && (filled[index - 1] === 0 || (plain && index <= first + 2));
  });
  if (lower >= 0) return { start: lower, headed: true };
  if (standsOut(top.slice(first))) return { start: first, headed: true };
  // With no header, a lone cell is a title only if a blank row sets it off. Otherwise it lacks its back.
  return { start: first <= MAX_TITLE_ROWS ? filled.slice(0, first).lastIndexOf(0) + 1 : 0, headed: false };
}

/** Whether the first row's names come again beside other words, as "English,Spanish" does in a translator's export. */
function recurs([first = [], ...rest]: string[][]): boolean {
  return rest.some((cells) => {
    const same = countOf(first, (name, column) => name && name === cells[column]);
    return same >= 2 && same < countOf(first, Boolean);
  });
}

/** A header in words that we don't know: short labels, one of them unlike every cell below it. */
function standsOut([first = [], ...rest]: string[][]): boolean {
  const body = rest.filter((cells) => cells.some(Boolean));
  if (body.length < 3 || !first.every((cell) => /^[^\d?？!]{0,30}$/.test(cell))) return false;
  const capitalised = (cell: string): boolean => cell.charAt(0) !== cell.charAt(0).toLowerCase();
  const small = (cell: string): boolean => cell.charAt(0) !== cell.charAt(0).toUpperCase();
  const heads = (holds: (cell: string) => boolean): boolean =>
    first.some((_, column) => body.every((cells) => holds(cells[column] ?? '')));
  return (
    ((body.length >= 5 || first.length > 2) && heads((cell) => /^\d[\d.,/: -]*$/.test(cell))) ||
    (first.every((cell) => !cell.includes(' ')) && heads((cell) => /[?？]$/.test(cell))) ||
    (first.every((cell) => cell.length > 2 && capitalised(cell)) &&
      heads(small) &&
      !body.some((cells) => cells.every(capitalised)))
  );
}
