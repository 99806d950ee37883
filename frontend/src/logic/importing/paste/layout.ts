import { unwatched } from '../../common/checkpoint';
import { clozeNumbers } from '../anki/cloze';
import { countOf, shareOf } from '../../common/counting';
import { groupLines, looksLikeCards, setHeadingIn } from './alternating';
import { guessSeparator, looseSeparator, type SeparatorFit } from './guessSeparator';
import { readLines, type Line } from './lines';
import { isTableRule } from './markdownTable';
import { readQuiz, type Quiz } from './quiz';
import { splitter } from './separators';

/** How a pasted text sets its cards out. `lines` is the front on one line and the back on the next. */
export type Layout = { kind: 'pairs'; separator: string } | { kind: 'quiz' | 'table' | 'lines' };

const MAX_LINES = 400;
const JSON_LINE = /^[[\]{},\s]+$|^[[{\s]*"[^"]*" ?: ?["[{\d]/;

/** Null if no layout would give cards. */
export async function guessLayout(sample: string): Promise<Layout | null> {
  const lines = (await readLines(sample, unwatched)).slice(0, MAX_LINES);
  // JSON's commas and colons would pass for separators.
  if (shareOf(lines, ({ text }) => JSON_LINE.test(text)) > 0.6) return null;
  if (setHeadingIn(lines) >= 0) return { kind: 'lines' };
  const fit = guessSeparator(sample, lines);
  const quiz = await readQuiz(lines, unwatched);
  if (isTable(lines, quiz)) return { kind: 'table' };
  if (isQuiz(quiz, fit)) return { kind: 'quiz' };
  if (shareOf(lines, ({ text }) => clozeNumbers(text).length) > 0.5) {
    // A cloze needs no back, and its colons separate nothing.
    const isDelimiter =
      fit && (/^ ?[;|] ?$/.test(fit.separator) || (fit.separator === ',' && sample.includes('",')));
    return { kind: 'pairs', separator: isDelimiter ? fit.separator : '\t' };
  }
  const loose = looseSeparator(lines, fit);
  if (loose) return { kind: 'pairs', separator: loose };
  if (alternates(lines, fit)) return { kind: 'lines' };
  return fit ? { kind: 'pairs', separator: fit.separator } : null;
}

function isTable(lines: Line[], quiz: Quiz): boolean {
  const hasTable = lines.some(isTableRule) || shareOf(lines, ({ raw }) => /^\|.*\|$/.test(raw)) > 0.5;
  // A quiz may have a table as its key.
  return (
    hasTable && (quiz.marked === 0 || countOf(lines, ({ raw }) => raw.includes('|')) > quiz.marked * 2 + 2)
  );
}

function isQuiz({ cards, skipped, marked, open }: Quiz, fit: SeparatorFit | undefined): boolean {
  const hits = fit?.hits ?? 0;
  // Labels end in colons, so a quiz has several hits to a card. But a glossary may define "question" and "answer".
  const hitsPerCard = fit?.separator === '\t' ? 2 : marked > 1 ? 8 : 3;
  // "A1 - Beginner" looks labelled, but where a separator gives cards and the labels give none, it is no quiz.
  if (cards.length + open === 0 && fit) return false;
  if (marked > 0 && marked * hitsPerCard >= hits) return true;
  const questions = cards.length + open;
  const isSound = fit !== undefined && fit.score >= 0.75;
  return questions * 2 > cards.length + skipped && (questions > hits || (questions === hits && !isSound));
}

function alternates(lines: Line[], fit: SeparatorFit | undefined): boolean {
  const groups = groupLines(lines);
  if (!looksLikeCards(groups)) return false;
  if (!fit) return true;
  // Where only the backs hold the separator, it is their punctuation.
  const inFronts = shareOf(groups, ([front]) => splitter(fit.separator)(front?.text ?? '')?.back);
  return fit.score < 1.3 && fit.hits <= groups.length && inFronts < 0.3;
}
