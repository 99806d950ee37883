import { shareOf } from '../../common/counting';
import { areaOf } from '../geometry';
import type { LaidOutPage } from '../layout/blocks';
import { isAllBold } from '../layout/paragraphs';
import { MAX_BACK_LENGTH } from '../limits';
import type { Paragraph } from '../page';
import { flatMapPausing, type Pause } from '../pausing';
import { sum } from '../statistics';
import { endsSentence, fingerprint, isQuestion, wordCount } from '../text';
import {
  isClasswork,
  isCommentary,
  isCover,
  isParagraph,
  isStepTowards,
  sectionNamed,
  type Slide,
  slideOf,
  withoutLabels,
} from './slide';
import { createTableReader } from './tableTopics';
import { canBeFront, definitionsIn, entryIn } from './terms';
import { bareHeading, type Point, pointOf, qualified, type Topic, topicOf } from './topic';
import { ASIDE, CLAUSE_WORD, DEPENDENT, GLOSSARY, HOUSEKEEPING, OF_WHOLE_TALK } from './vocabulary';
import { isNarrated } from './worth';

type TableReader = ReturnType<typeof createTableReader>;

/** In parts of the slide. A smaller picture with nothing said about it is an ornament. */
const LONE_PICTURE_AREA = 0.15;

/** A top-level point and the points under it. */
type Group = { head: Paragraph; points: Point[] };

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
  isQuestion(text) || (wordCount(text) <= 7 && !endsSentence(text) && !CLAUSE_WORD.test(text));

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

  if (entry ? words < 4 : words < 8 || !isSubheading(label) || !isCrowded) return null;
  const topic = topicOf(qualified(context, label), head.page, entry?.definition);
  const shallowest = Math.min(...under.map((point) => point.depth));
  topic.points.push(
    ...under.map((point) => ({ ...point, depth: point.depth - Math.max(shallowest - 1, 0) })),
  );
  return { ...topic, label, kind: entry ? 'term' : undefined };
}

function topicsOn(slide: Slide, title: string, readTable: TableReader): Topic[] {
  if (slide.whole) {
    const points = groupsOf(slide.paragraphs.filter(isCommentary)).flatMap((group) => group.points);
    const topic = { ...topicOf(title, slide.page), points, pictures: [slide.whole] };
    return title !== '' && points.length > 0 ? [topic] : [];
  }
  const context = GLOSSARY.test(slide.title) ? undefined : title;
  const groups = groupsOf(withoutLabels(slide.paragraphs));
  const isCrowded =
    sum(groups, (group) => sum(group.points, (point) => point.text.length + 3)) > MAX_BACK_LENGTH;
  const candidates = groups.map((group) => ownTopic(group, context, isCrowded || title === ''));
  // One definition on a slide that fits a card is best left with the rest.
  const splits = isCrowded || title === '' || candidates.filter(Boolean).length > 1;
  const own = splits ? candidates.filter((topic) => topic !== null) : [];

  const terms = own.filter((topic) => topic.kind === 'term');
  if (terms.length > 2) for (const term of terms) term.kind = 'listedTerm';

  const main = topicOf(title, slide.page, '', 2);
  main.points = groups.flatMap((group, index) => (splits && candidates[index] ? [] : group.points));
  const rows = slide.others.flatMap((block) => {
    const topics = block.type === 'table' ? readTable(block, context) : [];
    // A few words that happen to line up are more often a diagram or a formula than a table.
    if (block.type === 'table' && topics.length >= Math.max(3, block.rows.length * 0.6)) return topics;
    main.pictures.push(block.region);
    return [];
  });
  const words = sum(main.points, (point) => wordCount(point.text));
  const shows = words === 0 && main.pictures.some((one) => areaOf(one) > slide.area * LONE_PICTURE_AREA);
  const isThin =
    words < (own.length + rows.length > 0 ? 15 : 5) && !(shows && own.length + rows.length === 0);
  return [...(title === '' || isThin ? [] : [main]), ...own, ...rows];
}

/** The sentences that name their own subject, on a slide whose title does not. */
const definedOn = ({ paragraphs, page }: Slide): Topic[] =>
  paragraphs
    .flatMap((one) => definitionsIn(one.text))
    .map(({ term, definition }) => topicOf(term, page, definition));

/** Where slides share a title, the one subheading above all the rest tells them apart. */
function withOwnTitle(slide: Slide): Slide {
  const [head, ...heads] = groupsOf(withoutLabels(slide.paragraphs)).map((group) => group.head);
  const isLabel = (one: Paragraph): boolean =>
    one.face === 'prose' && canBeFront(one.text) && isSubheading(one.text) && !entryIn(one);
  const isAboveAll = heads.length === 0 || (head?.marker === null && !heads.some(isLabel));
  if (!head || !isLabel(head) || !isAboveAll) return slide;
  const paragraphs = slide.paragraphs.filter((one) => one !== head);
  return { ...slide, title: qualified(slide.title, bareHeading(head.text)), paragraphs };
}

/** The topics of a presentation: each slide under its title, and the terms that slides define. */
export async function slideTopics(pages: LaidOutPage[], pause: Pause): Promise<Topic[]> {
  const slides = await flatMapPausing(pages, (page) => [slideOf(page)], pause);
  const readTable = createTableReader(true);
  const onCover = slides[0] && isCover(slides[0]) ? pages[0]!.blocks.filter(isParagraph) : [];
  const titles = new Set(slides.map((slide) => fingerprint(slide.title)));
  const isAgenda = ({ position, title, paragraphs }: Slide): boolean =>
    (position === 2 &&
      onCover.some((one) => one.text === title) &&
      paragraphs.every((one) => wordCount(one.text) <= 10)) ||
    (position <= 3 && /^overview$|^(?:lecture|chapter|week|unit) \d/i.test(title)) ||
    (position <= 4 &&
      paragraphs.length >= 3 &&
      shareOf(paragraphs, (one) => titles.has(fingerprint(bareHeading(one.text)))) > 0.5);
  let subject: string | undefined;

  function topicsOf(slide: Slide, index: number): Topic[] {
    const { title } = slide;
    if (
      isCover(slide) ||
      isAgenda(slide) ||
      HOUSEKEEPING.test(title) ||
      isClasswork(slide) ||
      isNarrated(title)
    )
      return [];
    // The cover is no help here, since its largest line is as often the course or the university.
    if (OF_WHOLE_TALK.test(title)) {
      const terms = topicsOn(slide, '', readTable).filter(
        ({ kind }) => kind === 'listedTerm' || kind === 'row',
      );
      return terms.length > 0 ? terms : definedOn(slide);
    }
    const leans = DEPENDENT.test(title) || ASIDE.test(title);
    subject = sectionNamed(slide) ?? (leans || title === '' ? subject : title);
    if (isStepTowards(slide, slides[index + 1])) return [];
    const isShared = [index - 1, index + 1].some(
      (near) => slides[near]?.title === title && !isStepTowards(slides[near], slide),
    );
    const shown = isShared ? withOwnTitle(slide) : slide;
    if (!leans) return topicsOn(shown, shown.title, readTable);
    return topicsOn(shown, subject ? qualified(subject, shown.title) : '', readTable);
  }
  return flatMapPausing(slides, topicsOf, pause);
}
