import { touches } from '../geometry';
import type { LaidOutPage } from '../layout/blocks';
import { isAllBold } from '../layout/paragraphs';
import { MAX_BACK_LENGTH } from '../limits';
import type { Block, Illustration, Paragraph, Table } from '../page';
import { flatMapPausing, type Pause } from '../pausing';
import { prevailing, share, sum } from '../statistics';
import { endsSentence, endsWithColon, fingerprint, isQuestion, letterCount, wordCount } from '../text';
import { createTableReader } from './tableTopics';
import { canBeFront, entryIn } from './terms';
import { bareHeading, type Point, pointOf, qualified, type Topic, topicOf } from './topic';
import {
  ASIDE,
  CAPTION,
  CLASSWORK,
  CLAUSE_WORD,
  DEPENDENT,
  GLOSSARY,
  HOUSEKEEPING,
  INSTRUCTION,
  OF_WHOLE_TALK,
  PARTICULARS,
} from './vocabulary';

type Slide = { page: number; title: string; paragraphs: Paragraph[]; others: (Illustration | Table)[] };

/** A top-level point and the points under it. */
type Group = { head: Paragraph; points: Point[] };

const LINK = /https?:\/\/|www\.|\S@\S+\.\w/;

const isParagraph = (block: Block): block is Paragraph => block.type === 'paragraph';

/** The largest text at the top, and the subtitle close under it. */
function headingOf(paragraphs: Paragraph[], height: number): Paragraph[] {
  const isHighUp = (one: Paragraph): boolean =>
    one.top < height * (one === paragraphs[0] && isAllBold(one) ? 0.33 : 0.25);
  const usualSize = prevailing(paragraphs, (one) => one.size) ?? 0;
  const isInTitleType = ({ face, size, marker }: Paragraph): boolean =>
    (face === 'prose' && marker !== '•') || (face !== 'math' && size > usualSize * 1.3);
  const title = paragraphs
    .filter((one) => isHighUp(one) && isInTitleType(one) && canBeFront(one.text))
    .reduce<Paragraph | null>((best, one) => (!best || one.size > best.size * 1.05 ? one : best), null);
  if (!title || (endsSentence(title.text) && !isQuestion(title.text) && title.top > height * 0.15)) return [];
  const subtitle = paragraphs.find(
    (one) =>
      one.top > title.top &&
      one.top < title.bottom + one.size * 0.8 &&
      one.bottom < height * 0.22 &&
      one.marker === null &&
      one.size < title.size &&
      wordCount(one.text) <= 7 &&
      canBeFront(one.text) &&
      !endsSentence(one.text) &&
      !endsWithColon(one.text),
  );
  return subtitle ? [title, subtitle] : [title];
}

function slideOf({ number, height, blocks }: LaidOutPage): Slide {
  const all = blocks.filter(isParagraph);
  const heading = headingOf(all, height);
  const [title, subtitle] = heading.map((one) => bareHeading(one.text));
  const rest = all.filter((one) => !heading.includes(one) && one.bottom > (heading[0]?.top ?? 0));
  const size = prevailing(rest, (one) => one.size) ?? 0;
  const isCredit = (one: Paragraph): boolean =>
    LINK.test(one.text) || CAPTION.test(one.text) || PARTICULARS.test(one.text.split(':')[0]!);
  const isFinePrint = (one: Paragraph): boolean =>
    one.marker === null && one.face !== 'code' && (one.size < size * 0.72 || one.size < height / 45);
  return {
    page: number,
    title: subtitle ? qualified(title, subtitle) : (title ?? ''),
    paragraphs: rest.filter((one) => !isCredit(one) && !isFinePrint(one)),
    others: blocks.filter((block) => block.type !== 'paragraph'),
  };
}

