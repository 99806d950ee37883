import type { DraftCard } from '../library/model';
import { MAX_CARDS } from './limits';

export type Preview = {
  cards: DraftCard[];
  /** How many of the AI's cards the cap leaves out. */
  overCap: number;
};

const frontOf = (card: DraftCard): string => card.front.trim().toLowerCase();

/**
 * The deck as it would be saved, in page order. The document's own cards have first claim on the cap
 * and on a front, so dropping one of them makes room for one of the AI's.
 */
export function previewOf(
  plain: DraftCard[],
  written: DraftCard[],
  dropped: ReadonlySet<DraftCard>,
): Preview {
  const kept = plain.filter((card) => !dropped.has(card));
  const fronts = new Set(kept.map(frontOf));
  const added = written.filter(
    (card) => !dropped.has(card) && !fronts.has(frontOf(card)) && fronts.add(frontOf(card)),
  );
  const all = [...kept, ...added];
  const cards = all.slice(0, MAX_CARDS).sort((a, b) => (a.sourcePage ?? 0) - (b.sourcePage ?? 0));
  return { cards, overCap: all.length - cards.length };
}
