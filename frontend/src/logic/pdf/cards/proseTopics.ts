import { type BodyStyle, extended } from '../layout/paragraphs';
import type { Block, Paragraph } from '../page';
import { endsSentence, endsWithColon, isQuestion, startsLowerCase, wordCount } from '../text';
import { headingRank } from './headings';
import { createTableReader } from './tableTopics';
import { canBeFront, definitionsIn, entryIn } from './terms';
import { bareHeading, pointOf, qualified, type Topic, topicOf } from './topic';
import {
  ANSWER_LABEL,
  ASIDE,
  CAPTION,
  DEPENDENT,
  HOUSEKEEPING,
  PARTICULARS,
  QUESTION_LABEL,
} from './vocabulary';

type Section = { title: string; rank: number; topic: Topic; ignored: boolean };

const CARDS_PER_SECTION = 3;
const CONTENTS_LINE = /(?:\. ?){4}/;

/** Rejoins each paragraph that the end of a column or a page cut in two. */
function acrossBreaks(blocks: Block[]): Block[] {
  const joined: Block[] = [];
  let open = -1;
  for (const block of blocks) {
    if (block.type === 'paragraph') {
      const before = joined[open] as Paragraph | undefined;
      const isBreak = before && (before.page < block.page || block.top < before.top);
      const sameStyle = before && Math.abs(before.size - block.size) < 0.3;
      if (isBreak && sameStyle && block.marker === null && startsLowerCase(block.text) && !entryIn(block)) {
        joined[open] = extended(before, block);
        open = endsSentence(block.text) ? -1 : open;
        continue;
      }
      if (wordCount(block.text) >= 8 && !endsSentence(block.text) && !endsWithColon(block.text))
        open = joined.length;
      else if (sameStyle) open = -1;
    }
    joined.push(block);
  }
  return joined;
}

/** A question, with the answer where that is in the same paragraph. */
function questionIn({ text, marker }: Paragraph): { question: string; answer: string } | null {
  const isLabelled = QUESTION_LABEL.test(text);
  const asked = text.replace(QUESTION_LABEL, '');
  const [, question = asked, answer = ''] = /^(.{8,200}?[?？؟])\s*(.*)$/u.exec(asked) ?? [];
  const isAsked =
    isLabelled || (isQuestion(question) && (answer === '' || marker !== null || ANSWER_LABEL.test(answer)));
  return isAsked && canBeFront(question) && !startsLowerCase(question) && !/\p{L}{4}\. /u.test(question)
    ? { question, answer: answer.replace(ANSWER_LABEL, '') }
    : null;
}

/** The topics of a book, a paper, notes or a glossary: sections, terms, questions, captions and rows. */
export function proseTopics(pageBlocks: Block[], body: BodyStyle): Topic[] {
  const blocks = acrossBreaks(pageBlocks);
  const topics: Topic[] = [];
  const readTable = createTableReader();
  const sections: Section[] = [];
  /** The term or question that the following text may still belong to. */
  let entry: { topic: Topic; paragraph: Paragraph } | null = null;

  const add = (topic: Topic): Topic => (topics.push(topic), topic);
  const frontFor = (label: string): string =>
    DEPENDENT.test(label) || ASIDE.test(label)
      ? qualified(
          sections.findLast(({ title }) => !DEPENDENT.test(title) && !ASIDE.test(title))?.title,
          label,
        )
      : label;

  function openSection(heading: Paragraph, rank: number): void {
    while (sections.length > 0 && sections.at(-1)!.rank <= rank + 0.2) sections.pop();
    const title = bareHeading(heading.text.replace(QUESTION_LABEL, ''));
    const ignored = HOUSEKEEPING.test(title) || PARTICULARS.test(title) || !!sections.at(-1)?.ignored;
    const topic = topicOf(frontFor(title), heading.page, '', CARDS_PER_SECTION);
    sections.push({ title, rank, topic: ignored ? topic : add(topic), ignored });
    entry = null;
  }

  function belongsToEntry(paragraph: Paragraph): boolean {
    if (!entry) return false;
    const last = entry.topic.points.at(-1);
    const isNested =
      paragraph.left > entry.paragraph.left + paragraph.size * 0.5 && paragraph.marker !== null;
    if (!last || isNested) return true;
    const isListed = paragraph.marker !== null && entry.paragraph.marker === null;
    return isListed || (!entryIn(paragraph) && (endsWithColon(last.text) || startsLowerCase(paragraph.text)));
  }

  function readParagraph(paragraph: Paragraph): void {
    const { page, text } = paragraph;
    const asked = questionIn(paragraph);
    if (asked) return void (entry = { topic: add(topicOf(asked.question, page, asked.answer)), paragraph });
    if (belongsToEntry(paragraph)) {
      return void entry!.topic.points.push({ ...pointOf(paragraph), text: text.replace(ANSWER_LABEL, '') });
    }
    entry = null;
    const found = entryIn(paragraph);
    if (found && (PARTICULARS.test(found.term) || HOUSEKEEPING.test(found.term))) return;
    if (found && !ASIDE.test(found.term)) {
      return void (entry = { topic: add(topicOf(frontFor(found.term), page, found.definition)), paragraph });
    }
    // Footnotes and the like.
    if (paragraph.size < body.size * 0.85 && paragraph.size < (sections.at(-1)?.rank ?? 0) * 0.85) return;
    const section = sections.at(-1);
    section?.topic.points.push(pointOf(paragraph));
    for (const { term, definition } of definitionsIn(text)) {
      if (term.toLowerCase() !== section?.title.toLowerCase()) add(topicOf(term, page, definition));
    }
  }

  blocks.forEach((block, index) => {
    const [previous, next] = [blocks[index - 1], blocks[index + 1]];
    const rank = block.type === 'paragraph' ? headingRank(block, previous, next, body) : null;
    if (block.type === 'paragraph' && rank !== null) return openSection(block, rank);
    if (sections.at(-1)?.ignored) return;
    if (block.type === 'table') readTable(block).forEach(add);
    else if (block.type === 'paragraph') {
      if (!CAPTION.test(block.text) && !CONTENTS_LINE.test(block.text)) readParagraph(block);
    } else {
      const caption =
        next?.type === 'paragraph' && CAPTION.test(next.text) ? next.text.replace(CAPTION, '') : '';
      const [, title = '', rest = ''] = /^(.*?)(?:\.(?: (.*))?)?$/.exec(caption) ?? [];
      const owner = canBeFront(title)
        ? add(topicOf(title, block.page, rest))
        : (entry ?? sections.at(-1))?.topic;
      owner?.illustrations.push(block);
    }
  });
  return topics;
}
