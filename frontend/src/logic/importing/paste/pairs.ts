import type { Checkpoint } from '../../common/checkpoint';
import { shareOf } from '../counting';
import { namesColumns } from '../headings';
import { keepOrSkip, refuseTooManyRows, type Imported } from '../imported';
import { eachPaced } from '../pacing';
import { continuation, isSentence, type Line } from './lines';
import { COLON, DASH, QUESTION_MARK, splitter, type Pair, type Split } from './separators';

const SAMPLE_LINES = 200;

/** The part of a line that a separator is looked for in. Lines with tabs come from a program, and stay as they are. */
export function contentOf(line: Line, separator: string, listed: boolean): string {
  if (separator === '\t') return listed || /^\S{1,7}\t/.test(line.marker) ? line.text : line.raw;
  if (line.heading) return '';
  // Outside a list, "1. Mai" is a term.
  return listed || line.number === null ? line.text : line.marker + line.text;
}

/** One card to a line, with the front before the separator. */
export async function readPairs(lines: Line[], separator: string, checkpoint: Checkpoint): Promise<Imported> {
  const split = splitter(separator);
  const sample = lines.slice(0, SAMPLE_LINES).filter((line) => split(line.raw)?.back);
  const listed = shareOf(sample, (line) => line.marker) > 0.5;
  const inParagraphs = sample.length > 1 && shareOf(sample, (line) => line.afterGap) > 0.8;
  const inSentences = shareOf(sample, (line) => isSentence(line.text)) > 0.5;
  const isNotes = [DASH, COLON, QUESTION_MARK, ' = '].includes(separator);

  /** An assistant's greeting or farewell, which may hold the separator by chance. */
  function isChat(line: Line, index: number, pair: Pair): boolean {
    const alone = index === 0 ? lines[1]?.afterGap : index === lines.length - 1 && line.afterGap;
    if (separator === '\t' || line.marker || lines.length < 3) return false;
    if (index === 0 && line.text.endsWith(':')) return alone === true || split(lines[1]?.text ?? '') !== null;
    if (index === 0 && pair.front.includes('! ')) return alone === true;
    return alone === true && (listed || (isSentence(line.text) && !inSentences && !inParagraphs));
  }

  /** In notes, a line with no separator is as likely a heading or an unfinished card, so it needs a sign. */
  function continues(line: Line, start: Line, card: Pair): boolean {
    if (line.heading) return false;
    const otherMarker = start.marker === '' || (line.number === null) !== (start.number === null);
    const nested = line.indent > start.indent || (line.marker !== '' && otherMarker);
    if (line.afterGap) return nested;
    const runsOn = /^[a-z(]/.test(line.text) && /^[A-Z]/.test(card.front);
    const isWrapped = line.marker === '' && (listed || card.back === '') && !line.text.endsWith(':');
    return !isNotes || nested || inParagraphs || runsOn || isWrapped;
  }

  const pairs: Pair[] = [];
  let last: { start: Line; card: Pair } | null = null;
  let strays = 0;
  let skipped = 0;
  await eachPaced(lines, checkpoint, (line, index) => {
    const pair = split(contentOf(line, separator, listed));
    if (pair && isChat(line, index, pair)) return;
    const indented = pair?.front === '' && separator === '\t' && last !== null && line.marker !== '';
    if (pair && !indented) {
      // What stands before the first card or after the last is not a row.
      if (pairs.length > 0) skipped += strays;
      strays = 0;
      pairs.push(pair);
      last = { start: line, card: pair };
    } else if (last && continues(line, last.start, last.card)) {
      last.card.back += (last.card.back && '\n') + continuation(line);
    } else {
      if (last && !line.afterGap && !line.heading) skipped += 1;
      else if (!line.heading) strays += 1;
      last = null;
    }
  });
  return cardsOf(pairs, skipped);
}

/** Cards that some other text than a line break sets apart, as Quizlet's export can. */
export async function readJoinedPairs(
  text: string,
  split: Split,
  cardBreak: string,
  checkpoint: Checkpoint,
): Promise<Imported> {
  const pairs: Pair[] = [];
  const pieces = text.split(cardBreak);
  refuseTooManyRows(pieces.length);
  let skipped = 0;
  await eachPaced(pieces, checkpoint, (piece) => {
    const pair = split(piece);
    const last = pairs[pairs.length - 1];
    if (pair) pairs.push(pair);
    else if (!piece.trim()) return;
    else if (last) last.back += cardBreak + piece.trimEnd();
    else skipped += 1;
  });
  return cardsOf(pairs, skipped);
}

function cardsOf(pairs: Pair[], skipped: number): Imported {
  const imported: Imported = { cards: [], skipped };
  pairs.forEach((pair, index) => {
    if (index > 0 || !namesColumns([pair.front, pair.back])) keepOrSkip(imported, pair);
  });
  return imported;
}
