import { shareOf } from '../../common/counting';
import {
  endsSentence,
  endsWithColon,
  fingerprint,
  isQuestion,
  looksLikeCode,
  sentencesOf,
  startsLowerCase,
  wordCount,
} from '../text';
import { createSubjectTest, isName, speaksOf } from './subjects';
import type { PdfCard, Topic } from './topic';
import {
  DIAGRAM,
  LOGISTICS,
  LOOSE_START,
  NARRATION,
  POINTING,
  SPEAKERS,
  WALKTHROUGH,
  WORKED,
} from './vocabulary';

/** A piece of code or of a formula. */
const NOTATION = /[=_^{}[\]<$\\|*+#∀-⋿]|(?<![-=])>|\w\((?!s\))|\);|[a-z]{2}\.[a-z]{2}/u;
/** Years are left out, since they are there to be learned. */
const AMOUNT = /^\W*(?!\d{4}\b)\d[\d\W]*$/;
/** What is left of a fraction, a sum or a matrix when it is read as one line. */
const FLATTENED = /[_^]\(|(?:^|\s)[_^⁰-₟]|[∑∫∏]\s?[_^]/u;
const CODE_IN_TITLE = /[=^{}]|\w\(.*,/;
const MARKER = /^\s*(?:[•–−]|\(?\w{1,3}[.)]) /;
/** A list that starts midway, a line that stops midway, or a gap where a sign was. */
const BROKEN_OFF = /(?<![^])[2-9][.)] | (?:the|a|of)$|\p{Ll}{2} [,.](?: |$)/mu;
const LEADS_ON = /\b(?:e\.?g\.?|like|as)$(?!\n *[•–])/m;

const shareOfWords = (text: string, pattern: RegExp): number =>
  text.split(/\s/).filter((piece) => pattern.test(piece)).length / Math.max(wordCount(text), 1);

const linesOf = (back: string): string[] => back.split('\n').map((line) => line.replace(MARKER, ''));

/** A title that talks to the room, as "Now let's run this" does, names nothing to recall. */
export const isNarrated = (title: string): boolean =>
  NARRATION.test(title) ||
  WALKTHROUGH.test(title) ||
  (endsSentence(title) && !isQuestion(title) && wordCount(title) > 3);

/** Remarks to the class, a task, or the end of another slide's thought. */
function isTalk(lines: string[], isOnSubject: boolean): boolean {
  const text = lines.join(' ');
  const sentences = lines.flatMap(sentencesOf);
  const isExposition = isOnSubject || wordCount(text) >= 45;
  const addressesRoom = (sentence: string): boolean =>
    NARRATION.test(sentence) || WALKTHROUGH.test(sentence) || isQuestion(sentence);
  return (
    LOGISTICS.test(text) ||
    WALKTHROUGH.test(text) ||
    LOOSE_START.test(text) ||
    shareOf(sentences, (sentence) => SPEAKERS.test(sentence)) > (isExposition ? 0.6 : 0.3) ||
    shareOf(sentences, addressesRoom) >= 0.25
  );
}

/** Code or a calculation, which one run of text does not show. */
function isWorking(lines: string[]): boolean {
  const text = lines.join(' ');
  return (
    FLATTENED.test(text) ||
    shareOf(lines, (line) => looksLikeCode(line) || /\);|; ?\/\/|\w=\w+;/.test(line)) >= 0.15 ||
    shareOfWords(text, NOTATION) + shareOfWords(text, AMOUNT) / 2 > 0.12
  );
}

/** Labels of a diagram, halves of a wrapped line, or a sentence around a formula that was drawn. */
function isRagged({ back, picture }: PdfCard): boolean {
  const lines = back.split('\n');
  const isLoose = (index: number): boolean => index < lines.length && !MARKER.test(lines[index]!);
  const isScrap = (line: string, index: number): boolean => {
    const opensList = index + 1 < lines.length && !isLoose(index + 1);
    if (!isLoose(index) || opensList || endsWithColon(line) || index === 0) return false;
    return !isLoose(index - 1) && (startsLowerCase(line) || wordCount(line) <= 3);
  };
  return lines.some(isScrap) || BROKEN_OFF.test(back) || (!picture && LEADS_ON.test(back));
}

const isFlatList = (back: string): boolean => back.split('\n').length >= 3 && !/^ /m.test(back);

function opensOnSubject({ front, back }: PdfCard): boolean {
  const first = linesOf(back)[0]!;
  return wordCount(first) >= 5 && speaksOf(first, front);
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
  const isAtlas = shareOf(topics, (topic) => topic.points.length === 0) > 0.7;
  const isOfLecture = createSubjectTest(topics);
  const fronts = new Set<string>();

  return (card, { kind, label = card.front }) => {
    const { front, back, picture } = card;
    const isRepeat = fronts.has(fingerprint(front));
    fronts.add(fingerprint(front));
    if (WORKED.test(front) || (kind !== 'row' && POINTING.test(front)) || CODE_IN_TITLE.test(front))
      return false;
    // "Tides (2)" is a fair question only where its answer has more to say about tides.
    if (isRepeat && (picture || wordCount(back) < 20 || !opensOnSubject(card))) return false;
    // A cell may well be a figure, a question or a single word.
    if (kind === 'row') return shareOfWords(back, NOTATION) <= 0.12;
    if (picture && !isAtlas && !DIAGRAM.test(front) && !explainsPicture(card)) return false;
    const lines = linesOf(back);
    if (isTalk(lines, opensOnSubject(card)) || isWorking(lines) || isRagged(card)) return false;
    if (kind === 'listedTerm' || back === '') return true;
    // A few words to a line, on several levels, are an outline.
    const isBare = wordCount(lines.join(' ')) < lines.length * 3;
    if (isBare && !opensOnSubject(card) && (picture || !isFlatList(back))) return false;
    // Either the back speaks of the front, or the front is a plain name over plain statements.
    return speaksOf(back, label) || (isName(label) && isOfLecture(label));
  };
}
