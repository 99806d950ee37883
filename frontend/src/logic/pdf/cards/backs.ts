import { areaOf } from '../geometry';
import { MAX_BACK_LENGTH } from '../limits';
import { sum } from '../statistics';
import { endsWithColon, joinWrapped, sentencesOf } from '../text';
import type { PdfCard, Point, Topic } from './topic';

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
  for (const [index, point] of points.entries()) {
    let end = index + 1;
    while (end < index + 12 && (points[end]?.depth ?? -1) > point.depth) end++;
    const family = lengthOf(points.slice(index, end));
    const needed = family <= MAX_BACK_LENGTH ? family : lengthOf([point]);
    const used = lengthOf(cards.at(-1)!);
    const room = MAX_BACK_LENGTH - used;
    if (used > MAX_BACK_LENGTH / 4 && needed > room) {
      if (cards.length === mostCards) break;
      cards.push([]);
    }
    const card = cards.at(-1)!;
    const left = MAX_BACK_LENGTH - lengthOf(card) - lineOf({ ...point, text: '' }).length;
    card.push({ ...point, text: shortened(point.text, left) });
  }
  return cards;
}

/** Drops a closing "as follows:" that nothing follows. */
function withoutLooseEnd(points: Point[]): Point[] {
  const last = points.at(-1);
  if (!last || !endsWithColon(last.text)) return points;
  const text = sentencesOf(last.text).slice(0, -1).reduce(joinWrapped, '');
  return text === '' ? withoutLooseEnd(points.slice(0, -1)) : [...points.slice(0, -1), { ...last, text }];
}

export function cardsOf({ front, page, points, illustrations, mostCards }: Topic): PdfCard[] {
  return packed(points, mostCards).flatMap((part, index) => {
    const source = part[0]?.page ?? page;
    const pages = [source, part.at(-1)?.page];
    const nearby = illustrations.filter((one) => part.length === 0 || pages.includes(one.page));
    const pictures = nearby
      .filter((one) => one.kind !== 'formula')
      .sort((a, b) => areaOf(b.region) - areaOf(a.region));
    const picture = index === 0 ? (pictures[0] ?? nearby[0])?.region : undefined;
    const shown = picture ? part : withoutLooseEnd(part);
    const back = shown.length === 1 ? shown[0]!.text : shown.map(lineOf).join('\n');
    return back === '' && !picture ? [] : [{ front, back, page: source, picture }];
  });
}
