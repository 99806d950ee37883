import type { GlossedWord } from '../library/model';
import type { Frame } from '../watching/device';

/** A word that can be tapped, with the punctuation that must stay beside it. */
export type Token = { word: GlossedWord; before: string; after: string };

type Size = Pick<Frame, 'width' | 'height'>;

const UNSPACED_LANGUAGES = ['ja', 'zh'];
const OPENING_MARKS = /[「『（“‘《]*$/;

/** The tokens in groups that no line break may part, such as "l'eau" or a Korean noun and its particle. */
export function groupWords(words: GlossedWord[], lang: string): Token[][] {
  const groups: Token[][] = [];
  let last: Token | undefined;
  let between = '';
  for (const word of words) {
    if (!word.meaning) {
      between += word.text;
      continue;
    }
    const cut = last ? endOfClosingMarks(between) : 0;
    if (last) last.after = between.slice(0, cut).trimEnd();
    if (!last || between.includes(' ') || UNSPACED_LANGUAGES.includes(lang)) groups.push([]);
    last = { word, before: between.slice(cut).trimStart(), after: '' };
    groups.at(-1)?.push(last);
    between = '';
  }
  if (last) last.after = between;
  return groups;
}

const endOfClosingMarks = (between: string): number =>
  between.includes(' ') ? between.lastIndexOf(' ') : between.search(OPENING_MARKS);

export const POPOVER_MARGIN = 8;

export type Placement = { left: number; top: number; side: 'above' | 'below' | 'over' };

/** Above the word, where the finger does not hide it; else below; else wherever all of it shows. */
export function placePopover(word: Frame, popover: Size, card: Size): Placement {
  const within = (start: number, room: number): number =>
    Math.max(Math.min(POPOVER_MARGIN, room / 2), Math.min(start, room - POPOVER_MARGIN));
  const left = within(word.x + (word.width - popover.width) / 2, card.width - popover.width);
  const room = card.height - popover.height;
  const above = word.y - POPOVER_MARGIN / 2 - popover.height;
  const below = word.y + POPOVER_MARGIN / 2 + word.height;
  if (above >= 0 && above <= room) return { left, top: above, side: 'above' };
  if (below >= 0 && below <= room) return { left, top: below, side: 'below' };
  return { left, top: within(above, room), side: 'over' };
}
