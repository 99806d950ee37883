import { bestOf, countOf, tally } from '../../common/counting';
import type { Line } from './lines';
import { contentOf } from './pairs';
import {
  BRACKETS,
  COLON,
  DASH,
  MIXED,
  QUESTION_MARK,
  SCRIPT_CHANGE,
  SPACES,
  splitter,
  type Pair,
} from './separators';

/** `hits` is how many of the sample's lines it makes a card of. */
export type SeparatorFit = { separator: string; score: number; hits: number };

/** Below this, a separator is in too few lines, or is only punctuation. */
const MIN_SCORE = 0.36;
const MAX_RECORDS = 400;

export function guessSeparator(sample: string, lines: Line[]): SeparatorFit | undefined {
  const found = symbolRuns(lines.map(({ text }) => text).join('\n'));
  const separators = ['\t', DASH, COLON, ';', ',', SPACES, QUESTION_MARK, ...found];
  const fits = separators.map((separator) => fitOf(separator, separators, sample, lines));
  return bestOf(
    fits.filter(
      ({ separator, score, hits }) => score >= MIN_SCORE && (hits > 1 || !/^[^\s,;=|]+$/.test(separator)),
    ),
  );
}

/** What is common inside a side too, and so is a separator only if it splits nearly every line and nothing else does. */
export function looseSeparator(lines: Line[], fit: SeparatorFit | undefined): string | undefined {
  const texts = lines.filter((line) => !line.heading).map(({ text }) => text);
  if ((fit?.hits ?? 0) * 2 >= texts.length || fit?.separator === '\t') return undefined;
  return [MIXED, BRACKETS, SCRIPT_CHANGE].find(
    (separator) => countOf(texts, splitter(separator)) >= Math.max((texts.length - 1) * 0.9, 3),
  );
}

function fitOf(separator: string, all: string[], sample: string, lines: Line[]): SeparatorFit {
  const rivals = separator === '\t' ? [] : all.filter((other) => !overlaps(separator, other));
  const cardBreak = guessCardBreak(sample, separator);
  const body = lines.filter((line) => contentOf(line, separator, true));
  const records =
    cardBreak === null
      ? body.map((line) => contentOf(line, separator, separator !== '\t'))
      : piecesOf(sample, cardBreak).slice(0, MAX_RECORDS);

  const weights = records.map((text) => {
    const pair = splitter(separator)(text);
    if (!pair?.front || !pair.back) return 0;
    // Of two sound separators in a line, the first is likelier the one.
    const comesSecond = rivals.some((rival) => {
      const earlier = splitter(rival)(text);
      return (
        earlier?.front && earlier.front.length < pair.front.length && weightOf(rival, text, earlier) >= 1
      );
    });
    return weightOf(separator, text, pair) * (comesSecond ? 0.5 : 1);
  });

  const hits = countOf(weights, Boolean);
  // A title is not a row that failed to split, nor is anything around a list.
  const isList =
    cardBreak === null && countOf(body, (line, index) => line.marker && weights[index]) * 2 > hits;
  const rows = isList ? countOf(body, (line) => line.marker && line.indent === 0) : records.length - 1;
  const total = weights.reduce((sum, weight) => sum + weight, 0);
  return { separator, hits, score: total / (Math.max(rows, hits) + 0.7) };
}

/** How strongly finding a separator in a line says that the line is a card. From 1 up, it is rare in a term. */
function weightOf(separator: string, text: string, { front, back }: Pair): number {
  if (separator === '\t') return 5;
  if (front.length > 300) return 0;
  if (separator === DASH || separator === COLON) return 1.2;
  if (separator === QUESTION_MARK) return 0.8;
  if (separator === SPACES) return front.endsWith('.') ? 0 : 0.75;
  if (separator === ',' || separator === ';') {
    const rarity = separator === ';' ? 0.05 : 0;
    if (/\d$/.test(front) && /^\d/.test(back)) return 0.75 + rarity;
    if (!/^(. |，)/.test(text.slice(front.length, front.length + 2))) return 1 + rarity;
    return /[.!?。]$/.test(back) && !front.endsWith('?') ? 0 : 0.65 + rarity;
  }
  const symbols = separator.trim();
  const isSpaced = symbols !== separator;
  if (isSpaced && (symbols.length > 1 || symbols === '|')) return 2;
  if (/[|=→⇒↔➔＝｜~§]/.test(symbols)) return isSpaced ? 1.15 : 1;
  return symbols.length > 1 ? 0.9 : 0.6;
}

/** The text between cards, where that is not a line break: splitting at it finds clearly more cards. */
export function guessCardBreak(sample: string, separator: string): string | null {
  const split = splitter(separator);
  const isCard = (piece: string): boolean => Boolean(split(piece)?.back);
  const lines = piecesOf(sample, '\n');
  const lineHits = countOf(lines, isCard);
  if (lineHits === 0) return null;
  // Where every line is already a card, a few more pieces only show that definitions have punctuation.
  const clearlyMore =
    lineHits > 1 && lineHits === lines.length ? lineHits * 2 + 1 : lineHits * (separator === '\t' ? 1.2 : 2);

  const candidates = [
    ';',
    ...symbolRuns(sample).filter((run) => run.trim().length > 1 || /[|~§#@]/.test(run)),
  ]
    .filter((cardBreak) => cardBreak.trim() !== separator.trim() && !separator.includes(cardBreak))
    .map((cardBreak) => {
      const pieces = piecesOf(sample, cardBreak);
      const hits = countOf(pieces, isCard);
      const endings = countOf(lines, (line) => line.trimEnd().endsWith(cardBreak.trim()));
      const endsEveryCard = endings >= Math.max(lineHits - 1, 2) && hits >= lineHits;
      return {
        cardBreak,
        score: (hits >= clearlyMore || endsEveryCard) && hits * 2 >= pieces.length ? hits : 0,
      };
    });
  return bestOf(candidates.filter(({ score }) => score > 1))?.cardBreak ?? null;
}

/** The commonest runs of symbols in a text, with their spaces: Quizlet lets its users make up separators. */
function symbolRuns(text: string): string[] {
  const runs = text.match(/ ?(?:<[a-z]{1,4}>|[-#$%&*+/:;<=>@\\^_|~→⇒↔➔＝｜§]{1,80}) ?/g) ?? [];
  return tally(runs.map((run) => (run.startsWith(' ') === run.endsWith(' ') ? run : run.trim())))
    .map(([run]) => run)
    .filter((run) => !/^( -{1,2} | ?; ?| : |:\/\/|>|>?<\/?)$/.test(run))
    .slice(0, 5);
}

function overlaps(one: string, other: string): boolean {
  return one.includes(other.trim() || other) || other.includes(one.trim() || one);
}

function piecesOf(text: string, cardBreak: string): string[] {
  return text.split(cardBreak).filter((piece) => piece.trim());
}
