import type { Passage } from '../ai/passages';
import { HOUSEKEEPING } from './cards/vocabulary';
import type { LaidOutPage } from './layout/blocks';
import type { Block } from './page';
import { LOST_SIGN, wordCount } from './text';

const MIN_WORDS = 12;

function linesOf(block: Block): string[] {
  if (block.type === 'table') return block.rows.map((row) => row.cells.filter(Boolean).join(': '));
  return block.type === 'paragraph' && block.face === 'prose' && !block.text.includes(LOST_SIGN)
    ? [block.text]
    : [];
}

/** Each page's text in reading order, a paragraph to the line, for the AI to write from. */
export function passagesOf(pages: LaidOutPage[]): Passage[] {
  const passages = pages.map(({ number, blocks }) => {
    const lines = blocks.flatMap(linesOf);
    const end = lines.findIndex((line) => HOUSEKEEPING.test(line));
    return { page: number, text: (end < 0 ? lines : lines.slice(0, end)).join('\n') };
  });
  return passages.filter(
    ({ text }, index) =>
      wordCount(text.slice(0, 300)) >= MIN_WORDS && !passages[index + 1]?.text.startsWith(text),
  );
}
