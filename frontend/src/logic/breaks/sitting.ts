import type { Card } from '../library/model';
import type { PickedCard } from '../scheduling/pick';
import { reviewShowing, type Rating, type Review } from '../scheduling/review';

/** `review` is set once the showing is done; `before` is the card's review from before it. */
export type Showing = {
  card: Card;
  opensRound: boolean;
  before: Review | null;
  rating: Rating | null;
  review: Review | null;
};

/** The cards from the swipe that starts or resumes a break until they go. `ahead` were gone back from. */
export type Sitting = { doneBefore: number; behind: Showing[]; current: Showing; ahead: Showing[] };

const allShowings = (sitting: Sitting): Showing[] => [...sitting.behind, sitting.current, ...sitting.ahead];

const showingOf = ({ card, opensRound }: PickedCard, before: Review | null): Showing => ({
  card,
  opensRound,
  before,
  rating: null,
  review: null,
});

export const startSitting = (doneBefore: number, picked: PickedCard): Sitting => ({
  doneBefore,
  behind: [],
  current: showingOf(picked, picked.review),
  ahead: [],
});

export const currentNumber = (sitting: Sitting): number => sitting.doneBefore + sitting.behind.length + 1;

export function cardsDone({ doneBefore, behind, current, ahead }: Sitting): number {
  // Only the furthest showing can be undone, since a swipe up marks a card done.
  const furthest = ahead.at(-1) ?? current;
  return doneBefore + behind.length + ahead.length + (furthest.review ? 1 : 0);
}

export function currentRound(sitting: Sitting): Card[] {
  const showings = allShowings(sitting);
  const start = showings.map((showing) => showing.opensRound).lastIndexOf(true);
  return showings.slice(Math.max(0, start)).map((showing) => showing.card);
}

/** Always from `before`, so that doing it again replaces this showing's review. */
export function withReview(sitting: Sitting, rating: Rating | null, now: number): Sitting {
  const review = reviewShowing(sitting.current.before, rating, now);
  return { ...sitting, current: { ...sitting.current, rating, review } };
}

/** The showing that a swipe up brings: one gone back from, or else the card picked. */
export function nextShowing(sitting: Sitting, picked: PickedCard | null): Showing | null {
  if (sitting.ahead[0] || !picked) return sitting.ahead[0] ?? null;
  // A card that comes round again may have been loaded before its last review was made.
  const earlier = allShowings(sitting).filter((showing) => showing.card.id === picked.card.id);
  return showingOf(picked, earlier.at(-1)?.review ?? picked.review);
}

export const movedOn = (sitting: Sitting, next: Showing): Sitting => ({
  ...sitting,
  behind: [...sitting.behind, sitting.current],
  current: next,
  ahead: sitting.ahead.slice(1),
});

/** Null on the first card, and when the previous card has come round again, as its review has been built on. */
export function movedBack(sitting: Sitting): Sitting | null {
  const previous = sitting.behind.at(-1);
  const ahead = [sitting.current, ...sitting.ahead];
  if (!previous || ahead.some((showing) => showing.card.id === previous.card.id)) return null;
  return { ...sitting, behind: sitting.behind.slice(0, -1), current: previous, ahead };
}
