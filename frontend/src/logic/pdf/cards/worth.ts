import { share } from '../statistics';
import { endsSentence, fingerprint, isQuestion, looksLikeCode, sentencesOf, wordCount } from '../text';
import type { PdfCard, Topic } from './topic';
import { DIAGRAM, LOGISTICS, LOOSE_START, NARRATION, PERSONAL, WALKTHROUGH, WORKED } from './vocabulary';

/** A piece of code or of a formula. */
const NOTATION = /[=_^{}[\]<$\\|*+#∀-⋿]|(?<![-=])>|\w\((?!s\))|\);|[a-z]{2}\.[a-z]{2}/u;
/** Years are left out, since they are there to be learned. */
const AMOUNT = /^\W*(?!\d{4}\b)\d[\d\W]*$/;
/** What is left of a fraction, a sum or a matrix when it is read as one line. */
const FLATTENED = /[_^]\(|(?:^|\s)[_^⁰-₟]|[∑∫∏]\s?[_^]/u;
const CODE_IN_TITLE = /[=^{}]|\w\(.*,/;

const shareOfWords = (text: string, pattern: RegExp): number =>
  text.split(/\s/).filter((piece) => pattern.test(piece)).length / Math.max(wordCount(text), 1);

const linesOf = (back: string): string[] =>
  back.split('\n').map((line) => line.replace(/^\s*(?:[•–]|\(?\w{1,3}[.)]) /, ''));

/** The starts of words, so that "stack" meets "stacks". Chinese and Japanese go by character. */
const stemsOf = (text: string): string[] =>
  (text.toLowerCase().match(/\p{sc=Han}|(?:(?!\p{sc=Han})\p{L}){3,}/gu) ?? []).map((word) =>
    word.slice(0, 5),
  );

/** A title that talks to the room, as "Now let's run this" does, names nothing to recall. */
export const isNarrated = (title: string): boolean =>
  NARRATION.test(title) ||
  WALKTHROUGH.test(title) ||
  (endsSentence(title) && !isQuestion(title) && wordCount(title) > 3);

/** Remarks to the class, a task, or the end of another slide's thought. */
function isTalk(lines: string[]): boolean {
  const text = lines.join(' ');
  const addressesRoom = (sentence: string): boolean =>
    NARRATION.test(sentence) || WALKTHROUGH.test(sentence) || isQuestion(sentence);
  return (
    LOGISTICS.test(text) ||
    WALKTHROUGH.test(text) ||
    LOOSE_START.test(text) ||
    (wordCount(text) < 20 && PERSONAL.test(text)) ||
    share(lines.flatMap(sentencesOf), addressesRoom) >= 0.25
  );
}

/** Code or a calculation, which one run of text does not show. */
function isWorking(lines: string[]): boolean {
  const text = lines.join(' ');
  return (
    FLATTENED.test(text) ||
    share(lines, (line) => looksLikeCode(line) || /\);|; ?\/\/|\w=\w+;/.test(line)) >= 0.15 ||
    shareOfWords(text, NOTATION) + shareOfWords(text, AMOUNT) / 2 > 0.12
  );
}

function opensOnSubject({ front, back }: PdfCard): boolean {
  const first = linesOf(back)[0]!;
  const opening = new Set(stemsOf(first));
  return wordCount(first) >= 5 && share(stemsOf(front), (stem) => opening.has(stem)) >= 0.5;
}

/** Beside a picture, a few words are mostly a prompt for the lecturer. */
function explainsPicture(card: PdfCard): boolean {
  const isList = card.back.split(/^ *[•–]/m).length > 2;
  return opensOnSubject(card) || (wordCount(card.back) >= 8 && (isList || /^(?:• )?An? /.test(card.back)));
}

/**
 * Much of a lecture makes sense only with the lecturer or another slide beside it. This keeps
 * the cards that stand alone, and errs towards dropping: a missing card costs less than a bad one.
 */
export function createWorthTest(topics: Topic[]): (card: PdfCard, topic: Topic) => boolean {
  // Where most slides are a name and a picture, those are what there is to learn.
  const isAtlas = share(topics, (topic) => topic.points.length === 0) > 0.7;
  const fronts = new Set<string>();

  return (card, { isRow }) => {
    const { front, back, picture } = card;
    const isRepeat = fronts.has(fingerprint(front));
    fronts.add(fingerprint(front));
    if (WORKED.test(front) || CODE_IN_TITLE.test(front)) return false;
    // "Tides (2)" is a fair question only where its answer has more to say about tides.
    if (isRepeat && (picture || wordCount(back) < 20 || !opensOnSubject(card))) return false;
    // A cell may well be a figure, a question or a single word.
    if (isRow) return shareOfWords(back, NOTATION) <= 0.12;
    if (picture && !isAtlas && !DIAGRAM.test(front) && !explainsPicture(card)) return false;
    const lines = linesOf(back);
    return !isTalk(lines) && !isWorking(lines);
  };
}
