import { areaOf, touches, union, widthOf } from '../geometry';
import { MAX_BACK_LENGTH } from '../limits';
import type { Region } from '../page';
import { sum } from '../statistics';
import { endsWithColon, isQuestion, joinSentences, joinWrapped, LOST_SIGN, sentencesOf } from '../text';
import type { PdfCard, Point, Topic } from './topic';

/** What is left over for a further card is not worth one below this length. */
const SHORTEST_SEQUEL = 50;

/** As many whole sentences as fit. A first sentence that is too long is cut at a word. */
function shortened(text: string, room: number): string {
  if (text.length <= room) return text;
  let kept = '';
  for (const sentence of sentencesOf(text.slice(0, room * 2))) {
    const longer = joinWrapped(kept, sentence);
    if (longer.length > room) break;
    kept = longer;
  }
  return kept || `${text.slice(0, room - 1).replace(/\s\S{0,25}$|[\uD800-\uDBFF]$/, '')}…`;
}

const lineOf = ({ text, marker, depth }: Point): string =>
  `${'  '.repeat(Math.max(depth - 1, 0))}${marker === null ? '' : `${marker === '•' && depth > 1 ? '–' : marker} `}${text}`;

const lengthOf = (points: Point[]): number => sum(points, (point) => lineOf(point).length + 1);

/** Shares the points out over cards, keeping a point with those under it where they fit on one. */
function packed(points: Point[], mostCards: number): Point[][] {
  const cards: Point[][] = [[]];
  const total = lengthOf(points);
  // A list that needs two cards is cut near its middle, not before its last line.
  const evenShare = total > MAX_BACK_LENGTH && mostCards > 1 ? total * 0.42 : Infinity;
  for (const [index, point] of points.entries()) {
    let end = index + 1;
    while (end < index + 12 && (points[end]?.depth ?? -1) > point.depth) end++;
    const family = lengthOf(points.slice(index, end));
    const needed = family <= MAX_BACK_LENGTH ? family : lengthOf([point]);
    const used = lengthOf(cards.at(-1)!);
    const room = MAX_BACK_LENGTH - used;
    const isHalfway =
      cards.length === 1 && used > evenShare && point.depth <= 1 && !endsWithColon(points[index - 1]!.text);
    if (isHalfway || (used > MAX_BACK_LENGTH / 4 && needed > room)) {
      if (cards.length === mostCards) break;
      // Points under another make little sense without it.
      const parent = points
        .slice(Math.max(index - 12, 0), index)
        .findLast((above) => above.depth < point.depth);
      cards.push(parent && point.depth > 1 && parent.text.length < MAX_BACK_LENGTH / 3 ? [parent] : []);
    }
    const card = cards.at(-1)!;
    const left = MAX_BACK_LENGTH - lengthOf(card) - lineOf({ ...point, text: '' }).length;
    card.push({ ...point, text: shortened(point.text, left) });
  }
  return cards;
}

/** Drops a closing "as follows:" that nothing follows, and a question that a list leaves open. */
function withoutLooseEnd(points: Point[]): Point[] {
  const last = points.at(-1);
  if (points.length > 2 && last?.marker === '•' && isQuestion(last.text)) return points.slice(0, -1);
  if (!last || !endsWithColon(last.text)) return points;
  const text = joinSentences(sentencesOf(last.text).slice(0, -1));
  return text === '' ? withoutLooseEnd(points.slice(0, -1)) : [...points.slice(0, -1), { ...last, text }];
}

function legible(point: Point): Point[] {
  const { text } = point;
  const whole = text.includes(LOST_SIGN)
    ? joinSentences(sentencesOf(text).filter((one) => !one.includes(LOST_SIGN)))
    : text;
  return /[\p{L}\p{N}{}]/u.test(whole) ? [{ ...point, text: whole }] : [];
}

/** The largest picture, together with those so near it that they are parts of one figure. */
function pictureOf(regions: Region[]): Region | undefined {
  const [largest, ...others] = [...regions].sort((a, b) => areaOf(b) - areaOf(a));
  const joined = (picture: Region, other: Region): Region =>
    other.page === picture.page && touches(picture, other, widthOf(picture) / 3, 6)
      ? { ...picture, ...union(picture, other) }
      : picture;
  return largest && others.reduce(joined, largest);
}

function backOf(points: Point[]): string {
  if (points.length === 1) return points[0]!.text;
  const surplus = Math.max((points[0]?.depth ?? 0) - 1, 0);
  return points.map((point) => lineOf({ ...point, depth: point.depth - surplus })).join('\n');
}

export function cardsOf({ front, page, points, pictures, mostCards }: Topic): PdfCard[] {
  return packed(points.flatMap(legible), mostCards).flatMap((part, index) => {
    const source = part[0]?.page ?? page;
    const pages = [source, part.at(-1)?.page];
    const picture =
      index === 0
        ? pictureOf(pictures.filter((one) => part.length === 0 || pages.includes(one.page)))
        : undefined;
    const leadsToPicture = picture && part.filter((point) => endsWithColon(point.text)).length <= 1;
    const back = backOf(leadsToPicture ? part : withoutLooseEnd(part));
    const isRemnant = index === 0 ? back === '' : back.length < SHORTEST_SEQUEL;
    return isRemnant && !picture ? [] : [{ front, back, page: source, picture }];
  });
}