/** A slide that builds up is printed once for each step. */
function isStepTowards(slide: Slide, next: Slide | undefined): boolean {
  if (slide.title !== next?.title) return false;
  const later = fingerprint(next.paragraphs.map((one) => one.text).join(''));
  const words = slide.paragraphs.flatMap((one) => one.text.split(' '));
  const isKept = words.length === 0 || share(words, (word) => later.includes(fingerprint(word))) >= 0.85;
  return isKept && !(slide.others.some((block) => block.type === 'table') && next.others.length === 0);
}

/** Scraps of a diagram are short, have no bullet, and neither follow the slide's text nor line up with it. */
function withoutLabels(paragraphs: Paragraph[]): Paragraph[] {
  const isListed = (one: Paragraph, index: number): boolean =>
    [1, 2].every((step) => Math.abs((paragraphs[index + step]?.left ?? Infinity) - one.left) < 1);
  const isText = (one: Paragraph, index: number): boolean =>
    letterCount(one.text) > 0 && (one.marker !== null || wordCount(one.text) >= 5 || isListed(one, index));
  const texts = paragraphs.filter(isText).slice(0, 50);
  const kept: Paragraph[] = [];
  for (const [index, one] of paragraphs.entries()) {
    const above = kept.at(-1);
    const follows = above !== undefined && one.top > above.top && touches(above, one, 0, one.size);
    const linesUp = texts.some(
      (text) => text.left > one.left - one.size / 2 && text.left < one.left + one.size * 2.5,
    );
    if (isText(one, index) || follows || (linesUp && wordCount(one.text) > 0)) kept.push(one);
  }
  return kept;
}

function groupsOf(paragraphs: Paragraph[]): Group[] {
  const groups: Group[] = [];
  let levels: Paragraph[] = [];
  for (const paragraph of paragraphs) {
    const isUnder = (above: Paragraph): boolean =>
      paragraph.top > above.top &&
      (paragraph.left > above.left + paragraph.size * 0.5 ||
        (above.marker === null && paragraph.marker !== null) ||
        (above.marker === null && isAllBold(above) && !isAllBold(paragraph) && wordCount(above.text) <= 6));
    levels = [...levels.slice(0, 3).filter(isUnder), paragraph];
    const point = pointOf(paragraph, levels.filter((one) => one.marker !== null).length);
    if (levels.length === 1) groups.push({ head: paragraph, points: [point] });
    else groups.at(-1)!.points.push(point);
  }
  return groups;
}

const isSubheading = (text: string): boolean =>
  isQuestion(text) || (wordCount(text) <= 6 && !endsSentence(text) && !CLAUSE_WORD.test(text));

/** The group as a topic of its own, where it is a term with its definition or a subheading with its points. */
function ownTopic(
  { head, points: [, ...under] }: Group,
  context: string | undefined,
  isCrowded: boolean,
): Topic | null {
  const entry = entryIn(head);
  const label = entry?.term ?? bareHeading(head.text);
  if (ASIDE.test(label) || !canBeFront(label)) return null;
  const words = wordCount(entry?.definition ?? '') + sum(under, (point) => wordCount(point.text));

  if (words < 4 || !(entry || (isSubheading(label) && isCrowded))) return null;
  const topic = topicOf(qualified(context, label), head.page, entry?.definition);
  const shallowest = Math.min(...under.map((point) => point.depth));
  topic.points.push(
    ...under.map((point) => ({ ...point, depth: point.depth - Math.max(shallowest - 1, 0) })),
  );
  return topic;
}

