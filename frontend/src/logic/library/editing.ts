import type { Card, CardText, Lesson } from './model';

export const tidied = ({ front, back, example }: CardText): CardText => ({
  front: front.trim(),
  back: back.trim(),
  example: example?.trim() || null,
});

/** A reading, a translation and glosses belong to the text they were written for, and go when it changes. */
export function lessonAfterEdit(card: Card, text: CardText): Lesson | null {
  if (!card.lesson) return null;
  const { reading, translation, words, ...lesson } = card.lesson;
  return {
    ...lesson,
    ...(text.front === card.front && { reading }),
    ...(text.example === card.example && { translation, words }),
  };
}
