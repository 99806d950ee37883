import type { Card } from '../library/model';
import type { Rating, Review } from '../scheduling/review';
import {
  cardsDone,
  currentNumber,
  movedBack,
  movedOn,
  nextShowing,
  startSitting,
  withReview,
} from './sitting';
import {
  cardsHeld,
  isArmed,
  isRunning,
  upcomingCard,
  withoutUpcoming,
  withUpcomingTaken,
  type BreakState,
  type DueBreak,
  type Moment,
  type Running,
  type Waiting,
} from './state';

/** The state after a move in a break, and the review to save if the move made one. */
export type Move = { state: BreakState; reviewed?: { card: Card; review: Review } };

export const finish = (state: BreakState): BreakState =>
  withoutUpcoming({ ...state, phase: { status: 'counting' }, countedMs: 0 });

/** Ends a sitting with `done` cards done: the break is finished if that is enough, and waits otherwise. */
export function leaveSitting(state: BreakState, due: DueBreak, done: number): BreakState {
  if (done > 0 && done >= cardsHeld(state)) return finish(state);
  return withoutUpcoming({ ...state, phase: { status: 'cowShown', due, done, pressedAt: null } });
}

/** Takes the cards away, and cancels a press on the cow. */
export function putOff(state: BreakState): BreakState {
  const { phase } = state;
  if (isRunning(phase)) return leaveSitting(state, phase.due, cardsDone(phase.sitting));
  const isPressed = phase.status === 'cowShown' && phase.pressedAt !== null;
  return isPressed ? { ...state, phase: { ...phase, pressedAt: null } } : state;
}

export const close = (state: BreakState, running: Running, at: Moment): BreakState =>
  leaveSitting(state, { ...running.due, closedAt: at.uptime }, cardsDone(running.sitting));

export const sittingTotal = (state: BreakState, waiting: Waiting): number =>
  Math.max(cardsHeld(state), waiting.done + 1);

export function start(state: BreakState, waiting: Waiting, at: Moment): BreakState {
  const picked = upcomingCard(state);
  if (!picked || !isArmed(state.settings, waiting)) return state;
  const phase: Running = {
    status: 'inBreak',
    due: { ...waiting.due, startedAt: waiting.due.startedAt ?? at.now },
    sitting: startSitting(waiting.done, picked),
    total: sittingTotal(state, waiting),
  };
  return withUpcomingTaken({ ...state, phase });
}

/** A card is also the last when loading the next one failed, so that a swipe still leads out. */
export function isLastCard(state: BreakState, { sitting, total }: Running): boolean {
  if (total !== null && currentNumber(sitting) >= total) return true;
  return sitting.ahead.length === 0 && state.upcoming?.cards.length === 0;
}

export function rate(state: BreakState, running: Running, rating: Rating | null, at: Moment): Move {
  const sitting = withReview(running.sitting, rating, at.now);
  const { card, review } = sitting.current;
  const rated = { ...state, phase: { ...running, sitting } };
  // A card gone back to can be a candidate for the next round, whose order its review decides.
  const fresh = sitting.ahead.length > 0 ? withoutUpcoming(rated) : rated;
  return { state: fresh, reviewed: review ? { card, review } : undefined };
}

export function swipeUp(state: BreakState, running: Running, at: Moment): Move {
  const picked = upcomingCard(state);
  const move = running.sitting.current.rating ? { state } : rate(state, running, null, at);
  const { phase } = move.state;
  if (!isRunning(phase) || isLastCard(state, running)) return { ...move, state: finish(move.state) };
  const next = nextShowing(phase.sitting, picked);
  // The next card is still loading: the swipe springs back and counts for nothing.
  if (!next) return { state };
  const moved = { ...move.state, phase: { ...phase, sitting: movedOn(phase.sitting, next) } };
  return { ...move, state: phase.sitting.ahead.length > 0 ? moved : withUpcomingTaken(moved) };
}

export function swipeDown(state: BreakState, running: Running, at: Moment): BreakState {
  if (running.sitting.behind.length === 0) return close(state, running, at);
  const sitting = movedBack(running.sitting);
  return sitting ? { ...state, phase: { ...running, sitting } } : state;
}

export function toggleExtension(state: BreakState, { status, due, sitting }: Running): BreakState {
  const phase: Running =
    status === 'inBreak'
      ? { status: 'extended', due, sitting, total: null }
      : { status: 'inBreak', due, sitting, total: currentNumber(sitting) };
  return { ...state, phase };
}
