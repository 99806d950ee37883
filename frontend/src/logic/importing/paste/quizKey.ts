import { roleOf } from '../headings';
import type { Line } from './lines';

export type KeyEntry = { number: number; answer: string };

/** Letters on one line or many: "1-B, 2-C", "1. b 2. a", "| 1 | B |". */
const LETTERS = /^(?:[\s|,;]{0,4}\d{1,6}[\s|.):–—→-]{0,4}\(?[a-h]\b\)?\.?){1,200}[\s|,;]{0,4}$/i;
const DECORATION = /[\u2190-\u2bff\ud800-\udfff\ufe0f]|\b(sheet|clave de|quiz)\b/gi;

/** "Answers" or "Answer key" above a numbered list or a table. */
export function isKeyHeading(line: Line, next: Line | undefined): boolean {
  // "Answer: A" and "Answer: 12" are made of heading words too.
  if (line.text.length > 40 || line.number !== null || !next || /[:：] ?[\w①-⑤]/.test(line.text))
    return false;
  if (next.number === null && !/^(\||[A-Za-z]{0,8} ?\d)/.test(next.text)) return false;
  const words = line.text
    .replace(DECORATION, '')
    .replace(/\bkey\b/i, 'answers')
    .trim();
  return (
    words.length > 1 && roleOf(words) === 'back' && (line.afterGap || line.heading || /[:：]$/.test(words))
  );
}

/** The entries of a line of a key, if it is all letters, is "1: Lima" or a table's row, or runs "1. Lima 2. Havana". Otherwise none. */
export function keyEntriesIn(text: string): KeyEntry[] {
  if (LETTERS.test(text)) {
    return [...text.matchAll(/(\d+)\W*([a-h])/gi)].map(([, number, answer = '']) => ({
      number: Number(number),
      answer,
    }));
  }
  const [, number, cells] = /^\|? ?(\d{1,6})\.? *[|:–—→-] (.+?)\|?$/.exec(text) ?? [];
  if (cells) return [{ number: Number(number), answer: cells.trim().replace(/ *\| */g, '\n') }];
  const [before, ...pieces] = text.split(/(?:^|[,;]? )(\d{1,6})[.)] /);
  const entries = pieces.flatMap((number, index) =>
    index % 2 === 0 ? [{ number: Number(number), answer: pieces[index + 1] ?? '' }] : [],
  );
  const counts = entries.every(({ number }, index) => number === index + 1);
  return before === '' && entries.length > 1 && counts ? entries : [];
}