function topicsOn(slide: Slide, title: string, readTable: ReturnType<typeof createTableReader>): Topic[] {
  const context = GLOSSARY.test(slide.title) ? undefined : title;
  const groups = groupsOf(withoutLabels(slide.paragraphs));
  const isCrowded =
    sum(groups, (group) => sum(group.points, (point) => point.text.length + 3)) > MAX_BACK_LENGTH;
  const candidates = groups.map((group) => ownTopic(group, context, isCrowded || title === ''));
  // One definition on a slide that fits a card is best left with the rest.
  const splits = isCrowded || title === '' || candidates.filter(Boolean).length > 1;
  const own = splits ? candidates.filter((topic) => topic !== null) : [];

  const main = topicOf(title, slide.page, '', 2);
  main.points = groups.flatMap((group, index) => (splits && candidates[index] ? [] : group.points));
  const rows = slide.others.flatMap((block) => {
    const topics = block.type === 'table' && block.rows.length >= 3 ? readTable(block, context) : [];
    if (topics.length === 0) main.pictures.push(block.region);
    return topics;
  });
  const words = sum(main.points, (point) => wordCount(point.text));
  const onlyAsks =
    isQuestion(main.points.at(-1)?.text ?? '') &&
    share(main.points, (point) => isQuestion(point.text)) >= 0.5;
  const isThin = words < (own.length + rows.length > 0 ? 10 : 4) && main.pictures.length === 0;
  return [...(title === '' || isThin || onlyAsks ? [] : [main]), ...own, ...rows];
}

/** Where slides share a title, the one point that all the rest hangs from tells them apart. */
function withOwnTitle(slide: Slide): Slide {
  const [only, ...others] = groupsOf(withoutLabels(slide.paragraphs));
  const label = only && others.length === 0 && only.head.face === 'prose' ? bareHeading(only.head.text) : '';
  if (!canBeFront(label) || !isSubheading(label) || entryIn(only!.head)) return slide;
  const paragraphs = slide.paragraphs.filter((one) => one !== only!.head);
  return { ...slide, title: qualified(slide.title, label), paragraphs };
}

const isClasswork = ({ title, paragraphs }: Slide): boolean =>
  CLASSWORK.test(title) || INSTRUCTION.test(paragraphs[0]?.text ?? '');

const isCover = ({ page, paragraphs }: Slide): boolean =>
  page === 1 &&
  paragraphs.every((one) => one.marker === null && !(endsSentence(one.text) && wordCount(one.text) > 6));

/** The topics of a presentation: each slide under its title, and the terms that slides define. */
export async function slideTopics(pages: LaidOutPage[], pause: Pause): Promise<Topic[]> {
  const slides = await flatMapPausing(pages, (page) => [slideOf(page)], pause);
  const readTable = createTableReader(true);
  const onCover = slides[0] && isCover(slides[0]) ? pages[0]!.blocks.filter(isParagraph) : [];
  const talk = onCover
    .filter((one) => canBeFront(one.text) && one.text.length < 60)
    .sort((a, b) => b.size - a.size)[0]?.text;
  const titles = new Set(slides.map((slide) => fingerprint(slide.title)));
  const isAgenda = ({ page, title, paragraphs }: Slide): boolean =>
    (page === 2 &&
      onCover.some((one) => one.text === title) &&
      paragraphs.every((one) => wordCount(one.text) <= 10)) ||
    (page <= 4 &&
      paragraphs.length >= 3 &&
      share(paragraphs, (one) => titles.has(fingerprint(bareHeading(one.text)))) > 0.5);
  let subject = talk;

  function topicsOf(slide: Slide, index: number): Topic[] {
    const { title } = slide;
    if (isCover(slide) || isAgenda(slide) || HOUSEKEEPING.test(title) || isClasswork(slide)) return [];
    const leans = DEPENDENT.test(title) || ASIDE.test(title);
    if (!leans && title !== '') subject = title;
    if (isStepTowards(slide, slides[index + 1])) return [];
    const isShared = [index - 1, index + 1].some(
      (near) => slides[near]?.title === title && !isStepTowards(slides[near], slide),
    );
    const shown = isShared ? withOwnTitle(slide) : slide;
    return topicsOn(
      shown,
      leans ? qualified(OF_WHOLE_TALK.test(title) ? talk : subject, shown.title) : shown.title,
      readTable,
    );
  }
  return flatMapPausing(slides, topicsOf, pause);
}
