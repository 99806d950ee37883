import { areaOf } from '../geometry';
import { share } from '../statistics';
import { endsSentence, fingerprint, isQuestion, wordCount } from '../text';
import type { Slide } from './slide';
import type { Topic } from './topic';
import { NARRATION, WALKTHROUGH } from './vocabulary';

/** In parts of the slide. A smaller picture with nothing said about it is an ornament. */
const LONE_PICTURE_AREA = 0.15;

const wordsOf = (text: string): string[] => text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];

/** A title that talks to the room, as "Now let's run this" does, names nothing to recall. */
export const isNarrated = ({ title }: Slide): boolean =>
  NARRATION.test(title) || (endsSentence(title) && !isQuestion(title) && wordCount(title) > 3);

/**
 * Much of a lecture makes sense only with the lecturer beside it. This keeps a slide that explains
 * its title, and asks more of one whose title has had a card already or that walks through an example.
 */
export function createWorthTest(): (topic: Topic, slide: Slide) => boolean {
  const fronts = new Set<string>();

  return ({ front, points, pictures }, slide) => {
    const text = points.map((point) => point.text).join(' ');
    const words = wordsOf(text);
    const inFront = new Set(wordsOf(front));
    const said = wordCount(words.filter((word) => !inFront.has(word)).join(' '));
    const isFigures =
      words.length >= 12 &&
      share(words, (word) => /^\d+$/.test(word)) > 0.22 &&
      pictures.length === 0 &&
      points.every((point) => point.marker === null);
    const isStory = WALKTHROUGH.test(points[0]?.text ?? '');
    const isRepeat = fronts.has(fingerprint(front));
    const explains = said >= 20 && share(points, (point) => NARRATION.test(point.text)) < 0.34;
    const shows = pictures.some((picture) => areaOf(picture) > slide.area * LONE_PICTURE_AREA);

    const isWorth =
      isRepeat || /\bexamples?(?: \d+)?$/i.test(front)
        ? explains && (pictures.length === 0 || said >= 30)
        : said >= 3 || shows;
    if (!isWorth || isFigures || isStory) return false;
    fronts.add(fingerprint(front));
    return true;
  };
}
