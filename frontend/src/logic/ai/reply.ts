import type { DraftCard } from '../library/model';
import type { Task } from './prompts';
import { DENSE_SCRIPT, folded, sentencesOf, tidy } from './text';

const MAX_FRONT = 200;
const MAX_BACK = 400;
/** The share of a back that has to be found in the passage. */
const MIN_SUPPORT = 0.6;

function readSides(reply: string, task: Task): [string, string] | null {
  try {
    const { [task.front]: front, [task.back]: back } = JSON.parse(reply);
    return typeof front === 'string' && typeof back === 'string' ? [tidy(front), tidy(back)] : null;
  } catch {
    // The schema cannot stop a reply from running into the token limit.
    return null;
  }
}

function wholeSentencesWithin(limit: number, text: string): string {
  let kept = '';
  for (const sentence of sentencesOf(text)) {
    if ((kept + sentence).trimEnd().length > limit) break;
    kept += sentence;
  }
  return kept.trimEnd();
}

/** Runs of a few characters, so that a word still matches with another ending, or without spaces. */
function fragmentsOf(text: string): string[] {
  return text.split(' ').flatMap((word) => {
    const size = word.match(DENSE_SCRIPT) ? 2 : 4;
    const count = Math.max(1, word.length - size + 1);
    return Array.from({ length: count }, (_, start) => word.slice(start, start + size));
  });
}

function shareFound(text: string, source: string): number {
  const fragments = fragmentsOf(text);
  return fragments.filter((fragment) => source.includes(fragment)).length / fragments.length;
}

const numbersIn = (text: string): string[] => text.match(/\p{Nd}+/gu) ?? [];

/** A small model often invents, repeats itself or changes language. Such a card shares little with its passage. */
function isSupported(front: string, back: string, passage: string): boolean {
  const numbers = new Set(numbersIn(passage));
  return (
    !` ${front} `.includes(` ${back} `) &&
    numbersIn(`${front} ${back}`).every((number) => numbers.has(number)) &&
    shareFound(back, passage) >= MIN_SUPPORT &&
    shareFound(front, passage) > 0
  );
}

/** The card in the model's reply, or none when the reply is unfit to study. */
export function cardsIn(reply: string, task: Task, passage: string): DraftCard[] {
  const sides = readSides(reply, task);
  if (!sides) return [];
  const front = sides[0];
  const back = wholeSentencesWithin(MAX_BACK, sides[1]);
  const [plainFront, plainBack] = [folded(front), folded(back)];
  if (!/\p{L}/u.test(front) || !plainBack || front.length > MAX_FRONT) return [];
  return isSupported(plainFront, plainBack, folded(passage)) ? [{ front, back, aiGenerated: true }] : [];
}
