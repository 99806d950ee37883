import type { Progress } from '../../logic/breaks/progress';

export type TutorialState = {
  status: Progress['status'];
  hasFinishedBreak: boolean;
  hasExtended: boolean;
  /** After the close button a swipe alone brings no card. */
  isPutOff: boolean;
};

export type TutorialStep = { number: number; title: string; text: string; isLast?: boolean };

export const STEP_COUNT = 4;
export const TUTORIAL_START: TutorialState = {
  status: 'counting',
  hasFinishedBreak: false,
  hasExtended: false,
  isPutOff: false,
};

export function afterStatus(before: TutorialState, status: Progress['status']): TutorialState {
  if (status === before.status) return before;
  return {
    status,
    hasFinishedBreak: before.hasFinishedBreak || status === 'counting',
    hasExtended: before.hasExtended || status === 'extended',
    isPutOff: status === 'cowShown' && before.status !== 'counting',
  };
}

/** Follows what the user has done, so no order of touches can lose them. */
export function stepOf(
  { status, hasFinishedBreak, hasExtended, isPutOff }: TutorialState,
  needsPress: boolean,
): TutorialStep {
  const start = needsPress || isPutOff ? 'Press the cow, then swipe up' : 'Swipe up';
  const more = (text: string): TutorialStep => ({ number: 4, title: 'Want more?', text });
  if (status === 'extended') return more('Now the cards keep coming. Tap the cow again to end the break.');
  if (hasExtended && status === 'counting') {
    return {
      number: 4,
      title: 'That’s all of it',
      text: 'Next, let the cow into your own apps.',
      isLast: true,
    };
  }
  if (hasExtended && status === 'inBreak')
    return more('This card is the last. Swipe up to return to the feed.');
  if (hasFinishedBreak) {
    return more(
      status === 'inBreak' ? 'Tap the cow to keep the cards coming.' : `Here is another break. ${start}.`,
    );
  }
  if (status === 'counting') {
    return {
      number: 1,
      title: 'Scroll as always',
      text: 'Swipe up. Time in your apps adds up, until the cow appears.',
    };
  }
  if (status === 'cowShown')
    return { number: 2, title: 'Moo! A break is due', text: `${start}: a card comes like the next video.` };
  return {
    number: 3,
    title: 'Finish the break',
    text: 'Tap a card to flip it. Swipe up past the last one, and the feed is back.',
  };
}
