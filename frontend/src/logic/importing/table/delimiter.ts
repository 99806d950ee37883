import { unwatched } from '../../common/checkpoint';
import { bestOf, shareOf, tally } from '../../common/counting';
import { namesColumns } from '../headings';
import { dialectOf, readRows } from './rows';

/** A head start for the characters that card text holds least often. */
const RARITY = { '\t': 0.7, '|': 0.06, ';': 0.03, ',': 0 };
/** Rows that all split evenly score 1.5. Below this, the commas may be those of ordinary sentences. */
const CONVINCING = 1.15;

export type DelimiterGuess = { delimiter: string; score: number; convincing: boolean };

export async function guessDelimiter(sample: string): Promise<DelimiterGuess> {
  const guesses: DelimiterGuess[] = [];
  for (const [delimiter, rarity] of Object.entries(RARITY)) {
    if (!sample.includes(delimiter)) continue;
    const rows = await readRows(sample, dialectOf(sample, sample, delimiter), unwatched);
    const score = fitOf(rows, delimiter, rarity);
    guesses.push({ delimiter, score, convincing: score >= CONVINCING });
  }
  return bestOf(guesses) ?? { delimiter: ',', score: 0, convincing: false };
}

function fitOf(allRows: string[][], delimiter: string, rarity: number): number {
  const rows = allRows.filter((cells) => cells.length > 1 || cells[0]?.trim());
  const split = rows.filter((cells) => cells.slice(1).some((cell) => cell.trim()));
  const evenRows = tally(split.map((cells) => cells.length))[0]?.[1] ?? 0;
  const headed = rows.slice(0, 10).some((cells) => namesColumns(cells.map((cell) => cell.trim())));
  const inProse = ',;'.includes(delimiter) ? shareOf(rows, (cells) => cells[1]?.startsWith(' ')) : 0;
  const cutsQuotes =
    delimiter === '\t'
      ? 0
      : shareOf(rows, (cells) => cells.some((cell) => /^[^"]*[,;|\t]"|"[,;|\t][^" ]*$/.test(cell)));
  const splitShare = split.length / Math.max(rows.length, 1);
  return (
    splitShare * (1 + rarity) +
    (0.5 * evenRows) / Math.max(rows.length, 1) +
    (headed ? 1 : 0) -
    0.4 * inProse -
    0.5 * cutsQuotes
  );
}
