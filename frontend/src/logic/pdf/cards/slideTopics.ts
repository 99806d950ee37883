import type { LaidOutPage } from '../layout/blocks';
import { isAllBold } from '../layout/paragraphs';
import { MAX_BACK_LENGTH } from '../limits';
import type { Block, Paragraph } from '../page';
import { prevailing, share, sum } from '../statistics';
import { endsSentence, endsWithColon, fingerprint, isQuestion, wordCount } from '../text';
import { createTableReader } from './tableTopics';
import { canBeFront, entryIn } from './terms';
import { bareHeading, type Point, pointOf, qualified, type Topic, topicOf } from './topic';
import { ASIDE, CAPTION, DEPENDENT, GLOSSARY, HOUSEKEEPING, PARTICULARS } from './vocabulary';

type Slide = { page: number; title: string; paragraphs: Paragraph[]; others: Block[] };

/** A top-level point and the points under it. */
type Group = { head: Paragraph; points: Point[] };

const LINK = /https?:\/\/|www\.|\S@\S+\.\w/;

const isParagraph = (block: Block): block is Paragraph => block.type === 'paragraph';

function slideOf({ number, height, blocks }: LaidOutPage): Slide {
  const all = blocks.filter(isParagraph);
  const title = all
    .filter((one) => one.top < height * 0.25 && one.marker !== '•' && canBeFront(one.text))
    .reduce<Paragraph | null>((best, one) => (!best || one.size > best.size * 1.05 ? one : best), null);
  const rest = all.filter((one) => one !== title && (!title || one.bottom > title.top));
  const size = prevailing(rest, (one) => one.size) ?? 0;
  const largest = rest.reduce((most, one) => (one.marker ? Math.max(most, one.size) : most), size);
  const isCredit = (one: Paragraph): boolean =>
    LINK.test(one.text) || CAPTION.test(one.text) || PARTICULARS.test(one.text.split(':')[0]!);
  const isFinePrint = (one: Paragraph): boolean => one.marker === null && one.size < largest * 0.72;
  return {
    page: number,
    title: title ? bareHeading(title.text) : '',
    paragraphs: rest.filter((one) => !isCredit(one) && !isFinePrint(one)),
    others: blocks.filter((block) => !isParagraph(block)),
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

/** Scraps of a diagram: short, unbulleted, and in line with none of the slide's text. */
function withoutLabels(paragraphs: Paragraph[]): Paragraph[] {
  const isText = (one: Paragraph): boolean => one.marker !== null || wordCount(one.text) >= 5;
  const margins = paragraphs.filter(isText).slice(0, 50);
  return paragraphs.filter(
    (one, index) =>
      isText(one) ||
      (one.face !== 'prose' && endsWithColon(paragraphs[index - 1]?.text ?? '')) ||
      (wordCount(one.text) > 0 &&
        margins.some(
          (other) => other.left - one.left > -one.size * 0.5 && other.left - one.left < one.size * 2.5,
        )),
  );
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
  const isSubheading = isQuestion(label) || (wordCount(label) <= 6 && !endsSentence(label));
  if (words < 4 || !(entry || (isSubheading && isCrowded))) return null;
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
  const length = sum(groups, (group) => sum(group.points, (point) => point.text.length + 3));
  const isCrowded = length > MAX_BACK_LENGTH;
  const candidates = groups.map((group) => ownTopic(group, context, isCrowded));
  // One definition on a slide that fits a card is best left with the rest.
  const splits = isCrowded || candidates.filter(Boolean).length > 1;
  const own = splits ? candidates.filter((topic) => topic !== null) : [];

  const main = topicOf(title, slide.page, '', 2);
  main.points = groups.flatMap((group, index) => (splits && candidates[index] ? [] : group.points));
  main.illustrations = slide.others.filter((block) => block.type === 'illustration');
  const words = sum(main.points, (point) => wordCount(point.text));
  const onlyAsks =
    main.points.length > 0 &&
    isQuestion(main.points.at(-1)!.text) &&
    share(main.points, (point) => isQuestion(point.text)) >= 0.5;
  const isThin = words < (own.length > 0 ? 10 : 4) && main.illustrations.length === 0;
  const rows = slide.others.flatMap((block) => (block.type === 'table' ? readTable(block, context) : []));
  return [...(isThin || onlyAsks ? [] : [main]), ...own, ...rows];
}

/** The topics of a presentation: each slide under its title, and the terms that slides define. */
export function slideTopics(pages: LaidOutPage[]): Topic[] {
  const slides = pages.map(slideOf);
  const readTable = createTableReader();
  let subject: string | undefined;
  return slides.flatMap((slide, index) => {
    const isCover =
      slide.page === 1 &&
      slide.paragraphs.every(
        (one) => one.marker === null && wordCount(one.text) < 14 && !endsSentence(one.text),
      );
    if (slide.title === '' || isCover || HOUSEKEEPING.test(slide.title)) return [];
    const leansOnSubject = DEPENDENT.test(slide.title) || ASIDE.test(slide.title);
    if (!leansOnSubject) subject = slide.title;
    if (isStepTowards(slide, slides[index + 1])) return [];
    return topicsOn(slide, leansOnSubject ? qualified(subject, slide.title) : slide.title, readTable);
  });
}
